import fc from 'fast-check';

import { threeCopiesOfAMemo } from '../../dev/memoHistories';
import { sampleMemo } from '../../dev/sampleMemo';
import { forFamily } from '../family/familyCopy';
import { asDeleted, withDetails, withVersion } from './changes';
import { versionOf } from './memo';
import { mergeMemo } from './mergeMemo';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const MONDAY = new Date('2027-01-04T09:00:00.000Z');
const FRIDAY = new Date('2027-01-08T09:00:00.000Z');
const memo = sampleMemo(1, { title: 'Soup', useBy: '2027-01-20' });
const STEW = {
  ...versionOf(memo),
  audioPath: 'stew.m4a',
  title: 'Stew',
  useBy: null,
};

function merge(one, other) {
  return forFamily(mergeMemo(one, other));
}

function forAnyThreeCopies(check) {
  fc.assert(
    fc.property(threeCopiesOfAMemo, copies => check(...copies.map(forFamily))),
  );
}

test('two copies merge to the same memo in either order', () => {
  forAnyThreeCopies((a, b) => {
    expect(merge(a, b)).toEqual(merge(b, a));
  });
});

test('three copies merge to the same memo whichever two meet first', () => {
  forAnyThreeCopies((a, b, c) => {
    expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
  });
});

test('merging a copy again changes nothing', () => {
  forAnyThreeCopies((a, b) => {
    expect(merge(merge(a, b), b)).toEqual(merge(a, b));
  });
});

test('a later edit of details does not let the older recording win', () => {
  const relabelled = withDetails(memo, { label: 'Freezer' }, FRIDAY);

  expect(merge(relabelled, withVersion(memo, STEW, MONDAY))).toMatchObject({
    audioPath: 'stew.m4a',
    label: 'Freezer',
  });
});

test('a title given to the older recording does not stick to the newer one', () => {
  const renamed = withDetails(memo, { title: 'Lentil soup' }, FRIDAY);

  expect(merge(renamed, withVersion(memo, STEW, MONDAY))).toMatchObject({
    title: 'Stew',
    useBy: null,
  });
});

test('edits of different details are both kept', () => {
  const dated = withDetails(memo, { useBy: '2027-01-10' }, MONDAY);
  const renamed = withDetails(memo, { title: 'Lentil soup' }, FRIDAY);

  expect(merge(dated, renamed)).toMatchObject({
    title: 'Lentil soup',
    useBy: '2027-01-10',
  });
});

test('a recording made after a deletion elsewhere brings the memo back', () => {
  const merged = merge(
    asDeleted(memo, MONDAY),
    withVersion(memo, STEW, FRIDAY),
  );

  expect(merged).toMatchObject({ deletedAt: null, audioPath: 'stew.m4a' });
});
