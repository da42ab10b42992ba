import type { Memo } from '@tapeko/data/memos/memo';

import { audioFile } from '@app/features/memos/audioFiles';
import { memoName } from '@app/features/memos/describeMemo';
import { AppError } from '@app/errors';
import { makeTempFolder } from '@app/utils/tempFolders';
import type { Services } from '@app/services';

/** Separators, what Windows forbids, control characters and leading dots. */
const UNSAFE_IN_FILE_NAMES = /[/\\:*?"<>|\p{Cc}]|^[.\s]+/gu;

export function audioFileName(title: string): string {
  return `${title.replace(UNSAFE_IN_FILE_NAMES, '_')}.m4a`;
}

export async function sendAudioFile(
  services: Services,
  memo: Memo,
): Promise<void> {
  const { files, i18n, shareSheet } = services;
  if (memo.isOutdated) throw new AppError('memoOutdated');
  if (!memo.audioPath) return;

  // The share sheet sends a file under its own name, and only from the cache.
  const folder = await makeTempFolder(services);
  const copy = `${folder}/${audioFileName(memoName(memo, i18n))}`;
  try {
    await files.copy(audioFile(files, memo.audioPath), copy);
  } catch (cause) {
    throw new AppError('notSendable', { cause });
  }
  await shareSheet.sendFile(copy, 'audio/mp4');
}

export async function sendMemoText(
  { shareSheet }: Services,
  memo: Memo,
): Promise<void> {
  if (memo.isOutdated) throw new AppError('memoOutdated');
  if (memo.text) await shareSheet.sendText(memo.text);
}
