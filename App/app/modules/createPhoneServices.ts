import { Platform } from 'react-native';

import type { BuildSettings, DeviceServices } from '@app/services';

import createCueSounds from './audio/createCueSounds';
import createMicrophone from './audio/createMicrophone';
import createPlayer from './audio/createPlayer';
import createRecorder from './audio/createRecorder';
import createNetwork from './createNetwork';
import documents from './files/documents';
import files from './files/files';
import shareSheet from './files/shareSheet';
import zip from './files/zip';
import createNfc from './nfc/createNfc';
import createSpeech from './speech/createSpeech';
import createStorage from './storage/createStorage';
import secrets from './storage/secrets';
import withFileMirror from './storage/withFileMirror';
import alerts from './system/alerts';
import createCrashReports from './system/createCrashReports';
import createLinks from './system/createLinks';
import createScreenReader from './system/createScreenReader';
import haptics from './system/haptics';
import keepAwake from './system/keepAwake';
import lifecycle from './system/lifecycle';
import locale from './system/locale';

type PhoneSettings = BuildSettings & {
  /** An empty string turns crash reports off. */
  sentryDsn: string;
  logger: DeviceServices['logger'];
};

export default function createPhoneServices({
  sentryDsn,
  logger,
  ...build
}: PhoneSettings): Omit<DeviceServices, 'entitlements'> {
  // These name the database files on users' phones, so they must not change.
  const database = createStorage('storage');
  const cache = createStorage('cache');

  return {
    build,
    alerts,
    cache,
    crashReports: createCrashReports(sentryDsn, build.version),
    cueSounds: createCueSounds(logger('cues')),
    documents,
    files,
    haptics,
    keepAwake,
    lifecycle,
    links: createLinks(logger('links')),
    locale,
    logger,
    microphone: createMicrophone(logger('microphone')),
    network: createNetwork(),
    nfc: createNfc(logger('nfc')),
    player: createPlayer(logger('player')),
    recorder: createRecorder(logger('recorder')),
    screenReader: createScreenReader(logger('screenReader')),
    secrets,
    shareSheet,
    speech: createSpeech(locale, logger('speech')),
    storage:
      Platform.OS === 'ios'
        ? withFileMirror(database, files, logger('storage'))
        : database,
    zip,
  };
}
