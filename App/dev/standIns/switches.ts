import type { Entitlement, Plan } from '@tapeko/data/entitlement';

import type { NfcAvailability, NfcService } from '@app/services/nfc';
import type { Subscribe } from '@app/services/subscription';

import { createObservableState, type ObservableState } from './observableState';

/** What becomes of a tag that slips away. Each kind is reported as a failure. */
type Slip = 'unchanged' | 'erased' | 'written';

/** The conditions that a test or the dev panel can put a phone in. */
export type PhoneSwitches = {
  /** Change it only while the app is closed. */
  reading: NfcService['reading'];
  nfc: NfcAvailability;
  /** Makes the next write or lock fail, then resets. */
  slip: Slip | 'none';
  /** No language has a voice, so the phone's default one speaks. */
  noVoice: boolean;
  speechFails: boolean;
  offline: boolean;
  microphoneDenied: boolean;
  diskFull: boolean;
  /** The name of a file that the disk no longer finds. */
  lostFile: string | null;
  /** Keys whose stored values are read back as invalid JSON. */
  damagedKeys: string[];
  /** Storage cannot list its keys, so no library loads. */
  listingFails: boolean;
  /** Packing and unpacking wait until this is off. */
  zipStalls: boolean;
  /** What the Paywall is given. A garbled offer crashes it. */
  offer: 'usual' | 'orderPending' | 'nothingOnSale' | 'garbled';
  entitlement: Entitlement['state'];
  /** Resets after one purchase. */
  nextPurchase: 'succeeds' | 'fails' | 'cancelled';
  /** What "Restore purchases" finds. A purchase sets it. */
  ownedPlan: Plan | 'none';
};

export const DEFAULT_SWITCHES: PhoneSwitches = {
  reading: 'always',
  nfc: 'on',
  slip: 'none',
  noVoice: false,
  speechFails: false,
  offline: false,
  microphoneDenied: false,
  diskFull: false,
  lostFile: null,
  damagedKeys: [],
  listingFails: false,
  zipStalls: false,
  offer: 'usual',
  entitlement: 'trial',
  nextPurchase: 'succeeds',
  ownedPlan: 'none',
};

export type Switches = ObservableState<PhoneSwitches>;

export function createSwitches(changes: Partial<PhoneSwitches> = {}): Switches {
  return createObservableState({ ...DEFAULT_SWITCHES, ...changes });
}

/** Reports each new value of one switch. */
export function watchSwitch<Name extends keyof PhoneSwitches>(
  switches: Switches,
  name: Name,
): Subscribe<PhoneSwitches[Name]> {
  return listener => {
    let known = switches.get()[name];
    return switches.subscribe(() => {
      if (switches.get()[name] === known) return;
      known = switches.get()[name];
      listener(known);
    });
  };
}
