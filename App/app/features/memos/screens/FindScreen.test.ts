import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import { button, press, type, wait } from '@dev/testing/driveApp';
import { lastAnnouncement } from '@dev/testing/journeys';
import { memoRows, openAppWith, PILLS, SOUP } from '@dev/testing/memos';

const FIELD = 'Search memos';
const PEAS = sampleMemo(3, { title: 'Purée of peas', label: 'Freezer' });

async function openFind() {
  const phone = await openAppWith([PILLS, SOUP, PEAS]);
  await press('Find');
  return phone;
}

test('typing narrows the list', async () => {
  await openFind();

  await type(FIELD, 'PUREE');

  expect(memoRows()).toHaveLength(1);
  expect(button(/^Purée of peas/)).toBeOnTheScreen();
});

test('only the result at a pause in typing is announced', async () => {
  const phone = await openFind();
  await type(FIELD, 'sou');
  await type(FIELD, 'sour');

  await wait(1000);

  expect(phone.output).not.toContain('Announced: 1 memo');
  expect(lastAnnouncement(phone)).toMatch(/^No memos found/);
});
