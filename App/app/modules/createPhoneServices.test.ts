import '@dev/libraryDoubles/documentPicker';
import '@dev/libraryDoubles/netInfo';
import '@dev/libraryDoubles/nfcManager';

import { sqlite } from '@dev/libraryDoubles/asyncStorage';
import disk from '@dev/libraryDoubles/fs';
import { onlyOn } from '@dev/libraryDoubles/platform';
import resetTts from '@dev/libraryDoubles/tts';

import createPhoneServices from './createPhoneServices';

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
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-sensitive-info', () => ({}));
jest.mock('react-native-share', () => ({}));

const build = {
  linkOrigin: 'https://tapeko.example',
  serverUrl: 'https://api.tapeko.example',
  version: '1.2.3',
};
const launch = () => createPhoneServices({ ...build, sentryDsn: '' });

beforeEach(() => {
  jest.useFakeTimers();
  sqlite.reset();
  disk.reset();
});

test('the app gets its build settings', () => {
  expect(launch().build).toEqual(build);
});

test('speech knows when the recorder has the microphone', async () => {
  const engine = resetTts();
  engine.unlisted = ['en'];
  const { recorder, speech } = launch();

  await recorder.start('/documents/take.m4a');
  await speech.speak('Hello', { lang: 'en', rate: 1 });

  expect(engine.spoken).toEqual([]);
});

test('the cache is in no backup', async () => {
  await launch().cache.set({ place: 'Hall 1' });

  expect(disk.filePaths()).toEqual([]);
});

onlyOn('ios', () => {
  test('storage comes back with an iPhone’s backup', async () => {
    await launch().storage.set({ memo: 'pills' });

    sqlite.reset();

    expect(await launch().storage.get('memo')).toBe('pills');
  });
});
