import NfcManager, { NfcAdapter, NfcTech } from 'react-native-nfc-manager';

import { AppError } from '@app/errors';

import holdTag from './holdTag';
import type { Reader } from './reader';
import { fromAndroidTag } from './tagEvents';

/** The library's default, foreground dispatch, pauses the app on every tag. */
export const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V |
    // The system's chime would be in a take, and sounds like "done" before a write.
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

export default function createAndroidReader(): Reader {
  let isRequesting = false;

  async function request(): Promise<NfcTech | null> {
    isRequesting = true;
    try {
      return await NfcManager.requestTechnology(
        [NfcTech.Ndef, NfcTech.NdefFormatable],
        READER_MODE,
      );
    } finally {
      isRequesting = false;
    }
  }

  return {
    async waitForTag(whileWaiting) {
      const connected = await whileWaiting(request());
      // Only the snapshot: a live read of an empty tag can break the next write.
      const snapshot = await whileWaiting(NfcManager.getTag());
      if (!snapshot) throw new AppError('readFailed');

      const tag = fromAndroidTag(snapshot);
      if (!connected && tag.access !== 'unsupported') {
        throw new AppError('readFailed');
      }
      return holdTag(tag, { isLockable: snapshot.canMakeReadOnly !== false });
    },

    async close() {
      // A request takes several native calls, so a cancel can get there first.
      do {
        await NfcManager.cancelTechnologyRequest();
      } while (isRequesting);
    },
  };
}
