import type { ParseKeys } from 'i18next';

import type { OutsideFile } from '@dev/standIns/fileDialogs';
import type { PhoneSwitches } from '@dev/standIns/switches';
import type { SimulatedTag } from '@dev/standIns/tags';
import type { RouteName, TabRoutes } from '@app/routes';

/**
 * What a tour does to a phone. Jest and Playwright each bring their own.
 * Controls are named by their text's key, so a tour runs in any language.
 */
export type Tourist = {
  /** Of the links on tags. */
  origin: string;
  /** Also says yes to any question that follows. */
  press(key: ParseKeys): Promise<void>;
  /** Presses what bears the user's own words, such as a memo's row. */
  open(name: string): Promise<void>;
  type(key: ParseKeys, text: string): Promise<void>;
  hold(tag: SimulatedTag): Promise<void>;
  speak(): Promise<void>;
  set(switches: Partial<PhoneSwitches>): Promise<void>;
  /** Kills the app and opens it again. */
  restart(): Promise<void>;
  pickNext(file: OutsideFile): void;
};

/** One state of one screen, and the way to it from the stop before. */
export type Stop = {
  screen: RouteName | keyof TabRoutes | 'CrashPage';
  state: string;
  /** A text that proves the state was reached. */
  shows: ParseKeys;
  reach(user: Tourist): Promise<void>;
};

export function nameOf({ screen, state }: Stop) {
  return `${screen}, ${state}`;
}
