import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { v5 as nameBasedUuid } from 'uuid';
import * as z from 'zod';

import type { NewPhone } from '@tapeko/data/api/family';
import {
  decrypt,
  decryptText,
  encrypt,
  encryptText,
} from '@tapeko/data/family/encryption';
import { type Memo, memoSchema } from '@tapeko/data/memos/memo';

import { audioFile, audioFolder } from '@app/features/memos/audioFiles';
import { getRecording, putRecording } from '@app/api/family';
import { AppError } from '@app/errors';
import createLock from '@app/utils/createLock';
import { makeTempFolder, removeTempFolder } from '@app/utils/tempFolders';
import type { Services } from '@app/services';

import { getCredentials } from './familyStorage';

/** Characters of base64, so 48 KB of audio. Encrypting that takes a phone a few frames. */
const CHUNK_LENGTH = 64 * 1024;

const withMoveLock = createLock();

const recordDataSchema = z.object({
  memo: memoSchema,
  changedBy: z.string(),
  sentBy: z.string(),
});
type RecordData = z.infer<typeof recordDataSchema>;

export function encryptRecord(key: string, data: RecordData): string {
  return encryptText(key, `memo/${data.memo.id}`, JSON.stringify(data));
}

/** Null if the record is damaged, or from a newer version of the app. */
export function decryptRecord(
  { logger }: Services,
  key: string,
  id: string,
  data: string,
): RecordData | null {
  try {
    return recordDataSchema.parse(
      JSON.parse(decryptText(key, `memo/${id}`, data)),
    );
  } catch (error) {
    logger('family').warn('A record is unreadable', error);
    return null;
  }
}

export function encryptPhone(key: string, { id, name }: NewPhone): NewPhone {
  return { id, name: encryptText(key, `phone/${id}`, name) };
}

/** Null if the name was not encrypted with this key. */
export function decryptPhoneName(
  { logger }: Services,
  key: string,
  { id, name }: NewPhone,
): string | null {
  try {
    return decryptText(key, `phone/${id}`, name);
  } catch (error) {
    logger('family').warn("A phone's name is unreadable", error);
    return null;
  }
}

/** The same recording always gets the same id, so a repeated upload leaves no second copy. */
function recordingIdOf({ id, audioPath }: Memo): string {
  return nameBasedUuid(`${id}/${audioPath}`, nameBasedUuid.URL);
}

/** Binds a chunk to its place in its recording, so that none can be dropped or swapped. */
function chunkContext(
  { id, audioPath }: Memo,
  index: number,
  count: number,
): string {
  return `recording/${id}/${audioPath}/${index}/${count}`;
}

/** Lets a scan or a press through while a long recording is being encrypted. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Encrypts and uploads the memo's recording, and resolves its id on the server. */
export async function uploadRecording(
  services: Services,
  memo: Memo,
): Promise<string> {
  const { files } = services;
  const path = audioFile(files, memo.audioPath ?? '');
  const audio = (await files.exists(path)) ? await files.readBase64(path) : '';
  if (!audio) throw new AppError('notSendable');

  const { key, secret } = await getCredentials(services);
  const count = Math.ceil(audio.length / CHUNK_LENGTH);
  const chunks: string[] = [];
  for (let index = 0; index < count; index++) {
    if (index > 0) await yieldToEventLoop();
    const bytes = fromBase64(
      audio.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    );
    chunks.push(encrypt(key, chunkContext(memo, index, count), bytes));
  }

  const recordingId = recordingIdOf(memo);
  await putRecording(services, secret, recordingId, { chunks });
  return recordingId;
}

/** Downloads and decrypts the memo's recording, unless the phone has its file. */
export async function downloadRecording(
  services: Services,
  memo: Memo,
): Promise<void> {
  const { files } = services;
  const path = audioFile(files, memo.audioPath ?? '');
  if (await files.exists(path)) return;

  const { key, secret } = await getCredentials(services);
  const { chunks } = await getRecording(services, secret, recordingIdOf(memo));
  let audio = '';
  try {
    for (const [index, chunk] of chunks.entries()) {
      if (index > 0) await yieldToEventLoop();
      audio += toBase64(
        decrypt(key, chunkContext(memo, index, chunks.length), chunk),
      );
    }
  } catch (cause) {
    throw new AppError('recordingMissing', { cause });
  }

  // Write it elsewhere first, so that a crash cannot leave half a recording in its place.
  const folder = await makeTempFolder(services);
  try {
    await files.writeBase64(`${folder}/recording.m4a`, audio);
    await files.makeFolder(audioFolder(files));
    // A scan may have fetched the same recording meanwhile.
    await withMoveLock(services, async () => {
      if (!(await files.exists(path)))
        await files.move(`${folder}/recording.m4a`, path);
    });
  } finally {
    await removeTempFolder(services, folder);
  }
}
