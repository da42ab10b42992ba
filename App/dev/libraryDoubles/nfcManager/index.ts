import './nativeModule';

import { DeviceEventEmitter, NativeModules } from 'react-native';
import { NfcEvents } from 'react-native-nfc-manager';

import { isIos } from '../platform';
import createAndroidNfc from './android';
import {
  type Answer,
  answerRequest,
  type Chip,
  createChip,
  type PhysicalTag,
} from './chip';
import createIosNfc from './ios';

export { physicalTag } from './chip';
export { coreNfcError } from './ios';
export { Ndef, NfcAdapter } from 'react-native-nfc-manager';

type NfcDouble = Chip & {
  touch(tag: PhysicalTag): void;
  /** Android's NFC switch. */
  switchTo(state: 'on' | 'off'): void;
  /** The user or the system closes the iPhone's sheet. */
  endSheet(error: string): void;
};

/** Replaces only the native half of react-native-nfc-manager. */
export default function resetNfcManager(): NfcDouble {
  const chip = createChip();
  const { methods, touch } = isIos
    ? createIosNfc(chip)
    : createAndroidNfc(chip);

  function isSupported(_technology: string, answer: Answer): void {
    answer(null, chip.state !== 'absent');
  }

  for (const [name, method] of Object.entries({ ...methods, isSupported })) {
    NativeModules.NfcManager[name] = (...parameters: unknown[]) => {
      const answer = parameters.at(-1) as Answer;
      const fault = chip.faults[name];
      const run = (): void =>
        fault ? answer(fault) : Reflect.apply(method, undefined, parameters);
      if (chip.latencyMs > 0) setTimeout(run, chip.latencyMs);
      else run();
    };
  }

  return Object.assign(chip, {
    touch,
    switchTo(state: 'on' | 'off') {
      chip.state = state;
      chip.registration = null;
      DeviceEventEmitter.emit(NfcEvents.StateChanged, {
        state: `turning_${state}`,
      });
      DeviceEventEmitter.emit(NfcEvents.StateChanged, { state });
    },
    endSheet(error: string) {
      chip.isInSession = false;
      answerRequest(chip, error);
    },
  });
}
