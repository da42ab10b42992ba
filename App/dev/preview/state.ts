import { createSwitchboard, DEFAULT_SWITCHES } from '@dev/standIns/switches';
import type { Question } from '@app/services/system';

import { createSavedSwitchboard } from './savedSwitchboard';

export const SERVER_URL: string = import.meta.env.SERVER_URL;

/** Each `?phone=` has its own storage and switches. */
export const PHONE_ID =
  new URLSearchParams(location.search).get('phone') ?? '1';

export const switches = createSavedSwitchboard(
  `phone-${PHONE_ID}/switches`,
  DEFAULT_SWITCHES,
);

type PreviewSwitches = {
  textSize: 'normal' | 'double';
  screenSize: 'regular' | 'small';
  recordsSample: boolean;
  showsKeyboard: boolean;
};

/** The switches that only a phone in a browser has. */
export const previewSwitches = createSavedSwitchboard<PreviewSwitches>(
  `phone-${PHONE_ID}/preview`,
  {
    textSize: 'normal',
    screenSize: 'regular',
    recordsSample: false,
    showsKeyboard: false,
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
export const display = createSwitchboard<Display>({
  isAppOpen: true,
  launchCount: 1,
  alerts: [],
  scanPrompt: null,
});

export const output = createSwitchboard<{ lines: string[] }>({ lines: [] });

export function print(line: string): void {
  output.set({ lines: [...output.get().lines, line] });
}
