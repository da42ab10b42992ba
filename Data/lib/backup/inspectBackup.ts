import { z } from 'zod';

import { parseJson } from '../parseJson';
import {
  AUDIO_FOLDER,
  type Backup,
  BackupError,
  backupSchema,
  forBackup,
  INDEX_FILE,
  MAX_INDEX_BYTES,
  SCHEMA_VERSION,
} from './backupFile';

export type ZippedFile = { path: string; size: number };

const ESCAPING_PATH = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;
const BYTE_ORDER_MARK = /^\uFEFF/;

const versionSchema = z.looseObject({ schemaVersion: z.int() });

/** Zip programs differ in their slashes, and file systems in letter case. */
function plainPath({ path }: ZippedFile): string {
  return `/${path.replaceAll('\\', '/').toLowerCase()}`;
}

/** Finds `memos.json`, also in the wrapper folder that Finder or Explorer adds. */
export function findIndex(files: ZippedFile[]): ZippedFile {
  if (files.some(file => ESCAPING_PATH.test(file.path)))
    throw new BackupError('backupEscapes');

  const [index, ...others] = files.filter(file => {
    const path = plainPath(file);
    return path.endsWith(`/${INDEX_FILE}`) && !path.includes('/__macosx/');
  });
  if (!index) throw new BackupError('notABackup');
  if (others.length > 0) throw new BackupError('severalBackups');
  if (index.size > MAX_INDEX_BYTES) throw new BackupError('backupTooLarge');
  return index;
}

function hasRepeats(values: string[]): boolean {
  return new Set(values).size < values.length;
}

export function parseIndex(text: string): Backup {
  const versioned = parseJson(versionSchema, text.replace(BYTE_ORDER_MARK, ''));
  if (versioned && versioned.schemaVersion > SCHEMA_VERSION)
    throw new BackupError('backupTooNew');

  const backup = backupSchema.safeParse(versioned).data;
  if (!backup) throw new BackupError('backupDamaged');

  const ids = backup.memos.map(memo => memo.id);
  const audioNames = backup.memos.flatMap(
    memo => memo.audioPath?.toLowerCase() ?? [],
  );
  if (hasRepeats(ids) || hasRepeats(audioNames))
    throw new BackupError('backupDamaged');
  return { ...backup, memos: backup.memos.map(forBackup) };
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
      throw new BackupError('backupLacksAudio', memo);
    audio.set(memo.id, file);
  }
  return audio;
}
