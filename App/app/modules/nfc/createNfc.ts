import { Platform } from 'react-native';

import type { Logger } from '@app/services/logger';
import type { NfcService } from '@app/services/nfc';

import createAndroidNfc from './createAndroidNfc';
import createIosNfc from './createIosNfc';

export default function createNfc(log: Logger): NfcService {
  return Platform.OS === 'ios' ? createIosNfc(log) : createAndroidNfc(log);
}
