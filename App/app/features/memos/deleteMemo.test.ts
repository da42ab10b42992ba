import { screen } from '@testing-library/react-native';

import {
  act,
  button,
  heading,
  hold,
  openTab,
  press,
  wait,
} from '@dev/testing/driveApp';
import { heard, lastAnnouncement, scan } from '@dev/testing/journeys';
import {
  openAppWith,
  openMemo,
  PILLS,
  SOUP,
  storedAudio,
  tagOf,
} from '@dev/testing/memos';

function deletedDaysAgo(memo, days) {
  const deletedAt = new Date(Date.now() - days * 24 * 60 * 60 * 1000);
  return { ...memo, deletedAt: deletedAt.toISOString() };
}

async function openRecentlyDeleted() {
  const phone = await openAppWith([deletedDaysAgo(PILLS, 1), SOUP]);
  await openTab('Settings');
  await press(/^Recently deleted/);
  return phone;
}

test('Delete asks by name', async () => {
  const phone = await openMemo(PILLS);

  await press('Delete');

  expect(phone.alerts).toMatchObject([{ title: 'Delete “Pills”?' }]);
});

test('declining to delete keeps the memo', async () => {
  const phone = await openMemo(PILLS);
  phone.answerAlerts(false);

  await press('Delete');

  expect(heading('Pills')).toBeOnTheScreen();
});

test('a deleted memo leaves the list', async () => {
  await openMemo(PILLS);

  await press('Delete');

  expect(screen.getByText(/^No tags yet/)).toBeOnTheScreen();
});

test('a deletion is announced', async () => {
  const phone = await openMemo(PILLS);

  await press('Delete');

  expect(lastAnnouncement(phone)).toBe('Deleted: Pills');
});

test('a memo touched while Delete is asking about another plays on', async () => {
  const phone = await openAppWith([PILLS, SOUP]);
  let answer;
  phone.answerAlerts(new Promise(resolve => (answer = resolve)));
  await press(/^Pills/);
  await press('Delete');
  await hold(phone, tagOf(SOUP));

  await act(() => answer(true));

  expect(heading('Soup')).toBeOnTheScreen();
  expect(phone.playback().words).toBe('Soup');
});

test('Undo delete waits on Home for as long as it takes', async () => {
  const phone = await openMemo(PILLS);
  await press('Delete');
  await wait(10 * 60_000);

  await press('Undo delete, Pills');
  await scan(phone, tagOf(PILLS));

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('Recently deleted brings back a memo from an earlier day', async () => {
  await openRecentlyDeleted();

  await press('Pills, Undo delete');
  await press('Back to Settings');
  await openTab('My tags');

  expect(button(/^Pills, Bathroom/)).toBeOnTheScreen();
});

test('Erase all removes the recordings of deleted memos alone', async () => {
  const phone = await openRecentlyDeleted();

  await press('Erase all now');

  expect(await storedAudio(phone)).toEqual([SOUP.audioPath]);
});

test('a deleted recording is kept for 30 days and no longer', async () => {
  const phone = await openAppWith([
    deletedDaysAgo(PILLS, 31),
    deletedDaysAgo(SOUP, 29),
  ]);

  expect(await storedAudio(phone)).toEqual([SOUP.audioPath]);
});
