import { sampleMemo } from '../../dev/sampleMemo';
import {
  groupByLabel,
  indexMemos,
  labelsOf,
  memosWithLabel,
  searchMemos,
} from './search';

const SOUP = sampleMemo(1, { title: 'Lentil soup', label: 'Freezer' });
const PEAS = sampleMemo(2, { title: 'Peas', label: 'freezer' });
const BAGS = sampleMemo(3, {
  title: 'Freezer bags',
  label: 'Drawer',
  text: 'Two litres',
});
const MEMOS = [SOUP, PEAS, BAGS];

function find(query, memos = MEMOS) {
  const index = indexMemos(memos, memo => memo.title);
  return searchMemos(index, query);
}

test.each([
  ['Crème brûlée', 'CREME BRULEE'],
  ['Masło', 'maslo'],
  ['Grieß', 'griess'],
  ['Kühlschrank', 'kuehlschrank'],
  ['Kühlschrank', 'kuhlschrank'],
  ['Kuehlschrank', 'kühlschrank'],
  ['A\u0308pfel', 'aepfel'],
  ['Καφές', 'ΚΑΦΕΣ'],
  ['パスタ', 'ﾊﾟｽﾀ'],
  ['パスタ', 'ぱすた'],
  ['カレー', 'かれー'],
  ['にんじん', 'ニンジン'],
  ['Ｂ１２', 'b12'],
  ['Huile d’olive', "d'olive"],
])('"%s" is found by typing "%s"', (title, query) => {
  const memo = sampleMemo(4, { title });

  expect(find(query, [...MEMOS, memo])).toEqual([memo]);
});

test('voiced kana stay distinct from unvoiced ones', () => {
  const persimmons = sampleMemo(4, { title: 'カキ' });

  expect(find('かぎ', [persimmons])).toEqual([]);
});

test('typed text is searched', () => {
  expect(find('litres')).toEqual([BAGS]);
});

test('every word must match, in any field and order', () => {
  expect(find(' freezer  lent')).toEqual([SOUP]);
});

test('punctuation in a query is only text', () => {
  expect(find('.*')).toEqual([]);
});

test('a tag label selects its memos, however it was spelled', () => {
  expect(memosWithLabel(MEMOS, 'Freezer')).toEqual([SOUP, PEAS]);
});

test('a tag label does not select a longer one that starts with it', () => {
  const memo = sampleMemo(4, { label: 'Box 10' });

  expect(memosWithLabel([memo], 'Box 1')).toEqual([]);
});

test('memos are grouped by tag label, however it was spelled', () => {
  expect(groupByLabel(MEMOS)).toEqual([
    { label: 'Freezer', memos: [SOUP, PEAS] },
    { label: 'Drawer', memos: [BAGS] },
  ]);
});

test('each tag label is listed once, as it first appears', () => {
  expect(labelsOf([sampleMemo(4), ...MEMOS])).toEqual(['Freezer', 'Drawer']);
});
