import { versionToUndoTo } from './changes';
import {
  hasContent,
  isSameContent,
  isSameVersion,
  type Memo,
  type MemoDetails,
  versionOf,
} from './memo';
import { playingLinks } from './memoLinks';

type Rank = (string | number | boolean)[];

/**
 * The copy with the highest rank, compared item by item. A rank ends in the
 * values being chosen, so that every phone breaks a tie in the same way.
 */
function highest(copies: Memo[], rankOf: (copy: Memo) => Rank): Memo {
  return copies.reduce((best, copy) => {
    const bestRank = rankOf(best);
    for (const [index, item] of rankOf(copy).entries()) {
      const bestItem = bestRank[index] ?? item;
      if (item !== bestItem) return item > bestItem ? copy : best;
    }
    return best;
  });
}

function union(values: (string | null)[]): string[] {
  return [...new Set(values.filter(value => value !== null))].sort();
}

function lastToEdit(copies: Memo[], field: keyof MemoDetails): Memo {
  return highest(copies, copy => [
    Date.parse(copy.editedAt[field]),
    copy[field] ?? '',
  ]);
}

/** The newer copy says whether the memo is deleted. On a tie it is not. */
function mergeDeletion(copies: Memo[]): Partial<Memo> {
  const { updatedAt, deletedAt } = highest(copies, copy => [
    Date.parse(copy.updatedAt),
    copy.deletedAt === null,
    copy.deletedAt ?? '',
  ]);
  return { updatedAt, deletedAt };
}

/** The later version wins whole. A title or date edited on an older one is dropped with it. */
function mergeVersionAndDetails(copies: Memo[]): Partial<Memo> {
  const winner = highest(copies, copy => [
    Date.parse(copy.versionAt),
    hasContent(copy),
    JSON.stringify([copy.audioPath, copy.text, copy.textLang, copy.recordedAt]),
    copy.durationMs,
  ]);
  const ofThisVersion = copies.filter(
    copy => copy.versionAt === winner.versionAt && isSameContent(copy, winner),
  );
  const titled = lastToEdit(ofThisVersion, 'title');
  const dated = lastToEdit(ofThisVersion, 'useBy');
  const labelled = lastToEdit(copies, 'label');
  const named = highest(copies, ({ autoName }) => [
    autoName?.number ?? 0,
    autoName?.label ?? '',
  ]);

  return {
    ...versionOf(winner),
    versionAt: winner.versionAt,
    title: titled.title,
    useBy: dated.useBy,
    label: labelled.label,
    autoName: named.autoName,
    editedAt: {
      title: titled.editedAt.title,
      label: labelled.editedAt.label,
      useBy: dated.editedAt.useBy,
    },
  };
}

/** The memo is on `moved`'s tag. The links of any other copy's tag are retired. */
function mergeTag(copies: Memo[], moved: Memo): Partial<Memo> {
  const onThisTag = copies.filter(copy => copy.tagToken === moved.tagToken);
  const currentLinks = onThisTag.flatMap(playingLinks);
  const linksLeftBehind = copies
    .flatMap(playingLinks)
    .filter(link => !currentLinks.includes(link));

  return {
    tagToken: moved.tagToken,
    tagUid: moved.tagUid,
    moveCount: moved.moveCount,
    locked: onThisTag.some(copy => copy.locked),
    nextTag: onThisTag.find(copy => copy.nextTag)?.nextTag ?? null,
    retiredLinks: union([
      ...copies.flatMap(copy => copy.retiredLinks),
      ...linksLeftBehind,
    ]),
  };
}

/** The latest share on `moved`'s tag goes on, unless a copy has ended it. All others are revoked. */
function mergeShare(copies: Memo[], moved: Memo): Partial<Memo> {
  const onThisTag = copies.filter(copy => copy.tagToken === moved.tagToken);
  const latest = highest(onThisTag, copy => [
    copy.shareCount,
    copy.shareId === null,
    copy.shareId ?? '',
    copy.shareUrl ?? '',
  ]);
  const stillUploading = onThisTag.filter(
    copy => copy.shareId === null && copy.shareCount === latest.shareCount,
  );
  const revokedKeys = copies.flatMap(copy => copy.keysToRevoke);
  const kept = [latest, ...stillUploading].find(
    ({ shareKey }) => shareKey && !revokedKeys.includes(shareKey),
  );

  const shareId = kept?.shareId ?? null;
  const shareKey = kept?.shareKey ?? null;
  const allIds = onThisTag.flatMap(copy => [
    copy.shareId,
    ...copy.formerShareIds,
  ]);
  const allKeys = [...revokedKeys, ...copies.map(copy => copy.shareKey)];
  return {
    shareId,
    shareKey,
    shareUrl: kept?.shareUrl ?? null,
    shareState:
      kept?.shareState ?? (latest.shareState === 'ended' ? 'ended' : 'none'),
    shareCount: latest.shareCount,
    tagShareId: copies.some(copy => copy.tagShareId === shareId)
      ? shareId
      : null,
    formerShareIds: union(allIds).filter(id => id !== shareId),
    keysToRevoke: union(allKeys).filter(key => key !== shareKey),
  };
}

/**
 * Merges another copy of a memo into this phone's, for Restore and for Family.
 * The fields that a family shares come out the same in any order of merging.
 */
export function mergeMemo(local: Memo, incoming: Memo): Memo {
  const copies = [local, incoming];
  const moved = highest(copies, copy => [
    copy.moveCount,
    copy.tagToken,
    copy.tagUid ?? '',
  ]);
  // Two phones can each save the same draft, if one was set up from the other's backup.
  const { createdAt } = highest(copies, copy => [copy.createdAt]);
  const merged: Memo = {
    ...local,
    createdAt,
    ...mergeDeletion(copies),
    ...mergeVersionAndDetails(copies),
    ...mergeTag(copies, moved),
    ...mergeShare(copies, moved),
  };

  const isShareStale = copies.some(
    copy =>
      copy.shareKey !== null &&
      copy.shareKey === merged.shareKey &&
      (copy.shareUpdate !== 'none' || !isSameVersion(copy, merged)),
  );
  const keepsContent = isSameContent(local, merged);
  return {
    ...merged,
    shareUpdate: isShareStale ? 'audio' : 'none',
    previous: keepsContent ? local.previous : versionToUndoTo(local),
    isOutdated: keepsContent && local.isOutdated,
    timeDeleted:
      merged.deletedAt === local.deletedAt ? local.timeDeleted : null,
  };
}
