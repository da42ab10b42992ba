import type { ParseKeys } from 'i18next';

import type { PhoneSwitches } from '@dev/standIns/switches';
import { linkTag, type SimulatedTag } from '@dev/standIns/tags';

import { backupOfMemos } from './library';
import type { Stop } from './tour';

type Step = Stop['reach'];

export function inTurn(...steps: Step[]): Step {
  return async user => {
    for (const step of steps) await step(user);
  };
}

export function press(...keys: ParseKeys[]): Step {
  return async user => {
    for (const key of keys) await user.press(key);
  };
}

export function open(name: string): Step {
  return user => user.open(name);
}

export function type(key: ParseKeys, text: string): Step {
  return user => user.type(key, text);
}

export function set(switches: Partial<PhoneSwitches>): Step {
  return user => user.set(switches);
}

/** Holds a copy, so that a write leaves the tour's own tag as it was. */
export function hold(tag: SimulatedTag): Step {
  return user => user.hold({ ...tag });
}

export function holdLink(path: string): Step {
  return user => user.hold(linkTag(user.origin + path));
}

export function restore(file = backupOfMemos()): Step {
  return user => {
    user.pickNext(file);
    return user.press('restore.start');
  };
}

export const speak: Step = user => user.speak();

export const restart: Step = user => user.restart();

export const recordAndSave = inTurn(
  press('record.record'),
  speak,
  press('common.stop', 'common.save'),
);

export const skipOnboarding = press(
  'onboarding.next',
  'onboarding.next',
  'onboarding.start',
);
