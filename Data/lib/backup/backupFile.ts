import { deleted, erased } from '../memos/changes';
import { contentOf, type Memo, memoSchema } from '../memos/memo';
import { tokenLink } from '../memos/memoLinks';

export const SCHEMA_VERSION = 1;
export const INDEX_FILE = 'memos.json';
export const AUDIO_FOLDER = 'audio';

/** About 40,000 voice memos. The index is the only part read into memory. */
export const MAX_INDEX_BYTES = 32 * 1024 * 1024;

/** The content of `memos.json`. */
export type Backup = {
  schemaVersion: typeof SCHEMA_VERSION;
  memos: Memo[];
  orderKeys: string[];
};

type BackupFault =
  | 'backupDamaged'
  | 'notABackup'
  | 'severalBackups'
  | 'backupTooNew'
  | 'backupLacksAudio'
  | 'backupEscapes'
  | 'backupOverLimit'
  | 'backupTooLarge'
  | 'backupConflicts';

/** Why a zip cannot be restored. */
export class BackupError extends Error {
  readonly fault: BackupFault;
  readonly memo: Memo | null;

  constructor(fault: BackupFault, memo: Memo | null = null) {
    super(fault);
    this.name = 'BackupError';
    this.fault = fault;
    this.memo = memo;
  }
}

/** Of a deleted memo, a backup keeps only what knows its tag and revokes its shares. */
export function forBackup(memo: Memo): Memo {
  return memo.deletedAt ? erased(memo) : { ...memo, previous: null };
}

/**
 * What a backup keeps of a memo whose recording is gone: null, unless it has
 * shares. A new phone has no memo to stop sharing, so it gets a deleted one and
 * revokes them. It is dated so that any whole copy of the memo wins over it.
 */
export function forRevoking(memo: Memo, now: Date): Memo | null {
  const remains = { ...erased(deleted(memo, now)), updatedAt: memo.createdAt };
  return remains.keysToRevoke.length > 0 ? remains : null;
}

/** Lists what goes to another person, so that no key or share id can slip in. */
export function forNearby(memo: Memo): Memo {
  return memoSchema.parse({
    id: memo.id,
    tagToken: memo.tagToken,
    tagUid: memo.tagUid,
    title: memo.title,
    label: memo.label,
    useBy: memo.useBy,
    createdAt: memo.createdAt,
    updatedAt: memo.updatedAt,
    locked: memo.locked,
    ...contentOf(memo),
    // Tokens only: a retired share link holds a share id.
    retiredLinks: memo.retiredLinks.filter(link =>
      link.startsWith(tokenLink('')),
    ),
    received: true,
  });
}
