import NfcManager, {
  NfcAdapter,
  NfcEvents,
  NfcTech,
  type TagEvent,
} from 'react-native-nfc-manager';
import pLimit from 'p-limit';

import type { Tag } from '@tapeko/data/tags/tag';

import { AppError } from '@app/errors';
import type { Logger } from '@app/services/logger';
import type { HeldTag, NfcAvailability, NfcService } from '@app/services/nfc';
import { createEmitter } from '@app/services/subscription';

import oncePerLaunch from '../oncePerLaunch';
import createHeldTag from './createHeldTag';
import { getRecords, getUid } from './tagEvents';
import waitForTag from './waitForTag';

/** The library's default mode, foreground dispatch, pauses the app on every tag. */
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V |
    // The system's chime would be recorded, and sounds like "done" before a write.
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

function getAccess(event: TagEvent): Tag['access'] {
  if (event.isWritable) return 'writable';
  if (event.isWritable === false || event.ndefMessage) return 'readOnly';
  return event.techTypes?.includes('android.nfc.tech.NdefFormatable')
    ? 'unformatted'
    : 'unsupported';
}

/** Android reads the whole tag as it discovers it, and the event is that snapshot. */
function toTag(event: TagEvent): Tag {
  return {
    uid: getUid(event),
    access: getAccess(event),
    capacity: event.maxSize ?? null,
    records: getRecords(event),
  };
}

/** Reads the connected tag itself, rather than the snapshot. */
async function isReallyBlank(): Promise<boolean> {
  try {
    const records = getRecords(await NfcManager.ndefHandler.getNdefMessage());
    if (records.length > 0) return false;
    // A write has been seen to fail on a connection that had read an empty tag.
    await NfcManager.close();
    await NfcManager.connect([NfcTech.Ndef]);
    return true;
  } catch (cause) {
    throw new AppError('writeFailed', { cause });
  }
}

/** On Android the open app reads every tag that touches the phone. */
export default function createAndroidNfc(log: Logger): NfcService {
  const tagEvents = createEmitter<Tag>();
  const availabilityEvents = createEmitter<NfcAvailability>();
  // The library supports one request at a time. `start` and `takeLaunchTag` queue
  // too, because both would hand the stale launch tag to a waiting request.
  const enqueue = pLimit(1);
  let latestSession = new AbortController();
  let isInSession = false;
  let isRequestPending = false;
  /** The UID of a tag that a second read found blank, and whose write then failed. */
  let confirmedBlankUid: string | null = null;

  async function getAvailability(): Promise<NfcAvailability> {
    try {
      if (!(await NfcManager.isSupported())) return 'absent';
    } catch (error) {
      // The call rejects between activities, which says nothing about the hardware.
      log.warn('Could not check for NFC hardware', error);
    }
    return (await NfcManager.isEnabled()) ? 'on' : 'off';
  }

  async function assertNfcIsOn(): Promise<void> {
    const availability = await getAvailability();
    if (availability !== 'on') throw new AppError(availability);
  }

  async function startReader(): Promise<void> {
    try {
      await NfcManager.start();
      await NfcManager.registerTagEvent(READER_MODE);
    } catch (error) {
      // This fails on a phone without NFC, which `getAvailability` reports.
      log.warn('Could not start the NFC reader', error);
    }
  }

  async function readLaunchTag(): Promise<Tag | null> {
    const event = await enqueue(() => NfcManager.getLaunchTagEvent());
    return event ? toTag(event) : null;
  }

  /** After a very brief touch, the snapshot of a used tag can be empty. */
  function withBlankCheck(tag: HeldTag): HeldTag {
    return {
      ...tag,
      async write(message) {
        // A retry skips the check, in case the check is what broke the write.
        const isRetry = tag.uid !== null && tag.uid === confirmedBlankUid;
        if (!isRetry && !(await isReallyBlank()))
          throw new AppError('notBlank');
        confirmedBlankUid = tag.uid;
        const records = await tag.write(message);
        confirmedBlankUid = null;
        return records;
      },
    };
  }

  /** Waits for the next discovery, so a tag that already rests on the phone is not seen. */
  async function requestTag(): Promise<HeldTag> {
    let technology: NfcTech | null;
    isRequestPending = true;
    try {
      technology = await NfcManager.requestTechnology(
        [NfcTech.Ndef, NfcTech.NdefFormatable],
        READER_MODE,
      );
    } finally {
      isRequestPending = false;
    }

    const event = await NfcManager.getTag();
    if (!event) throw new AppError('readFailed');
    const isLockable = event.canMakeReadOnly !== false;
    const tag = createHeldTag(toTag(event), { isLockable });

    const lostContact = !technology && tag.access !== 'unsupported';
    if (lostContact) throw new AppError('readFailed');
    const looksBlank = tag.access === 'writable' && tag.records.length === 0;
    return looksBlank ? withBlankCheck(tag) : tag;
  }

  async function runSession<Result>(
    work: (tag: HeldTag) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    await assertNfcIsOn();
    if (signal.aborted) throw new AppError('cancelled');

    isInSession = true;
    try {
      const tag = await waitForTag(requestTag(), signal);
      return await work(tag);
    } catch (error) {
      // Switching NFC off aborts the session too, and must not pass for Cancel.
      if (signal.aborted) await assertNfcIsOn();
      throw error;
    } finally {
      // A request takes several native calls, so the first cancel can arrive too early.
      do {
        await NfcManager.cancelTechnologyRequest();
      } while (isRequestPending);
      isInSession = false;
    }
  }

  function handleTag(event: TagEvent): void {
    const tag = toTag(event);
    // A write that reported failure can still have reached the tag.
    if (tag.records.length > 0) confirmedBlankUid = null;
    // Reader mode also reports the tag that a session is about to get.
    if (!isInSession) tagEvents.emit(tag);
  }

  function handleStateChange({ state }: { state: string }): void {
    if (state === 'on') {
      // Switching NFC off has ended reader mode.
      void enqueue(startReader);
      availabilityEvents.emit('on');
    } else if (state === 'off') {
      latestSession.abort();
      availabilityEvents.emit('off');
    }
  }

  NfcManager.setEventListener(NfcEvents.DiscoverTag, handleTag);
  NfcManager.setEventListener(NfcEvents.DiscoverBackgroundTag, handleTag);
  NfcManager.setEventListener(NfcEvents.StateChanged, handleStateChange);

  return {
    reading: 'always',
    getAvailability,
    onAvailabilityChange: availabilityEvents.subscribe,
    onTag: tagEvents.subscribe,
    takeLaunchTag: oncePerLaunch(readLaunchTag, log),
    async openSettings() {
      await NfcManager.goToNfcSetting();
    },
    start() {
      latestSession.abort();
      return enqueue(startReader);
    },
    runSession(_texts, work) {
      latestSession.abort();
      latestSession = new AbortController();
      const { signal } = latestSession;
      return enqueue(() => runSession(work, signal));
    },
    cancel: () => latestSession.abort(),
  };
}
