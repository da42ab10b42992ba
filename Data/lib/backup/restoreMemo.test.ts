import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import { asDeleted, withDetails, withNextTag } from '../memos/changes';
import type { Memo } from '../memos/memo';
import { playingLinks, tokenLink } from '../memos/memoLinks';
import { forBackup, tombstoneIfShared } from './backupFile';
import { restoreMemo } from './restoreMemo';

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
  return restoreMemo(local, incoming, NOW);
}

function movedOnMonday(memo: Memo) {
  return withNextTag(
    { ...memo, nextTag: { tagToken: NEW_TOKEN, tagUid: 'AB', reason: 'move' } },
    new Date(MONDAY),
  );
}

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

  test('comes back if the memo was edited and erased after the backup was made', () => {
    const erased = forBackup(
      asDeleted(withDetails(sampleMemo(), { title: 'Tea' }, NOW), NOW),
    );

    expect(merge(erased, sampleMemo())).toMatchObject({
      deletedAt: null,
      audioPath: 'take-1.m4a',
      title: 'Memo 1',
    });
  });

  test('of an older backup takes the place of an unplayable recording', () => {
    const restored = restoreMemo(replaced, sampleMemo(), NOW, {
      isUnplayable: true,
    });

    expect(restored.audioPath).toBe('take-1.m4a');
  });

  test('stays in use though the backup says that it was deleted later', () => {
    const tombstone = forBackup(asDeleted(replaced, NOW));

    expect(merge(sampleMemo(), tombstone)).toMatchObject({
      deletedAt: null,
      audioPath: 'take-1.m4a',
    });
  });

  test('of a memo that the family has deleted goes to Recently deleted', () => {
    const erased = forBackup(asDeleted(sampleMemo(), NOW));

    const restored = restoreMemo(erased, sampleMemo(), NOW, {
      isDeletedByFamily: true,
    });

    expect(restored).toMatchObject({
      deletedAt: erased.deletedAt,
      audioPath: 'take-1.m4a',
    });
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
});

describe('sharing', () => {
  test('is due for an update when a backup brings a newer recording', () => {
    expect(merge(sampleMemo(1, SHARE), replaced)).toMatchObject({
      ...SHARE,
      shareUpdate: 'audio',
    });
  });

  test('goes on with the newer of two shares, and revokes the other', () => {
    const second = {
      ...SHARE,
      shareId: 'second',
      shareCount: 2,
      shareKey: numberedId(3, 2),
    };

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
