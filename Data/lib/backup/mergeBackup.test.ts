import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import { asDeleted, withNextTag } from '../memos/changes';
import type { Memo } from '../memos/memo';
import { playingLinks, tokenLink } from '../memos/memoLinks';
import { forBackup, tombstoneIfShared } from './backupFile';
import { mergeBackup } from './mergeBackup';

const MONDAY = '2027-01-04T09:00:00.000Z';
const FRIDAY = '2027-01-08T09:00:00.000Z';
const NOW = new Date('2027-02-01T09:00:00.000Z');
const NEW_TOKEN = numberedId(2, 9);
const SHARE = {
  shareState: 'shared',
  shareId: 'first',
  shareKey: numberedId(3, 1),
} as const;

const replaced = sampleMemo(1, { audioPath: 'new.m4a', updatedAt: FRIDAY });

function merge(local: Memo, incoming: Memo) {
  return mergeBackup([local], [incoming], NOW).memos[0];
}

function movedOnMonday(memo: Memo) {
  return withNextTag(
    { ...memo, nextTag: { tagToken: NEW_TOKEN, tagUid: 'AB', reason: 'move' } },
    new Date(MONDAY),
  );
}

describe('the counts', () => {
  test('say how many memos were added, updated and kept', () => {
    const library = [sampleMemo(1), sampleMemo(2), sampleMemo(5)];
    const incoming = [replaced, sampleMemo(2), sampleMemo(3), sampleMemo(4)];

    const { counts } = mergeBackup(library, incoming, NOW);

    expect(counts).toEqual({ added: 2, updated: 1, kept: 1 });
  });

  test('leave out the record of a deleted memo', () => {
    const incoming = [forBackup(asDeleted(sampleMemo(), NOW))];

    const { counts } = mergeBackup([], incoming, NOW);

    expect(counts).toEqual({ added: 0, updated: 0, kept: 0 });
  });
});

describe('the content', () => {
  test('of a newer backup wins, and the phone’s goes behind Undo', () => {
    expect(merge(sampleMemo(), replaced)).toMatchObject({
      audioPath: 'new.m4a',
      previous: { audioPath: 'take-1.m4a' },
    });
  });

  test('of an older backup changes nothing', () => {
    expect(merge(replaced, sampleMemo())).toEqual(replaced);
  });

  test('on the phone stays on a tie', () => {
    const twin = sampleMemo(1, { title: 'Other' });

    expect(merge(sampleMemo(), twin).title).toBe('Memo 1');
  });

  test('comes back if the memo was erased after the backup was made', () => {
    const erased = forBackup(asDeleted(sampleMemo(), NOW));

    expect(merge(erased, sampleMemo())).toEqual(sampleMemo());
  });

  test('of an older backup wins over a record kept only for revoking', () => {
    const remains = tombstoneIfShared({ ...replaced, ...SHARE }, NOW);

    expect(merge(remains, sampleMemo())).toMatchObject({
      deletedAt: null,
      audioPath: 'take-1.m4a',
    });
  });
});

describe('the tag', () => {
  test('stays locked though the newer copy never saw the lock', () => {
    expect(merge(sampleMemo(1, { locked: true }), replaced).locked).toBe(true);
  });

  test('is the new one though the newer copy never saw the move', () => {
    const merged = merge(movedOnMonday(sampleMemo()), replaced);

    expect(playingLinks(merged)).toEqual([tokenLink(NEW_TOKEN)]);
  });

  test('that was left stays silent though another phone gave it a share link', () => {
    const onOldTag = { ...replaced, ...SHARE, tagShareId: SHARE.shareId };

    const merged = merge(movedOnMonday(sampleMemo()), onOldTag);

    expect(playingLinks(merged)).toEqual([tokenLink(NEW_TOKEN)]);
  });

  test('is the newer copy’s if each copy has retired the other’s', () => {
    const newer = { ...replaced, retiredLinks: [tokenLink(NEW_TOKEN)] };

    const merged = merge(movedOnMonday(sampleMemo()), newer);

    expect(merged.tagToken).toBe(newer.tagToken);
  });

  test('of another memo cannot be claimed by a backup', () => {
    const rival = sampleMemo(2, { tagToken: sampleMemo(1).tagToken });

    expect(() => merge(sampleMemo(1), rival)).toThrow('backupConflicts');
  });
});

describe('sharing', () => {
  test('is due for an update when a backup brings a newer recording', () => {
    expect(merge(sampleMemo(1, SHARE), replaced)).toMatchObject({
      ...SHARE,
      shareUpdate: 'audio',
    });
  });

  test('goes on with the newer of two shares, and revokes the other', () => {
    const second = { ...SHARE, shareId: 'second', shareKey: numberedId(3, 2) };

    const merged = merge(sampleMemo(1, SHARE), { ...replaced, ...second });

    expect(merged).toMatchObject({ ...second, keysToRevoke: [SHARE.shareKey] });
  });
});

test('on a tie, the phone’s unconfirmed move outranks one in the backup', () => {
  const nextTag = { tagToken: NEW_TOKEN, tagUid: 'AB', reason: 'move' };
  const abandoned = { ...nextTag, tagToken: numberedId(2, 8) };
  const local = asDeleted(sampleMemo(1, { nextTag }), NOW);

  const merged = merge(local, sampleMemo(1, { nextTag: abandoned }));

  expect(merged.nextTag).toEqual(nextTag);
});
