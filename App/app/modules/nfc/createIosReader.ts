import { AppState } from 'react-native';
import NfcManager, {
  NdefStatus,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';

import type { NdefRecord, Tag } from '@tapeko/data/tags/tag';

import { createTurn, delay, waitAtMost } from '../waiting';
import holdTag from './holdTag';
import type { Reader } from './reader';
import { recordsOf, uidOf } from './tagEvents';

/** A sheet opened right after another can hang. */
const COOLDOWN_MS = 1000;
/** The sheet lingers for about three seconds, and may never report closing. */
const CLOSE_DEADLINE_MS = 4000;
const ACTIVE_DEADLINE_MS = 3000;

async function readRecords(): Promise<NdefRecord[]> {
  try {
    return recordsOf(await NfcManager.ndefHandler.getNdefMessage());
  } catch (error) {
    if (error instanceof NfcError.ZeroLengthMessage) return [];
    throw error;
  }
}

async function readTag(): Promise<Tag> {
  // `getTag` hides read errors, so a tag in use would look blank.
  const uid = uidOf((await NfcManager.getTag({ readNdef: false })) ?? {});
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) {
    return { uid, access: 'unsupported', capacity: null, records: [] };
  }
  const access = status === NdefStatus.ReadWrite ? 'writable' : 'readOnly';
  return { uid, access, capacity, records: await readRecords() };
}

async function closeSheet(errorText?: string): Promise<void> {
  const closing = errorText
    ? NfcManager.invalidateSessionWithErrorIOS(errorText)
    : NfcManager.cancelTechnologyRequest();
  // It rejects when the user or the system has closed the sheet already.
  await waitAtMost(CLOSE_DEADLINE_MS, closing).catch(() => {});
}

async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  const sheet = createTurn();
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') sheet.end();
  });
  await waitAtMost(ACTIVE_DEADLINE_MS, sheet.over);
  subscription.remove();
}

export default function createIosReader(): Reader {
  let cooldown = Promise.resolve();

  return {
    async waitForTag(whileWaiting, prompt) {
      async function openSheetAfter(pause: Promise<void>): Promise<void> {
        await whileWaiting(pause);
        await whileWaiting(
          NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt }),
        );
      }

      try {
        await openSheetAfter(cooldown);
      } catch (error) {
        if (!(error instanceof NfcError.SystemBusy)) throw error;
        await openSheetAfter(delay(COOLDOWN_MS));
      }
      // Core NFC cannot tell beforehand whether a tag will accept a lock.
      return holdTag(await whileWaiting(readTag()), { isLockable: true });
    },

    async close(errorText) {
      await closeSheet(errorText);
      cooldown = delay(COOLDOWN_MS);
      await waitUntilActive();
    },
  };
}
