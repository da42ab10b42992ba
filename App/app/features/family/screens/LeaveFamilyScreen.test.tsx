import { screen } from '@testing-library/react-native';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import {
  act,
  button,
  choose,
  heading,
  openTab,
  press,
  wait,
} from '@dev/testing/driveApp';
import {
  joinDadWith,
  removeMum,
  startFamily,
  TWO_CHECKS_MS,
} from '@dev/testing/familyJourneys';
import { openAppWith, PILLS, tagOf } from '@dev/testing/memos';

test('leaving keeps the memos unless the user chooses otherwise', async () => {
  await joinDadWith([PILLS]);
  await press('Leave family');

  await press('Leave now');
  await press('Done');

  expect(button(/^Pills/)).toBeVisible();
});

test('leaving can move the memos to Recently deleted', async () => {
  await joinDadWith([PILLS]);
  await press('Leave family');

  await choose(/^Move to Recently deleted/);
  await press('Leave now');
  await press('Done');
  await openTab('Settings');
  await press(/^Recently deleted/);

  expect(button(/Pills/)).toBeVisible();
});

test('the other phones keep the memos that the leaving phone deletes', async () => {
  const { dad } = await joinDadWith([PILLS]);
  await press('Leave family');

  await choose(/^Move to Recently deleted/);
  await press('Leave now');
  await wait(TWO_CHECKS_MS);

  expect(await dad.scan(tagOf(PILLS))).toEqual(['Pills']);
});

test('a phone that is cut off can answer the same question, even offline', async () => {
  const { phone, dad } = await joinDadWith([PILLS]);
  await removeMum(dad);
  await wait(TWO_CHECKS_MS);
  await act(() => phone.set({ offline: true }));
  await press('Leave family');

  await choose(/^Move to Recently deleted/);
  await press('Leave now');

  expect(screen.getByText(/^Your memos are in Recently deleted/)).toBeVisible();
});

test('the last phone is told that it keeps its memos, and is not asked', async () => {
  await openAppWith([PILLS], { server: createTestServer() });
  await startFamily();

  await press('Leave family');

  expect(screen.getByText(/You keep your memos/)).toBeVisible();
  expect(screen.queryByText('Move to Recently deleted')).toBeNull();
});

test('leaving while offline says why it cannot, and changes nothing', async () => {
  const { phone } = await joinDadWith([PILLS]);
  await act(() => phone.set({ offline: true }));
  await press('Leave family');

  await press('Leave now');

  expect(screen.getByText(/^Connect to the internet/)).toBeVisible();
  expect(heading('Leave the family?')).toBeVisible();
});
