import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type { MicrophoneService } from '@app/services/audio';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

/** The answer is never cached, because Android reports a dismissed dialog as blocked. */
const microphone: MicrophoneService = {
  isAllowed: async () => (await check(PERMISSION)) === RESULTS.GRANTED,
  request: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};

export default microphone;
