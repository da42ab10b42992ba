import fc from 'fast-check';

import { twoCopiesOfAMemo } from '../../dev/memoHistories';
import { hasContent, type Memo, memoSchema } from '../memos/memo';
import { playingLinks } from '../memos/memoLinks';
import { forBackup } from './backupFile';
import { mergeBackup } from './mergeBackup';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const NOW = new Date('2027-06-01T00:00:00.000Z');

/** The memo on a phone that had `local` and restored a backup of `saved`. */
function restore(local: Memo, saved: Memo) {
  return mergeBackup([local], [forBackup(saved)], NOW).memos[0];
}

/** Leaves out what waits behind Undo or in Recently deleted. */
function inUse(memo: Memo) {
  return { ...forBackup(memo), deletedAt: memo.deletedAt !== null };
}

function keysOf(memo: Memo) {
  return [memo.shareKey, ...memo.keysToRevoke].filter(key => key !== null);
}

function forAnyTwoCopies(check: (one: Memo, other: Memo) => void) {
  fc.assert(fc.property(twoCopiesOfAMemo, copies => check(...copies)));
}

test('restoring a backup twice gives the same memo as once', () => {
  forAnyTwoCopies((local, saved) => {
    const once = restore(local, saved);

    expect(restore(once, saved)).toEqual(once);
  });
});

test('two backups give the same memo in either order, ties aside', () => {
  forAnyTwoCopies((one, other) => {
    fc.pre(one.updatedAt !== other.updatedAt);

    expect(inUse(restore(forBackup(one), other))).toEqual(
      inUse(restore(forBackup(other), one)),
    );
  });
});

test('a merge never drops a share key', () => {
  forAnyTwoCopies((local, saved) => {
    expect(new Set(keysOf(restore(local, saved)))).toEqual(
      new Set([local, saved].flatMap(keysOf)),
    );
  });
});

test('a merge never resumes a share that either copy has ended', () => {
  forAnyTwoCopies((local, saved) => {
    const ended = [...local.formerShareIds, ...saved.formerShareIds];

    expect(ended).not.toContain(restore(local, saved).shareId);
  });
});

test('a merge never brings back a retired tag', () => {
  forAnyTwoCopies((local, saved) => {
    const retired = [...local.retiredLinks, ...saved.retiredLinks];

    const playing = playingLinks(restore(local, saved));

    expect(playing.filter(link => retired.includes(link))).toEqual([]);
  });
});

test('a merge keeps the phone’s recording, in use or behind Undo', () => {
  forAnyTwoCopies((local, saved) => {
    fc.pre(local.audioPath !== null);

    const { audioPath, previous } = restore(local, saved);

    expect([audioPath, previous?.audioPath]).toContain(local.audioPath);
  });
});

test('a merged memo that is not deleted can be stored and played', () => {
  forAnyTwoCopies((local, saved) => {
    const merged = restore(local, saved);
    fc.pre(merged.deletedAt === null);

    expect(hasContent(memoSchema.parse(merged))).toBe(true);
  });
});
