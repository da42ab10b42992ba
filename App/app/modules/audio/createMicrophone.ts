import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  RESULTS,
} from 'react-native-permissions';

import type { MicrophoneService } from '@app/services/audio';
import type { Logger } from '@app/services/logger';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

/** The answer is never cached, because Android reports a dismissed dialog as blocked. */
export default function createMicrophone(log: Logger): MicrophoneService {
  async function isGranted(
    answer: Promise<PermissionStatus>,
  ): Promise<boolean> {
    try {
      return (await answer) === RESULTS.GRANTED;
    } catch (error) {
      // Record then offers Settings and typing, and checks again on return.
      log.warn('Could not get the microphone permission', error);
      return false;
    }
  }

  return {
    isAllowed: () => isGranted(check(PERMISSION)),
    request: () => isGranted(request(PERMISSION)),
    openSettings: () => openSettings('application'),
  };
}
