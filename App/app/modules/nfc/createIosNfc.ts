import NfcManager, {
  NdefStatus,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';
import pLimit from 'p-limit';

import type { Tag } from '@tapeko/data/tags/tag';

import { AppError } from '@app/errors';
import type { Logger } from '@app/services/logger';
import type { HeldTag, NfcService, SheetTexts } from '@app/services/nfc';

import { delay, waitFor } from '../waiting';
import createHeldTag from './createHeldTag';
import { getRecords, getUid } from './tagEvents';
import waitForTag from './waitForTag';

/** The system chimes after a read, which would cover a memo's first word. */
const CHIME_MS = 500;
/** The sheet takes about three seconds to close, and may never report that it has. */
const CLOSE_TIMEOUT_MS = 4000;
/** A sheet that opens right after another can hang. */
const COOLDOWN_MS = 1000;

async function readConnectedTag(): Promise<Tag> {
  // `getTag` hides read errors, so a used tag would look blank. It gives only the UID here.
  const uid = getUid((await NfcManager.getTag({ readNdef: false })) ?? {});
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) {
    return { uid, access: 'unsupported', capacity: null, records: [] };
  }

  const access = status === NdefStatus.ReadWrite ? 'writable' : 'readOnly';
  try {
    const records = getRecords(await NfcManager.ndefHandler.getNdefMessage());
    return { uid, access, capacity, records };
  } catch (error) {
    // Core NFC reports a blank tag as this error.
    if (!(error instanceof NfcError.ZeroLengthMessage)) throw error;
    return { uid, access, capacity, records: [] };
  }
}

/** An iPhone reads tags only while the system's scan sheet is open. */
export default function createIosNfc(log: Logger): NfcService {
  // The library supports one session at a time.
  const enqueue = pLimit(1);
  let latestSession = new AbortController();
  let sheetClosed = Promise.resolve();
  // A sheet never reported closing. Our patch lets the next one open, but Core NFC may refuse.
  let hasUnclosedSheet = false;

  async function openSheetAndRead(
    prompt: string,
    signal: AbortSignal,
  ): Promise<HeldTag> {
    const options = { alertMessage: prompt };
    try {
      await NfcManager.requestTechnology(NfcTech.Ndef, options);
    } catch (cause) {
      if (!(cause instanceof NfcError.SystemBusy)) throw cause;
      if (hasUnclosedSheet) throw new AppError('nfcStuck', { cause });
      // The reader can be busy for a moment, so try once more.
      await delay(COOLDOWN_MS);
      if (signal.aborted) throw new AppError('cancelled');
      await NfcManager.requestTechnology(NfcTech.Ndef, options);
    }
    hasUnclosedSheet = false;
    // Core NFC cannot tell beforehand whether a tag can be locked.
    return createHeldTag(await readConnectedTag(), { isLockable: true });
  }

  /** Resolves once the next sheet may open. Never rejects. */
  async function closeSheet(errorText?: string): Promise<void> {
    try {
      const closing = errorText
        ? NfcManager.invalidateSessionWithErrorIOS(errorText)
        : NfcManager.cancelTechnologyRequest();
      const isClosed = await waitFor(
        closing.then(() => true),
        { timeoutMs: CLOSE_TIMEOUT_MS },
      );
      if (!isClosed) hasUnclosedSheet = true;
    } catch (error) {
      // The library rejects if the system has closed the sheet already.
      log.warn('Could not close the scan sheet', error);
    }
    await delay(COOLDOWN_MS);
  }

  async function runSession<Result>(
    texts: SheetTexts,
    work: (tag: HeldTag) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    if (!(await NfcManager.isSupported())) throw new AppError('absent');
    await waitFor(sheetClosed, { signal });
    if (signal.aborted) throw new AppError('cancelled');

    try {
      const reading = openSheetAndRead(texts.prompt, signal);
      const tag = await waitForTag(reading, signal);
      const chimeEnded = delay(CHIME_MS);
      const result = await work(tag);
      // The memo plays while the sheet closes. Only the next session waits for it.
      sheetClosed = closeSheet();
      await chimeEnded;
      return result;
    } catch (error) {
      const isCancel = error instanceof AppError && error.code === 'cancelled';
      sheetClosed = closeSheet(
        isCancel ? undefined : texts.describeError(error),
      );
      throw error;
    }
  }

  return {
    reading: 'systemSheet',
    getAvailability: async () =>
      (await NfcManager.isSupported()) ? 'on' : 'absent',
    runSession(texts, work) {
      latestSession.abort();
      latestSession = new AbortController();
      const { signal } = latestSession;
      return enqueue(() => runSession(texts, work, signal));
    },
    cancel: () => latestSession.abort(),

    // An iPhone has no NFC switch, and no reader that runs outside a session.
    start: async () => {},
    openSettings: async () => {},
    takeLaunchTag: async () => null,
    onAvailabilityChange: () => () => {},
    onTag: () => () => {},
  };
}
