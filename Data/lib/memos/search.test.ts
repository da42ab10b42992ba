import { sampleMemo } from '../../dev/sampleMemo';
import { indexMemos, labelsOf, searchMemos } from './search';

const SOUP = sampleMemo(1, { title: 'Lentil soup', label: 'Freezer' });
const PEAS = sampleMemo(2, { title: 'Peas', label: 'freezer' });
const BAGS = sampleMemo(3, {
  title: 'Freezer bags',
  label: 'Drawer',
  text: 'Two litres',
});
const MEMOS = [SOUP, PEAS, BAGS];

function find(query, label = null, memos = MEMOS) {
  return searchMemos(indexMemos(memos), query, label);
}

test.each([
  ['Crème brûlée', 'CREME BRULEE'],
  ['Masło', 'maslo'],
  ['Grieß', 'griess'],
  ['Καφές', 'ΚΑΦΕΣ'],
  ['パスタ', 'ﾊﾟｽﾀ'],
  ['Ｂ１２', 'b12'],
  ['Huile d’olive', "d'olive"],
])('"%s" is found by typing "%s"', (title, query) => {
  const memo = sampleMemo(4, { title });

  expect(find(query, null, [...MEMOS, memo])).toEqual([memo]);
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
  expect(find('', 'Freezer')).toEqual([SOUP, PEAS]);
});

test('each tag label is listed once, as it first appears', () => {
  expect(labelsOf([sampleMemo(4), ...MEMOS])).toEqual(['Freezer', 'Drawer']);
});

test('no more tag labels are listed than asked for', () => {
  expect(labelsOf(MEMOS, 1)).toEqual(['Freezer']);
});
