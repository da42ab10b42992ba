import { addDays } from 'date-fns/addDays';

import { numberedId, sampleMemo } from '../../dev/sampleMemo';
import { uriRecord } from '../../dev/sampleRecords';
import {
  asDeleted,
  asErased,
  withDeletedDaysCounted,
  withDetails,
  withNextTag,
  withScannedTag,
  withVersion,
} from './changes';
import { versionOf } from './memo';
import { playingLinks } from './memoLinks';

const NOW = new Date('2027-01-07T10:00:00.000Z');
const TAKE = { audioPath: 'new.m4a', durationMs: 3000, text: null };
const TYPED = { audioPath: null, durationMs: 0, text: 'One a day' };
const SHARED = {
  shareState: 'shared',
  shareId: 'abc',
  shareKey: numberedId(3, 1),
};
const NEW_TAG = { tagToken: numberedId(9, 1), tagUid: '04FF' };

describe('editing details', () => {
  test('updatedAt becomes the time of the edit', () => {
    expect(withDetails(sampleMemo(), { title: 'Tea' }, NOW).updatedAt).toBe(
      NOW.toISOString(),
    );
  });

  test('updatedAt moves forward although the clock was set back', () => {
    const memo = sampleMemo(1, { updatedAt: '2030-01-01T00:00:00.000Z' });

    expect(withDetails(memo, { title: 'Tea' }, NOW).updatedAt).toBe(
      '2030-01-01T00:00:00.001Z',
    );
  });

  test('a shared memo owes the server its new title', () => {
    expect(
      withDetails(sampleMemo(1, SHARED), { title: 'Tea' }, NOW).shareUpdate,
    ).toBe('title');
  });

  test('a new tag label is nothing for the server', () => {
    expect(
      withDetails(sampleMemo(1, SHARED), { label: 'Shelf' }, NOW).shareUpdate,
    ).toBe('none');
  });

  test('a new title does not cancel the upload of new audio', () => {
    const memo = sampleMemo(1, { ...SHARED, shareUpdate: 'audio' });

    expect(withDetails(memo, { title: 'Tea' }, NOW).shareUpdate).toBe('audio');
  });
});

describe('replacing content', () => {
  test('the displaced content is kept for Undo', () => {
    expect(withVersion(sampleMemo(), TAKE, NOW)).toMatchObject({
      ...TAKE,
      previous: versionOf(sampleMemo()),
    });
  });

  test('a shared memo owes the server its new audio', () => {
    expect(withVersion(sampleMemo(1, SHARED), TAKE, NOW).shareUpdate).toBe(
      'audio',
    );
  });

  test('typed text ends the share', () => {
    expect(withVersion(sampleMemo(1, SHARED), TYPED, NOW)).toMatchObject({
      shareState: 'none',
      keysToRevoke: [SHARED.shareKey],
    });
  });
});

describe('changing the tag', () => {
  const moving = sampleMemo(1, {
    ...SHARED,
    locked: true,
    formerShareIds: ['old'],
    nextTag: { ...NEW_TAG, reason: 'move' },
  });

  test('after a move only the new token plays', () => {
    expect(playingLinks(withNextTag(moving, NOW))).toEqual([
      `m/${NEW_TAG.tagToken}`,
    ]);
  });

  test('a move retires every earlier link', () => {
    expect(withNextTag(moving, NOW).retiredLinks).toEqual([
      `m/${moving.tagToken}`,
      's/abc',
      's/old',
    ]);
  });

  test('a move revokes the share', () => {
    expect(withNextTag(moving, NOW).keysToRevoke).toEqual([SHARED.shareKey]);
  });

  test('the lock stays behind with the old tag', () => {
    expect(withNextTag(moving, NOW).locked).toBe(false);
  });

  test('a fresh token on the same tag keeps the share', () => {
    const memo = sampleMemo(1, {
      ...SHARED,
      nextTag: { ...NEW_TAG, reason: 'renew' },
    });

    expect(playingLinks(withNextTag(memo, NOW))).toEqual([
      `m/${NEW_TAG.tagToken}`,
      's/abc',
    ]);
  });
});

describe('deleting', () => {
  test('deleting revokes the share', () => {
    expect(asDeleted(sampleMemo(1, SHARED), NOW).keysToRevoke).toEqual([
      SHARED.shareKey,
    ]);
  });

  test('erasing leaves none of the user’s words or recordings', () => {
    const memo = sampleMemo(1, {
      title: 'Insulin',
      label: 'Fridge',
      useBy: '2028-05-01',
      previous: TYPED,
    });

    expect(JSON.stringify(asErased(memo))).not.toMatch(
      /Insulin|Fridge|2028|One a day|m4a/,
    );
  });
});

describe('catching up with the tag', () => {
  const ORIGIN = 'https://tapeko.test';

  function tagWith(link, access = 'writable') {
    return { access, records: [uriRecord(`${ORIGIN}/${link}`)] };
  }

  test('a read-only tag marks its memo as locked', () => {
    expect(
      withScannedTag(sampleMemo(), tagWith('m/abc', 'readOnly'), ORIGIN).locked,
    ).toBe(true);
  });

  test('a share link found on the tag is noted', () => {
    expect(
      withScannedTag(sampleMemo(1, SHARED), tagWith('s/abc'), ORIGIN)
        .tagShareId,
    ).toBe('abc');
  });

  test('a tag that is as expected leaves nothing to store', () => {
    const memo = sampleMemo();

    expect(withScannedTag(memo, tagWith(`m/${memo.tagToken}`), ORIGIN)).toBe(
      memo,
    );
  });
});

describe('a deleted memo', () => {
  function afterLaunchesOnDays(days) {
    return days.reduce(
      (memo, day) => withDeletedDaysCounted(memo, addDays(NOW, day)),
      asDeleted(sampleMemo(), NOW),
    );
  }

  test('is whole on day 30', () => {
    expect(afterLaunchesOnDays([7, 14, 21, 28, 30]).audioPath).toBe(
      'take-1.m4a',
    );
  });

  test('is erased on day 31', () => {
    expect(afterLaunchesOnDays([7, 14, 21, 28, 31]).audioPath).toBeNull();
  });

  test.each([
    ['was a year behind at the deletion', [365, 366]],
    ['is months ahead for a while', [7, 14, 21, 28, 120, 121, 29]],
  ])('is not erased by a clock that %s', (_case, days) => {
    expect(afterLaunchesOnDays(days).audioPath).toBe('take-1.m4a');
  });
});
