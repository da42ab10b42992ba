import type { ParseKeys } from 'i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import type { OutsideFile } from '@dev/standIns/fileDialogs';
import type { PhoneSwitches } from '@dev/standIns/switches';
import type { SimulatedTag } from '@dev/standIns/tags';
import type { RouteName, TabRoutes } from '@app/routes';
import type { HttpResponse } from '@app/services/network';

export type ScreenName = RouteName | keyof TabRoutes | 'CrashPage';

/**
 * A translation key, so that a tour runs in any language, or a pattern for
 * words that are not translated, such as a memo's title.
 */
export type TextQuery = ParseKeys | RegExp;

/** Give at least one. The check waits for it, as proof that the state was reached. */
export type Expectation = {
  /** A text anywhere on the screen. */
  shows?: TextQuery;
  /** The timer, error or spoken paragraph, which must be in view without scrolling. */
  inView?: TextQuery;
};

/** What a tour can do to a phone. Jest and Playwright each implement it. */
export type Driver = {
  /** The origin of the server, and of the links on tags. */
  origin: string;
  /** Starts the app on My tags, with these memos stored. */
  launch(memos?: Memo[]): Promise<void>;
  /** Starts the app as just installed, on the introduction. */
  launchFirstTime(): Promise<void>;
  /** Kills the app and opens it again. */
  restart(): Promise<void>;
  /** Presses a control, and confirms any alert that follows. */
  press(label: TextQuery): Promise<void>;
  type(label: TextQuery, text: string): Promise<void>;
  /** A tag that is held again has kept what the app wrote to it. */
  hold(tag: SimulatedTag): Promise<void>;
  /** Holds a new tag with a link to this path, such as `/p/lens`. */
  holdLink(path: string): Promise<void>;
  /** Opens a link to this path, as from a message. */
  openLink(path: string): Promise<void>;
  /** Speaks into the open microphone for long enough to make a recording. */
  speak(): Promise<void>;
  /** Ends the memo or paragraph that is sounding. Neither ends by itself. */
  finishSound(): Promise<void>;
  set(switches: Partial<PhoneSwitches>): Promise<void>;
  /** Sets the server's answer to every later request for this path. */
  serve(path: string, answer: HttpResponse | 'noAnswer'): void;
  /** Chooses this file in the next file picker. */
  pickNext(file: OutsideFile): void;
  /** Use it before a `hold` or `set` that must not overtake the previous step. */
  waitFor(text: TextQuery): Promise<void>;
  /** Audits the screen. `state` names it in failures and in screenshots. */
  check(
    screen: ScreenName,
    state: string,
    expected: Expectation,
  ): Promise<void>;
};

/**
 * A walk through some screens that checks each of their states. The phone
 * reads tags as Android does, because that has the most screens.
 */
export type Tour = (driver: Driver) => Promise<void>;
