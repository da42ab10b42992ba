import type { HostInstance } from 'react-native';

import type { DeviceServices } from '@app/services';
import type { Cue } from '@app/services/audio';
import type { Logger } from '@app/services/logger';

import type { Print } from './output';

type SystemServices = Pick<
  DeviceServices,
  | 'crashReports'
  | 'cueSounds'
  | 'haptics'
  | 'keepAwake'
  | 'locale'
  | 'logger'
  | 'screenReader'
>;

type LogEntry = {
  level: keyof Logger;
  scope: string;
  message: string;
  error: unknown;
};

export type SystemControls = {
  cues: Cue[];
  vibrations: Cue[];
  /** The views that were given the screen reader's focus. */
  focused: HostInstance[];
  /** The errors that were reported while reporting was on. */
  crashes: unknown[];
  logs: LogEntry[];
  isKeptAwake(): boolean;
  setLanguages(languages: string[]): void;
};

/** The services that do little but note what the app asked of them. */
export function createSystem(print: Print): {
  services: SystemServices;
  controls: SystemControls;
} {
  let preferredLanguages = ['en-US'];
  let keptAwake = false;
  let reportsCrashes = false;

  const controls: SystemControls = {
    cues: [],
    vibrations: [],
    focused: [],
    crashes: [],
    logs: [],
    isKeptAwake: () => keptAwake,
    setLanguages(languages) {
      preferredLanguages = languages;
    },
  };

  const services: SystemServices = {
    crashReports: {
      setEnabled(enabled) {
        reportsCrashes = enabled;
      },
      report(error) {
        if (reportsCrashes) controls.crashes.push(error);
      },
    },
    cueSounds: { play: async cue => void controls.cues.push(cue) },
    haptics: { trigger: cue => void controls.vibrations.push(cue) },
    keepAwake: {
      set(awake) {
        keptAwake = awake;
      },
    },
    locale: { preferredLanguages: () => preferredLanguages },
    logger: scope => ({
      warn: (message, error) =>
        void controls.logs.push({ level: 'warn', scope, message, error }),
      error: (message, error) =>
        void controls.logs.push({ level: 'error', scope, message, error }),
    }),
    screenReader: {
      announce: async message => print(`Announced: ${message}`),
      focus: view => void controls.focused.push(view),
    },
  };

  return { services, controls };
}
