import { z } from 'zod';

import { orderKeySchema } from '../api/orders';
import { erased } from '../memos/changes';
import { contentOf, hasContent, type Memo, memoSchema } from '../memos/memo';
import { tokenLink } from '../memos/memoLinks';

export const SCHEMA_VERSION = 1;
export const INDEX_FILE = 'memos.json';
export const AUDIO_FOLDER = 'audio';

/** About 80,000 voice memos. The index is the only part read into memory. */
export const MAX_INDEX_BYTES = 64 * 1024 * 1024;

/** The content of `memos.json`. */
export const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  memos: z.array(
    memoSchema.refine(memo => memo.deletedAt !== null || hasContent(memo)),
  ),
  orderKeys: z.array(orderKeySchema).max(1000).default([]),
});
export type Backup = z.infer<typeof backupSchema>;

export type BackupFault =
  | 'backupDamaged'
  | 'notABackup'
  | 'severalBackups'
  | 'backupTooNew'
  | 'backupLacksAudio'
  | 'backupEscapes'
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

/** Lists what goes to another person, so that no key or share id can slip in. */
export function forNearby(memo: Memo): Memo {
  const {
    id,
    tagToken,
    tagUid,
    title,
    label,
    useBy,
    createdAt,
    updatedAt,
    locked,
  } = memo;
  return memoSchema.parse({
    id,
    tagToken,
    tagUid,
    title,
    label,
    useBy,
    createdAt,
    updatedAt,
    locked,
    ...contentOf(memo),
    retiredLinks: memo.retiredLinks.filter(link =>
      link.startsWith(tokenLink('')),
    ),
    received: true,
  });
}
