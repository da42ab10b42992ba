import { screen } from '@testing-library/react-native';
import { addWeeks } from 'date-fns/addWeeks';

import { asDeleted } from '@tapeko/data/memos/changes';

import { blankTag } from '@dev/standIns/tags';
import {
  button,
  heading,
  hold,
  openTab,
  press,
  restart,
  wait,
} from '@dev/testing/driveApp';
import {
  goHome,
  heard,
  lastAnnouncement,
  recordTake,
  saveTo,
  scan,
} from '@dev/testing/journeys';
import {
  openAppWith,
  openMemo,
  PILLS,
  SOUP,
  storedAudio,
  tagOf,
} from '@dev/testing/memos';

/** Opens the app once a week for this many weeks. */
async function openWeekly(phone, weeks) {
  for (let week = 0; week < weeks; week++) {
    jest.setSystemTime(addWeeks(new Date(), 1));
    await restart(phone);
  }
}

async function openRecentlyDeleted() {
  const phone = await openAppWith([
    asDeleted(PILLS, new Date(2027, 0, 6)),
    SOUP,
  ]);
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

test('Undo delete waits on Home for as long as it takes', async () => {
  const phone = await openMemo(PILLS);
  await press('Delete');
  await wait(10 * 60_000);

  await press(/^Undo delete/);
  await scan(phone, tagOf(PILLS));

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('Recently deleted brings back a memo from an earlier day', async () => {
  await openRecentlyDeleted();

  await press('Pills, Bathroom · Deleted yesterday');
  await press('Back to Settings');
  await openTab('My tags');

  expect(button(/^Pills, Bathroom/)).toBeOnTheScreen();
});

test('Erase all removes the recordings of deleted memos alone', async () => {
  const phone = await openRecentlyDeleted();

  await press('Erase all now');

  expect(await storedAudio(phone)).toEqual([SOUP.audioPath]);
});

test.each([
  ['kept after four weeks', 4, [PILLS.audioPath]],
  ['erased after five weeks', 5, []],
])('a deleted recording is %s', async (_fate, weeks, audio) => {
  const phone = await openAppWith([asDeleted(PILLS, new Date())]);

  await openWeekly(phone, weeks);

  expect(await storedAudio(phone)).toEqual(audio);
});

test('deleting with the clock a year behind erases nothing once it is corrected', async () => {
  const phone = await openMemo(PILLS);
  jest.setSystemTime(new Date(2026, 0, 7));
  await press('Delete');

  jest.setSystemTime(new Date(2027, 0, 8));
  await restart(phone);

  expect(screen.getByText(/^No tags yet/)).toBeOnTheScreen();
  expect(await storedAudio(phone)).toEqual([PILLS.audioPath]);
});

test('one launch with the clock months ahead erases nothing', async () => {
  const phone = await openAppWith([asDeleted(PILLS, new Date())]);

  jest.setSystemTime(new Date(2027, 6, 1));
  await restart(phone);

  expect(await storedAudio(phone)).toEqual([PILLS.audioPath]);
});

test('a deleted memo stays in Recently deleted when its locked tag gets a new one', async () => {
  const phone = await openAppWith([
    asDeleted({ ...PILLS, locked: true }, new Date()),
  ]);
  await scan(phone, { ...tagOf(PILLS), locked: true });
  await press(/^Record a new memo/);
  await recordTake(phone, 'Vitamins');
  await press('Save');
  await goHome();

  await openTab('Settings');
  await press(/^Recently deleted/);

  expect(button(/^Pills, Bathroom/)).toBeOnTheScreen();
});

describe('Undo delete after the tag was used for another memo', () => {
  async function bringBackPills() {
    const phone = await openAppWith([asDeleted(PILLS, new Date())]);
    const tag = tagOf(PILLS);
    await scan(phone, tag);
    await press(/^Record a new memo/);
    await recordTake(phone, 'Vitamins');
    await saveTo(phone, tag);
    await goHome();
    await openTab('Settings');
    await press(/^Recently deleted/);
    await press(/^Pills/);
    return phone;
  }

  test('says that the memo has no tag', async () => {
    const phone = await bringBackPills();

    expect(screen.getByText(/^This memo has no tag/)).toBeOnTheScreen();
    expect(lastAnnouncement(phone)).toMatch(/^This memo has no tag/);
  });

  test('offers Move, which gives it a tag again', async () => {
    const phone = await bringBackPills();
    const newTag = blankTag();

    await press('Move to a new tag');
    await hold(phone, newTag);
    await restart(phone);
    await scan(phone, newTag);

    expect(heard(phone)).toEqual(['Played: Pills']);
  });
});
