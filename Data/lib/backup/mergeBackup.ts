import type { Memo } from '../memos/memo';
import { knownLinks } from '../memos/memoLinks';
import { BackupError } from './backupFile';
import { incomingWins, mergeMemo } from './mergeMemo';

export type RestoreCounts = { added: number; updated: number; kept: number };

/** `memos` has the merged form of each memo in the backup. */
type MergedBackup = { memos: Memo[]; counts: RestoreCounts };

function effectOf(
  local: Memo | undefined,
  incoming: Memo,
): keyof RestoreCounts | null {
  const isOnPhone = local !== undefined && !local.deletedAt;
  if (incoming.deletedAt && !isOnPhone) return null;
  if (local && !incomingWins(local, incoming)) return 'kept';
  return isOnPhone ? 'updated' : 'added';
}

function checkNoTagIsShared(memos: Memo[]): void {
  const idByLink = new Map<string, string>();
  for (const memo of memos) {
    for (const link of knownLinks(memo)) {
      if ((idByLink.get(link) ?? memo.id) !== memo.id)
        throw new BackupError('backupConflicts', { memo });
      idByLink.set(link, memo.id);
    }
  }
}

export function mergeBackup(
  library: Memo[],
  incomingMemos: Memo[],
  now: Date,
): MergedBackup {
  checkNoTagIsShared([...library, ...incomingMemos]);

  const localById = new Map(library.map(memo => [memo.id, memo]));
  const result: MergedBackup = {
    memos: [],
    counts: { added: 0, updated: 0, kept: 0 },
  };
  for (const incoming of incomingMemos) {
    const local = localById.get(incoming.id);
    const effect = effectOf(local, incoming);
    if (effect) result.counts[effect] += 1;
    result.memos.push(local ? mergeMemo(local, incoming, now) : incoming);
  }
  return result;
}
