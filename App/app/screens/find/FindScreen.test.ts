import { screen } from '@testing-library/react-native';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import { button, press, type, wait } from '@dev/testing/driveApp';
import { memoRows, openAppWith, PILLS, SOUP } from '@dev/testing/memos';

const FIELD = 'Search memos';
const PEAS = sampleMemo(3, { title: 'Purée of peas', label: 'Freezer' });

async function openFind(memos = [PILLS, SOUP, PEAS]) {
  const phone = await openAppWith(memos);
  await press('Find');
  return phone;
}

function labelRows() {
  return screen
    .queryAllByRole('button', { name: /, \d+ memos?$/ })
    .map(row => row.props.accessibilityLabel);
}

test('before typing, each tag label is a row with its count', async () => {
  await openFind();

  expect(labelRows()).toEqual(['Freezer, 2 memos', 'Bathroom, 1 memo']);
});

test('numbered tag labels are listed in the order of their numbers', async () => {
  const memos = [10, 1, 2].map(box => sampleMemo(box, { label: `Box ${box}` }));

  await openFind(memos);

  expect(labelRows()).toEqual([
    'Box 1, 1 memo',
    'Box 2, 1 memo',
    'Box 10, 1 memo',
  ]);
});

test('a tag label opens its memos', async () => {
  await openFind();

  await press(/^Freezer,/);

  expect(memoRows()).toHaveLength(2);
  expect(button(/^Pills/)).toBeNull();
});

test('among 150 tag labels, "Box 1" opens without Box 10 or Box 100', async () => {
  const memos = Array.from({ length: 150 }, (_, index) =>
    sampleMemo(index + 1, { label: `Box ${index + 1}` }),
  );
  await openFind(memos);

  await press('Box 1, 1 memo');

  expect(memoRows()).toHaveLength(1);
});

test('typing shows the memos that match', async () => {
  await openFind();

  await type(FIELD, 'PUREE');

  expect(memoRows()).toHaveLength(1);
  expect(button(/^Purée of peas/)).toBeOnTheScreen();
});

test('typing hides the tag labels, so that the results come first', async () => {
  await openFind();

  await type(FIELD, 'freezer');

  expect(labelRows()).toEqual([]);
});

test.each([
  ['Freezer 7', 'Freezer'],
  ['Memo 7', ''],
])('the untitled memo "%s" is found by that name', async (name, label) => {
  const autoName = { label, number: 7 };
  await openFind([SOUP, sampleMemo(4, { title: '', label, autoName })]);

  await type(FIELD, name);

  expect(memoRows()).toHaveLength(1);
  expect(button(`${name}, Recorded 2 January`)).toBeOnTheScreen();
});

test('only the result at a pause in typing is announced', async () => {
  const phone = await openFind();
  await type(FIELD, 'sou');
  await type(FIELD, 'sour');

  await wait(1000);

  expect(phone.output).toEqual([
    'Announced: No memos found. Try another word.',
  ]);
});

test('the result is not announced again on returning from a memo', async () => {
  const phone = await openFind();
  await type(FIELD, 'soup');
  await press(/^Soup/);

  await press('Back');
  await wait(1000);

  expect(phone.output).toEqual(['Announced: 1 memo found']);
});
