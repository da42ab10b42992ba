import { screen } from '@testing-library/react-native';

import { numberedId, sampleMemo } from '@tapeko/data/dev/sampleMemo';
import { linkUrl } from '@tapeko/data/links';
import type { Memo } from '@tapeko/data/memos/memo';

import {
  TEST_ORIGIN,
  type TestPhone,
  type TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import { linkTag } from '@dev/standIns/tags';
import { audioFile, audioFolder } from '@app/features/memos/audioFiles';
import { writeMemos } from '@app/features/memos/memoStorage';

import { newPhone, press } from './driveApp';
import { launchToHome } from './journeys';

export const PILLS = sampleMemo(1, { title: 'Pills', label: 'Bathroom' });
export const SOUP = sampleMemo(2, {
  title: 'Soup',
  label: 'Freezer',
  updatedAt: '2027-01-04T12:00:00.000Z',
});

/** The memo once it is shared, with the link on its tag. */
export function sharedOnline(memo: Memo): Memo {
  const shareId = 'shared';
  return {
    ...memo,
    shareState: 'shared',
    shareId,
    shareUrl: linkUrl({ kind: 'share', id: shareId }, TEST_ORIGIN),
    shareKey: numberedId(3, 1),
    tagShareId: shareId,
  };
}

export function linkOf(memo: Memo) {
  return linkUrl({ kind: 'memo', id: memo.tagToken }, TEST_ORIGIN);
}

export function tagOf(memo: Memo) {
  return { ...linkTag(linkOf(memo)), uid: memo.tagUid };
}

/** Each recording says its memo's title, and the one behind Undo "Earlier <title>". */
async function storeMemos(phone: TestPhone, memos: Memo[]) {
  const { files, storage } = phone.services;
  await files.makeFolder(audioFolder(files));
  for (const { title, audioPath, previous } of memos) {
    if (audioPath) await files.writeText(audioFile(files, audioPath), title);
    if (previous?.audioPath)
      await files.writeText(
        audioFile(files, previous.audioPath),
        `Earlier ${title}`,
      );
  }
  await writeMemos(storage, memos);
}

/** On Home, with these memos saved. */
export async function openAppWith(
  memos: Memo[],
  options: TestPhoneOptions = {},
) {
  const phone = newPhone(options);
  await storeMemos(phone, memos);
  await launchToHome(phone);
  return phone;
}

/** On the screen of the phone's only memo. */
export async function openMemo(memo: Memo, options: TestPhoneOptions = {}) {
  const phone = await openAppWith([memo], options);
  await press(new RegExp(`^${memo.title},`));
  return phone;
}

export function storedAudio(phone: TestPhone) {
  const { files } = phone.services;
  return files.list(audioFolder(files));
}

/** The rows of the memo list, which alone have screen-reader actions. */
export function memoRows() {
  return screen
    .getAllByRole('button')
    .filter(row => row.props.accessibilityActions);
}
