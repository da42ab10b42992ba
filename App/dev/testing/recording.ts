import type { Memo } from '@tapeko/data/memos/memo';
import { readContent } from '@tapeko/data/tags/content';

import type {
  TestPhone,
  TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import { blankTag, readTag, type SimulatedTag } from '@dev/standIns/tags';
import { readMemos } from '@app/features/memos/memoStorage';

import { press } from './driveApp';
import { goHome, heard, openApp, recordTake, scan } from './journeys';
import { openAppWith } from './memos';

type Options = TestPhoneOptions & { tag?: SimulatedTag };

export const WRITE_FAILED = 'Write failed, hold still and try again';

/** A fresh install, on Record for a scanned tag. */
export async function openRecord({
  tag = blankTag(),
  ...options
}: Options = {}) {
  const phone = await openApp(options);
  await scan(phone, tag);
  return { phone, tag };
}

/** The same, with a take of these words ready to save. */
export async function openRecordWithTake(words: string, options: Options = {}) {
  const { phone, tag } = await openRecord(options);
  await recordTake(phone, words);
  return { phone, tag };
}

export async function openLabelSeveral(
  reading: Options['reading'] = 'always',
  memos: Memo[] = [],
) {
  const phone = await openAppWith(memos, { reading });
  await press('Label several');
  return phone;
}

/** From Memo Detail: scans the tag on Home, and resolves all that was heard. */
export async function rescan(phone: TestPhone, tag: SimulatedTag) {
  await goHome();
  await scan(phone, tag);
  return heard(phone);
}

export function contentOf(tag: SimulatedTag) {
  return readContent(readTag(tag).records);
}

export async function storedMemos(phone: TestPhone) {
  const { records } = await readMemos(phone.services.storage);
  return records;
}

/** What makes a sample memo one that is shared online. */
export const SHARED_ONLINE = {
  shareState: 'shared',
  shareId: 'shared-online',
  shareKey: '00000009-0000-4000-8000-000000000001',
} as const;
