import fc from 'fast-check';

import { threeCopiesOfAMemo } from '../../dev/memoHistories';
import { forFamily } from '../family/familyCopy';
import { hasContent, type Memo, memoSchema } from '../memos/memo';
import { forBackup } from './backupFile';
import { restoreMemo } from './restoreMemo';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const NOW = new Date('2027-06-01T00:00:00.000Z');

/** The memo on a phone that had `local` and restored a backup of `saved`. */
function restore(local: Memo, saved: Memo) {
  return restoreMemo(local, forBackup(saved), NOW);
}

function keysOf(memo: Memo) {
  return [memo.shareKey, ...memo.keysToRevoke].filter(key => key !== null);
}

function forAnyTwoCopies(check: (one: Memo, other: Memo) => void) {
  fc.assert(fc.property(threeCopiesOfAMemo, copies => check(...copies)));
}

test('restoring a backup twice gives the same memo as once', () => {
  forAnyTwoCopies((local, saved) => {
    const once = restore(local, saved);

    expect(forFamily(restore(once, saved))).toEqual(forFamily(once));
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

    expect(restore(local, saved).retiredLinks).toEqual(
      expect.arrayContaining(retired),
    );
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
