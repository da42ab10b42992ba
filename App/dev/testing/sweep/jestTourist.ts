import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_ORIGIN, type TestPhone } from '@dev/standIns/createTestPhone';

import { act, hold, restart, wait } from '../driveApp';
import { labelled, textsIn } from './texts';
import type { Tourist } from './tour';

const texts = textsIn('en');
const STEADY_PRESS_MS = 1000;

async function pressLabelled(label: RegExp) {
  await wait(STEADY_PRESS_MS);
  await act(() => fireEvent.press(screen.getByLabelText(label)));
}

export function jestTourist(phone: TestPhone): Tourist {
  return {
    origin: TEST_ORIGIN,
    press: key => pressLabelled(texts.label(key)),
    open: name => pressLabelled(labelled(name)),
    type: (key, text) =>
      act(() =>
        fireEvent.changeText(screen.getByLabelText(texts.label(key)), text),
      ),
    hold: tag => hold(phone, tag),
    speak: () => act(() => phone.speakIntoMicrophone('Lentil soup')),
    set: switches => act(() => phone.set(switches)),
    restart: () => restart(phone),
    pickNext: phone.pickNext,
  };
}
