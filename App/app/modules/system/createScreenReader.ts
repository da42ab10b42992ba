import { AccessibilityInfo, Platform } from 'react-native';

import type { ScreenReaderService } from '@app/services/system';

import { createTurn, delay, waitAtMost } from '../waiting';

/** A screen reader at its default pace. */
const LEAD_IN_MS = 500;
const MS_PER_LETTER = 70;
/** Kana and kanji stand for a syllable or more each. */
const SYLLABLE_SIGNS = /[\u3040-\u9fff]/g;
const EXTRA_MS_PER_SYLLABLE = 110;
const LONGEST_WAIT_MS = 15_000;
/** How much longer than the estimate VoiceOver gets to report its own end. */
const VOICEOVER_GRACE_MS = 3000;

function estimateMs(message: string): number {
  const syllables = message.match(SYLLABLE_SIGNS)?.length ?? 0;
  return (
    LEAD_IN_MS +
    message.length * MS_PER_LETTER +
    syllables * EXTRA_MS_PER_SYLLABLE
  );
}

async function waitForVoiceOver(
  message: string,
  expectedMs: number,
): Promise<void> {
  const turn = createTurn();
  const subscription = AccessibilityInfo.addEventListener(
    'announcementFinished',
    ({ announcement }) => {
      if (announcement === message) turn.end();
    },
  );
  await waitAtMost(expectedMs + VOICEOVER_GRACE_MS, turn.over);
  subscription.remove();
}

export default function createScreenReader(): ScreenReaderService {
  let busyUntil = 0;

  /** How long until this message, and those queued before it, will be over. */
  function reserveTime(message: string): number {
    const now = Date.now();
    const queuedMs = Math.max(0, busyUntil - now);
    const expectedMs = Math.min(
      queuedMs + estimateMs(message),
      LONGEST_WAIT_MS,
    );
    busyUntil = now + expectedMs;
    return expectedMs;
  }

  return {
    async announce(message) {
      const isOn = await AccessibilityInfo.isScreenReaderEnabled().catch(
        () => false,
      );
      if (!isOn) return;

      const expectedMs = reserveTime(message);
      // TalkBack never says when it has finished.
      const said =
        Platform.OS === 'ios'
          ? waitForVoiceOver(message, expectedMs)
          : delay(expectedMs);
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
      await said;
    },
    focus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
