import * as z from 'zod';

import { orderKeySchema } from '../api/orders';
import { hasContent, memoSchema } from '../memos/memo';
import { parseJson } from '../parseJson';
import {
  AUDIO_FOLDER,
  type Backup,
  BackupError,
  forBackup,
  INDEX_FILE,
  MAX_INDEX_BYTES,
  SCHEMA_VERSION,
} from './backupFile';

export type ZippedFile = { path: string; size: number };

/** Room for every recording of the largest index, and the metadata file that Finder adds for each. */
export const MAX_ZIP_ENTRIES = 150_000;
/** An index packs to about a tenth of its size, and a recording hardly at all. */
const MAX_EXPANSION = 200;
const HARMLESS_BYTES = 4 * 1024 * 1024;
const MAX_ORDER_KEYS = 1000;

const ESCAPING_PATH = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;
const BYTE_ORDER_MARK = /^\uFEFF/;

const versionSchema = z.looseObject({ schemaVersion: z.int() });
const outlineSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  memos: z.array(z.unknown()),
  orderKeys: z.array(z.unknown()).max(MAX_ORDER_KEYS).default([]),
  familyCheckedAt: z.iso.datetime().nullable().default(null),
});
const wholeMemoSchema = memoSchema.refine(
  memo => memo.deletedAt !== null || hasContent(memo),
);

/** Zip programs differ in their slashes, and file systems in letter case. */
function plainPath({ path }: ZippedFile): string {
  return `/${path.replaceAll('\\', '/').toLowerCase()}`;
}

/** Finds `memos.json`, also in the wrapper folder that Finder or Explorer adds. */
export function findIndex(files: ZippedFile[]): ZippedFile {
  if (files.length > MAX_ZIP_ENTRIES) throw new BackupError('backupOverLimit');
  if (files.some(file => ESCAPING_PATH.test(file.path)))
    throw new BackupError('backupEscapes');

  const [index, ...others] = files.filter(file => {
    const path = plainPath(file);
    return path.endsWith(`/${INDEX_FILE}`) && !path.includes('/__macosx/');
  });
  if (!index && files.some(file => plainPath(file).endsWith('.zip')))
    throw new BackupError('backupInsideZip');
  if (!index) throw new BackupError('notABackup');
  if (others.length > 0) throw new BackupError('severalBackups');
  if (index.size > MAX_INDEX_BYTES) throw new BackupError('backupOverLimit');
  return index;
}

export function unpackedBytes(files: ZippedFile[]): number {
  return files.reduce((sum, file) => sum + file.size, 0);
}

/** Refuses a small zip that would swell to fill the phone's memory or disk. */
export function checkExpansion(files: ZippedFile[], zipBytes: number): void {
  if (unpackedBytes(files) > Math.max(HARMLESS_BYTES, zipBytes * MAX_EXPANSION))
    throw new BackupError('backupOverLimit');
}

function parseOrThrow<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success)
    throw new BackupError('backupDamaged', { cause: result.error });
  return result.data;
}

function hasRepeats(values: string[]): boolean {
  return new Set(values).size < values.length;
}

export function parseIndex(text: string): Backup {
  const versioned = parseJson(versionSchema, text.replace(BYTE_ORDER_MARK, ''));
  if (versioned && versioned.schemaVersion > SCHEMA_VERSION)
    throw new BackupError('backupTooNew');

  // Item by item, because an array's schema would collect every error before failing.
  const outline = parseOrThrow(outlineSchema, versioned);
  const memos = outline.memos.map(memo =>
    forBackup(parseOrThrow(wholeMemoSchema, memo)),
  );
  const orderKeys = outline.orderKeys.map(key =>
    parseOrThrow(orderKeySchema, key),
  );

  const ids = memos.map(memo => memo.id);
  const audioNames = memos.flatMap(memo => memo.audioPath?.toLowerCase() ?? []);
  if (hasRepeats(ids) || hasRepeats(audioNames))
    throw new BackupError('backupDamaged');
  return { ...outline, memos, orderKeys };
}

/** Each recording's place in the zip, by its memo's id. */
export function findAudio(
  backup: Backup,
  index: ZippedFile,
  files: ZippedFile[],
): Map<string, ZippedFile> {
  const folder = plainPath(index).slice(0, -INDEX_FILE.length) + AUDIO_FOLDER;
  const filesByPath = new Map(files.map(file => [plainPath(file), file]));
  const audio = new Map<string, ZippedFile>();

  for (const memo of backup.memos) {
    if (!memo.audioPath) continue;
    const file = filesByPath.get(`${folder}/${memo.audioPath.toLowerCase()}`);
    if (!file || file.size === 0)
      throw new BackupError('backupLacksAudio', { memo });
    audio.set(memo.id, file);
  }
  return audio;
}
