import type {
  TestPhone,
  TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import { blankTag, type SimulatedTag } from '@dev/standIns/tags';

import { act, hold, launch, newPhone, press, type } from './driveApp';

export async function finishOnboarding() {
  await press('Next');
  await press('Next');
  await press('Get started');
}

/** Starts the app on Home, as for someone who has seen the introduction. */
export async function launchToHome(phone: TestPhone) {
  await phone.services.storage.set({
    'persist:settings': JSON.stringify({ onboardingDone: 'true' }),
  });
  await launch(phone);
}

/** A phone without memos, on Home. */
export async function openApp(options: TestPhoneOptions = {}) {
  const phone = newPhone(options);
  await launchToHome(phone);
  return phone;
}

export async function scan(phone: TestPhone, tag: SimulatedTag) {
  await press('Scan tag');
  await hold(phone, tag);
}

/** Starts a take and leaves the microphone open. */
export async function say(phone: TestPhone, words: string, ms?: number) {
  await press('Record');
  await act(() => phone.speakIntoMicrophone(words, ms));
}

export async function recordTake(phone: TestPhone, words: string, ms?: number) {
  await say(phone, words, ms);
  await press('Stop');
}

export async function saveTo(phone: TestPhone, tag: SimulatedTag) {
  await press('Save');
  await hold(phone, tag);
}

export async function goHome() {
  await press('Back to My tags');
}

/** From Home to Home. The words are the memo's title too. Resolves its tag. */
export async function labelTag(phone: TestPhone, words: string, label = '') {
  const tag = blankTag();
  await scan(phone, tag);
  await type('Title (optional)', words);
  await type('Tag label', label);
  await recordTake(phone, words);
  await saveTo(phone, tag);
  await goHome();
  return tag;
}

/** What has been played or spoken, without the announcements. */
export function heard(phone: TestPhone) {
  return phone.output.filter(line => /^(Played|Spoke)/.test(line));
}

export function lastAnnouncement(phone: TestPhone) {
  return phone.output
    .filter(line => line.startsWith('Announced: '))
    .at(-1)
    ?.replace('Announced: ', '');
}
