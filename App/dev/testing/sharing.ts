import type {
  TestPhone,
  TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import {
  createTestServer,
  type TestServer,
} from '@dev/standIns/server/createTestServer';

import { act, hold, kill, press } from './driveApp';
import { labelTag, openApp, recordTake } from './journeys';

/** From Home to the memo that `openShareScreen` made. */
export async function openOnePill() {
  await press(/^One pill/);
}

/** A phone on the Share screen of its one memo, "One pill". */
export async function openShareScreen(options: TestPhoneOptions = {}) {
  const server = createTestServer();
  const phone = await openApp({ server, ...options });
  const tag = await labelTag(phone, 'One pill');
  await openOnePill();
  await press('Share');
  return { server, phone, tag };
}

/** The same, with the memo shared online and its link on the tag. */
export async function shareMemo() {
  const { server, phone, tag } = await openShareScreen();
  await press(/^Share online/);
  await hold(phone, tag);
  return { server, phone, tag };
}

/** From Memo Detail. */
export async function replaceRecording(phone: TestPhone, words: string) {
  await press('Replace recording');
  await recordTake(phone, words);
  await press('Save');
}

/** The words of the shared recording that the phone is playing, or null. */
export function streamedWords(phone: TestPhone, server: TestServer) {
  return server.wordsAt(phone.playback()?.words ?? '');
}

/** Takes a method and the start of a path, such as `POST /shares`. */
export function requestsTo(phone: TestPhone, route: string) {
  return phone.requests.filter(({ method, url }) =>
    `${method} ${new URL(url).pathname}`.startsWith(route),
  );
}

/** Closes the owner's app, and opens a fresh install on another phone. */
export async function openOtherPhone(
  owner: TestPhone,
  options: TestPhoneOptions = {},
) {
  kill(owner);
  return openApp(options);
}

export async function setOffline(phone: TestPhone, offline: boolean) {
  await act(() => phone.set({ offline }));
}
