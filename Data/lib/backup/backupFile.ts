import { asDeleted, asErased } from '../memos/changes';
import type { Memo } from '../memos/memo';

export const SCHEMA_VERSION = 1;
export const INDEX_FILE = 'memos.json';
export const AUDIO_FOLDER = 'audio';

/** About 35,000 voice memos. The index is the only part read into memory. */
export const MAX_INDEX_BYTES = 32 * 1024 * 1024;

/** The content of `memos.json`. */
export type Backup = {
  schemaVersion: typeof SCHEMA_VERSION;
  memos: Memo[];
  orderKeys: string[];
  /** When a family phone last checked for changes. Null if it is in no family. */
  familyCheckedAt: string | null;
};

type BackupErrorCode =
  | 'backupDamaged'
  | 'notABackup'
  | 'backupInsideZip'
  | 'severalBackups'
  | 'backupTooNew'
  | 'backupLacksAudio'
  | 'backupEscapes'
  | 'backupOverLimit'
  | 'backupTooLarge';

/** Why a zip cannot be restored. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The memo at fault, if there is one. */
  readonly memo?: Memo;

  constructor(
    code: BackupErrorCode,
    { cause, memo }: { cause?: unknown; memo?: Memo } = {},
  ) {
    super(code, { cause });
    this.name = 'BackupError';
    this.code = code;
    this.memo = memo;
  }
}

/** A backup holds nothing for Undo, and only the tombstone of a deleted memo. */
export function forBackup(memo: Memo): Memo {
  return memo.deletedAt ? asErased(memo) : { ...memo, previous: null };
}

/**
 * A shared memo whose recording is gone is backed up as a tombstone, so that a new
 * phone can still revoke the share. It is dated so that any whole copy wins over it.
 */
export function tombstoneIfShared(memo: Memo, now: Date): Memo | null {
  const tombstone = {
    ...asErased(asDeleted(memo, now)),
    updatedAt: memo.createdAt,
  };
  return tombstone.keysToRevoke.length > 0 ? tombstone : null;
}
