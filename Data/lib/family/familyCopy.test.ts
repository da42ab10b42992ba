import fc from 'fast-check';

import { threeCopiesOfAMemo } from '../../dev/memoHistories';
import { sampleMemo } from '../../dev/sampleMemo';
import { asErased } from '../memos/changes';
import { copyToSend, forFamily, withFamilyCopy } from './familyCopy';

const NOW = new Date('2027-01-07T12:00:00Z');
const RUNS = { seed: 1, numRuns: 200 };

/** Lets each phone pull and push in turn, three times over. */
function sync(copies) {
  const phones = [...copies];
  let familyCopy = forFamily(phones[0]);
  for (let round = 0; round < 3; round++) {
    for (const [index, local] of phones.entries()) {
      const merged = withFamilyCopy(local, familyCopy, NOW);
      phones[index] = { ...merged, isOutdated: false };
      familyCopy = copyToSend(phones[index], familyCopy) ?? familyCopy;
    }
  }
  return { phones, familyCopy };
}

/** Erasing is each phone's own affair, so phones need not agree on what a deleted memo said. */
function sharedPartOf(memo) {
  return memo.deletedAt
    ? { ...forFamily(asErased(memo)), recordedAt: null, editedAt: null }
    : forFamily(memo);
}

test('phones stop pushing, whatever each did to the memo', () => {
  fc.assert(
    fc.property(threeCopiesOfAMemo, copies => {
      const { phones, familyCopy } = sync(copies);

      expect(phones.map(memo => copyToSend(memo, familyCopy))).toEqual([
        null,
        null,
        null,
      ]);
    }),
    RUNS,
  );
});

test('phones end up with the same memo, whatever each did to it', () => {
  fc.assert(
    fc.property(threeCopiesOfAMemo, copies => {
      const [first, ...others] = sync(copies).phones.map(sharedPartOf);

      expect(others).toEqual([first, first]);
    }),
    RUNS,
  );
});

test.each([
  { createdAt: '2020-01-01T00:00:00.000Z' },
  { durationMs: 1 },
  { tagUid: null },
])('phones agree on a memo that differs only in %j', difference => {
  const memo = sampleMemo();

  const [one, other] = sync([memo, { ...memo, ...difference }]).phones;

  expect(one).toEqual(other);
});
