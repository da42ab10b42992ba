import { readContent } from '@tapeko/data/tags/content';

import type {
  TestPhone,
  TestPhoneOptions,
} from '@dev/standIns/createTestPhone';
import { blankTag, readTag, type SimulatedTag } from '@dev/standIns/tags';

import { press } from './driveApp';
import { goHome, heard, openApp, recordTake, scan } from './journeys';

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

export async function openLabelSeveral(reading: Options['reading'] = 'always') {
  const phone = await openApp({ reading });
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
