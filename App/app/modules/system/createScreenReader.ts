import {
  AccessibilityInfo,
  AppState,
  type NativeEventSubscription,
  Platform,
} from 'react-native';

import type { Logger } from '@app/services/logger';
import type { ScreenReaderService } from '@app/services/system';

import { delay, waitFor } from '../waiting';

// These estimate how long a screen reader speaks at its default pace.
const LEAD_IN_MS = 500;
const MS_PER_CHARACTER = 70;
const MAX_ESTIMATE_MS = 15_000;
/** Each of these characters is a syllable or more. */
const KANA_AND_KANJI = /[\u3040-\u9fff]/g;
const EXTRA_MS_PER_SYLLABLE = 110;

/** VoiceOver gets this much longer than the estimate to report that it has finished. */
const VOICEOVER_GRACE_MS = 3000;
/** The iPhone's scan sheet takes about three seconds to close. */
const ACTIVE_TIMEOUT_MS = 4000;

function estimateDurationMs(message: string): number {
  const syllables = message.match(KANA_AND_KANJI)?.length ?? 0;
  return (
    LEAD_IN_MS +
    message.length * MS_PER_CHARACTER +
    syllables * EXTRA_MS_PER_SYLLABLE
  );
}

async function waitUntilAppIsActive(): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  const active = new Promise<void>(resolve => {
    subscription = AppState.addEventListener('change', state => {
      if (state === 'active') resolve();
    });
  });
  await waitFor(active, { timeoutMs: ACTIVE_TIMEOUT_MS });
  subscription?.remove();
}

async function waitForVoiceOver(
  message: string,
  timeoutMs: number,
): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  const finished = new Promise<void>(resolve => {
    subscription = AccessibilityInfo.addEventListener(
      'announcementFinished',
      ({ announcement }) => {
        if (announcement === message) resolve();
      },
    );
  });
  await waitFor(finished, { timeoutMs });
  subscription?.remove();
}

export default function createScreenReader(log: Logger): ScreenReaderService {
  /** When the messages announced so far are expected to be over. */
  let busyUntil = 0;

  async function announce(message: string): Promise<void> {
    try {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) return;
    } catch (error) {
      // The call rejects only if the accessibility module is missing.
      log.warn('Could not check for a screen reader', error);
      return;
    }
    // VoiceOver moves its focus when the scan sheet closes, which would cut the message off.
    if (AppState.currentState === 'inactive') await waitUntilAppIsActive();

    const queuedMs = Math.max(0, busyUntil - Date.now());
    const expectedMs = Math.min(
      queuedMs + estimateDurationMs(message),
      MAX_ESTIMATE_MS,
    );
    busyUntil = Date.now() + expectedMs;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });

    if (Platform.OS === 'ios') {
      await waitForVoiceOver(message, expectedMs + VOICEOVER_GRACE_MS);
    } else {
      // TalkBack never reports that it has finished.
      await delay(expectedMs);
    }
  }

  return {
    announce,
    focus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
