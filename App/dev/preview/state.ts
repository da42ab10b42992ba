import { createObservableState } from '@dev/standIns/observableState';
import { DEFAULT_SWITCHES } from '@dev/standIns/switches';
import type { Question } from '@app/services/system';

import { createSavedState } from './savedState';

export const SERVER_URL: string = import.meta.env.SERVER_URL;

/** Each `?phone=` has its own storage and switches. */
export const PHONE_ID =
  new URLSearchParams(location.search).get('phone') ?? '1';

export const switches = createSavedState(
  `phone-${PHONE_ID}/switches`,
  DEFAULT_SWITCHES,
);

export type PreviewSwitches = {
  textSize: 'normal' | 'double';
  screenSize: 'regular' | 'small';
  recordsSample: boolean;
  showsKeyboard: boolean;
  /** Playback and speech go on until the panel finishes them. */
  endlessSounds: boolean;
  noTimeouts: boolean;
};

/** The switches that only a phone in a browser has. */
export const previewSwitches = createSavedState<PreviewSwitches>(
  `phone-${PHONE_ID}/preview`,
  {
    textSize: 'normal',
    screenSize: 'regular',
    recordsSample: false,
    showsKeyboard: false,
    endlessSounds: false,
    noTimeouts: false,
  },
);

export type OpenAlert = {
  question: Question;
  answer(confirmed: boolean): void;
};

type Display = {
  isAppOpen: boolean;
  launchCount: number;
  alerts: OpenAlert[];
  /** Set while the iPhone's own scan sheet is up. */
  scanPrompt: string | null;
};

/** What the phone's system has on screen. */
export const display = createObservableState<Display>({
  isAppOpen: true,
  launchCount: 1,
  alerts: [],
  scanPrompt: null,
});

export const output = createObservableState<{ lines: string[] }>({ lines: [] });

export function print(line: string): void {
  output.set({ lines: [...output.get().lines, line] });
}
