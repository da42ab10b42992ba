import { numberedId } from '@tapeko/data/dev/sampleMemo';
import type { Memo } from '@tapeko/data/memos/memo';
import { withShareCreated } from '@tapeko/data/memos/shareJobs';

import type {
  TestPhone,
  TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import {
  createTestServer,
  type TestServer,
} from '@dev/standIns/server/createTestServer';
import { linkTag } from '@dev/standIns/tags';
import { createShare, revokeShare, updateShare } from '@app/api/shares';

import { act, hold, newPhone, press } from './driveApp';
import { createRelative } from './family';
import { openMemo, PILLS, tagOf } from './memos';

/** Puts the memo's share on the server, without any app. Its recording says its title. */
export async function putShare(server: TestServer, memo: Memo = PILLS) {
  const { services } = newPhone({ server });
  const key = numberedId(3, server.liveShares().length + 1);
  const upload = { key, title: memo.title, useBy: memo.useBy, audio: null };
  const link = await createShare(services, {
    ...upload,
    audio: new Blob([memo.title]),
  });
  const { shareId, url } = link;

  return {
    /** The owner's record, once the link is on the tag. */
    memo: {
      ...withShareCreated(memo, memo, link),
      shareKey: key,
      tagShareId: shareId,
    },
    tag: { ...linkTag(url), uid: memo.tagUid },
    replace: (words: string) =>
      updateShare(services, shareId, { ...upload, audio: new Blob([words]) }),
    setUseBy: (useBy: string) =>
      updateShare(services, shareId, { ...upload, useBy }),
    revoke: () => revokeShare(services, key),
  };
}

/** A phone on the Share screen of its only memo. */
export async function openShareScreen(
  memo: Memo = PILLS,
  { server = createTestServer(), ...switches }: TestPhoneOptions = {},
) {
  const phone = await openMemo(memo, { server, ...switches });
  await press(/^Share(,|$)/);
  return { server, phone };
}

/** The same, with "Pills" shared online and its link on the tag. */
export async function shareMemo() {
  const { server, phone } = await openShareScreen();
  const tag = tagOf(PILLS);
  await press('Share online');
  await hold(phone, tag);
  return { server, phone, tag };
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

export function failTimes(
  server: TestServer,
  times: number,
  route: string,
  status = 503,
) {
  for (let time = 0; time < times; time++) server.failNext(status, route);
}

export async function setOffline(phone: TestPhone, offline: boolean) {
  await act(() => phone.set({ offline }));
}

/** The app without its screens, with "Pills" shared online and any other memos beside it. */
export async function createSharingOwner(otherMemos: Memo[] = []) {
  const server = createTestServer();
  const { memo, tag } = await putShare(server);
  const owner = await createRelative('Mum', server, [memo, ...otherMemos]);
  return { server, owner, phone: owner.phone, tag };
}

export function announcements(phone: TestPhone) {
  return phone.output
    .filter(line => line.startsWith('Announced: '))
    .map(line => line.replace('Announced: ', ''));
}
