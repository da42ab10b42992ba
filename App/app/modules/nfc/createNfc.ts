import { Platform } from 'react-native';
import NfcManager, { NfcEvents, type TagEvent } from 'react-native-nfc-manager';
import pLimit from 'p-limit';

import type { Tag } from '@tapeko/data/tags/tag';

import { AppError } from '@app/errors';
import {
  type NfcAvailability,
  type NfcErrorCode,
  type NfcService,
} from '@app/services/nfc';
import { createEmitter } from '@app/services/subscription';

import oncePerLaunch from '../oncePerLaunch';
import { createTurn, type Turn } from '../waiting';
import createAndroidReader, { READER_MODE } from './createAndroidReader';
import createIosReader from './createIosReader';
import runSession from './runSession';
import { fromAndroidTag } from './tagEvents';

async function getAvailability(): Promise<NfcAvailability> {
  const [isSupported, isEnabled] = await Promise.all([
    // Android rejects between activities, which says nothing of the hardware.
    NfcManager.isSupported().catch(() => true),
    NfcManager.isEnabled(),
  ]);
  if (!isSupported) return 'absent';
  return isEnabled ? 'on' : 'off';
}

export default function createNfc(): NfcService {
  const isAndroid = Platform.OS === 'android';
  const reader = isAndroid ? createAndroidReader() : createIosReader();
  const tags = createEmitter<Tag>();
  const availability = createEmitter<NfcAvailability>();
  // The library holds one request, and its cancel ends whichever that is.
  // Starting and reading the launch tag queue too: both would hand the tag that
  // once launched the app to a waiting request.
  const inOrder = pLimit(1);
  let latestWait: Turn<NfcErrorCode> | undefined;
  let isInSession = false;

  function cancel(): void {
    latestWait?.end('cancelled');
  }

  function handleTag(event: TagEvent): void {
    // Reader mode also reports the tag that a session is about to get.
    if (!isInSession) tags.emit(fromAndroidTag(event));
  }

  function handleState({ state }: { state: string }): void {
    if (state === 'on') {
      // Switching NFC off dropped reader mode.
      NfcManager.registerTagEvent(READER_MODE).catch(() => {});
      availability.emit('on');
    } else if (state === 'off') {
      latestWait?.end('off');
      availability.emit('off');
    }
  }

  async function startReading(): Promise<void> {
    await NfcManager.start();
    // On iOS, registering would open a sheet and block every request.
    if (isAndroid) await NfcManager.registerTagEvent(READER_MODE);
  }

  async function readLaunchTag(): Promise<Tag | null> {
    if (!isAndroid) return null;
    const event = await inOrder(() => NfcManager.getLaunchTagEvent());
    return event ? fromAndroidTag(event) : null;
  }

  if (isAndroid) {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, handleTag);
    NfcManager.setEventListener(NfcEvents.DiscoverBackgroundTag, handleTag);
    NfcManager.setEventListener(NfcEvents.StateChanged, handleState);
  }

  return {
    reading: isAndroid ? 'always' : 'systemSheet',
    getAvailability,
    onAvailabilityChange: availability.subscribe,
    onTag: tags.subscribe,
    takeLaunchTag: oncePerLaunch(readLaunchTag),
    cancel,

    async openSettings() {
      // An iPhone has no NFC switch.
      if (isAndroid) await NfcManager.goToNfcSetting();
    },

    async start() {
      cancel();
      // It fails on a phone without NFC, which `getAvailability` reports.
      await inOrder(startReading).catch(() => {});
    },

    runSession(texts, work) {
      cancel();
      const wait = createTurn<NfcErrorCode>();
      latestWait = wait;

      return inOrder(async () => {
        const state = await getAvailability();
        if (wait.isOver) throw new AppError(await wait.over);
        if (state !== 'on') throw new AppError(state);
        isInSession = true;
        try {
          return await runSession(reader, wait, texts, work);
        } finally {
          isInSession = false;
        }
      });
    },
  };
}
