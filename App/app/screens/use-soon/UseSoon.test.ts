import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import {
  act,
  button,
  kill,
  launch,
  openTab,
  press,
  restart,
  wait,
} from '@dev/testing/driveApp';
import { goHome } from '@dev/testing/journeys';
import { memoRows, openAppWith, tagOf } from '@dev/testing/memos';

const DAY_MS = 24 * 60 * 60 * 1000;

// The tests start on 7 January 2027.
const PILLS = sampleMemo(1, { title: 'Pills', useBy: '2027-09-30' });
const SOUP = sampleMemo(2, { title: 'Soup', useBy: '2027-01-14' });
const MILK = sampleMemo(3, { title: 'Milk', useBy: '2027-01-06' });
const FISH = sampleMemo(4, { title: 'Fish', useBy: '2027-01-07' });
const KEYS = sampleMemo(5, { title: 'Keys' });
const MEMOS = [PILLS, SOUP, MILK, FISH, KEYS];

const TODAY = 'Announced: Use soon: 1 past its date, 2 this week.';
const TOMORROW = 'Announced: Use soon: 2 past their dates, 1 this week.';

function dueAnnouncements(phone) {
  return phone.output.filter(line => line.startsWith('Announced: Use soon'));
}

function listedNames() {
  return memoRows().map(row => row.props.accessibilityLabel.split(',')[0]);
}

test('learning how many things are due takes no gesture', async () => {
  const phone = await openAppWith(MEMOS);

  expect(phone.output).toEqual([TODAY]);
});

test.each([
  ['1 past its date', [MILK]],
  ['2 this week', [FISH, SOUP]],
])('My tags says only "%s" if nothing else is due', async (summary, memos) => {
  await openAppWith(memos);

  expect(button(`Use soon, ${summary}`)).toBeOnTheScreen();
});

test('there is no Use soon while nothing is due', async () => {
  await openAppWith([PILLS, KEYS]);

  expect(button(/^Use soon/)).toBeNull();
});

test('Use soon lists what is due, the earliest first', async () => {
  await openAppWith(MEMOS);

  await press(/^Use soon/);

  expect(listedNames()).toEqual(['Milk', 'Fish', 'Soup']);
});

test('Find lists every memo that has a date, the earliest first', async () => {
  await openAppWith(MEMOS);
  await press('Find');

  await press('By use-by date, 4 memos');

  expect(listedNames()).toEqual(['Milk', 'Fish', 'Soup', 'Pills']);
});

describe('the announcement', () => {
  test('is not repeated on returning to My tags, even on a full phone', async () => {
    const phone = await openAppWith(MEMOS);
    phone.set({ diskFull: true });
    await wait(DAY_MS);
    await openTab('Settings');

    await openTab('My tags');

    expect(dueAnnouncements(phone)).toEqual([TODAY, TOMORROW]);
  });

  test('is not repeated after a restart on the same day', async () => {
    const phone = await openAppWith(MEMOS);

    await restart(phone);

    expect(dueAnnouncements(phone)).toEqual([TODAY]);
  });

  test('comes with new counts after midnight', async () => {
    const phone = await openAppWith(MEMOS);

    await wait(DAY_MS);

    expect(dueAnnouncements(phone)).toEqual([TODAY, TOMORROW]);
  });

  test('comes with new counts on returning to the app the next day', async () => {
    const phone = await openAppWith(MEMOS);
    await act(() => phone.setAppState('background'));
    jest.setSystemTime(Date.now() + DAY_MS);

    await act(() => phone.setAppState('active'));

    expect(dueAnnouncements(phone)).toEqual([TODAY, TOMORROW]);
  });

  test('waits for My tags when a tag has launched the app', async () => {
    const phone = await openAppWith(MEMOS);
    kill(phone);
    jest.setSystemTime(Date.now() + DAY_MS);
    phone.hold(tagOf(KEYS));
    await launch(phone);

    await goHome();

    expect(phone.output).toEqual([TODAY, 'Played: Keys', TOMORROW]);
  });
});
