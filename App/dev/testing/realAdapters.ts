// Importing this file puts a double under every adapter, so that the whole app can run on them.
import '@dev/libraryDoubles/documentPicker';
import '@dev/libraryDoubles/netInfo';

import { AccessibilityInfo } from 'react-native';

import resetAppState from '@dev/libraryDoubles/appState';
import { sqlite } from '@dev/libraryDoubles/asyncStorage';
import disk from '@dev/libraryDoubles/fs';
import resetNfcManager from '@dev/libraryDoubles/nfcManager';
import { sounds } from '@dev/libraryDoubles/nitroSound';
import resetTts from '@dev/libraryDoubles/tts';
import Xhr from '@dev/libraryDoubles/xmlHttpRequest';
import createOrderEntitlements from '@app/features/plans/orderEntitlements';
import createPhoneServices from '@app/modules/createPhoneServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@dev/libraryDoubles/asyncStorage'),
);
jest.mock('react-native-nitro-sound', () =>
  jest.requireActual('@dev/libraryDoubles/nitroSound'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-localize', () => ({ getLocales: () => [] }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake() {},
  deactivateKeepAwake() {},
}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger() {} }));
jest.mock('react-native-sensitive-info', () => ({
  getItem: async () => ({ value: 'device-token' }),
}));
jest.mock('react-native-share', () => ({}));

/** Makes a new phone, and returns the controls of its app state, NFC chip and speech engine. */
export function resetLibraries() {
  sqlite.reset();
  disk.reset();
  disk.put('/Tapeko.app/cue_started.wav', 'bundled');
  sounds.length = 0;
  globalThis.XMLHttpRequest = Xhr;
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  return { app: resetAppState(), chip: resetNfcManager(), engine: resetTts() };
}

/** The services that the release's entry point hands in. */
export function createReleaseServices() {
  const phone = createPhoneServices({
    linkOrigin: 'https://tapeko.example',
    serverUrl: 'https://api.tapeko.example',
    version: '1.2.3',
    sentryDsn: '',
    logger: () => ({ warn() {}, error() {} }),
  });
  return { ...phone, entitlements: createOrderEntitlements(phone) };
}

export function playedMemos() {
  return sounds
    .flatMap(sound => sound.played)
    .filter(path => path.endsWith('.m4a'));
}
