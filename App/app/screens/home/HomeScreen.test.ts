import { screen } from '@testing-library/react-native';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import { button, heading, openTab, press } from '@dev/testing/driveApp';
import { openApp } from '@dev/testing/journeys';
import {
  memoRows,
  openAppWith,
  openMemo,
  PILLS,
  SOUP,
} from '@dev/testing/memos';

const MANY_MEMOS = Array.from({ length: 12 }, (_, index) =>
  sampleMemo(index + 1),
);
const PILLS_DAMAGED = { damagedKeys: [`memo/${PILLS.id}`] };
const BACKUP_REMINDER = /^Back up your memos/;

test('an empty library says how to begin', async () => {
  await openApp();

  expect(
    screen.getByText(
      'No tags yet. Tap Scan tag and hold your phone near a tag.',
    ),
  ).toBeOnTheScreen();
});

test.each(['off', 'absent'])(
  'with NFC %s, the empty text does not name Scan tag',
  async nfc => {
    await openApp({ nfc });

    expect(screen.getByText(/^No \w+ yet/)).not.toHaveTextContent(/Scan tag/);
  },
);

test('the memo that was changed last comes first', async () => {
  await openAppWith([PILLS, SOUP]);

  const [first, second] = memoRows();

  expect(first).toHaveAccessibleName(/^Soup/);
  expect(second).toHaveAccessibleName(/^Pills/);
});

describe('the reminder', () => {
  test('suggests a backup when nothing else needs the user', async () => {
    await openAppWith(MANY_MEMOS);

    expect(button(BACKUP_REMINDER)).toBeOnTheScreen();
  });

  test('is only the most important one', async () => {
    await openAppWith(MANY_MEMOS, PILLS_DAMAGED);

    expect(button(/^1 memo can’t be read/)).toBeOnTheScreen();
    expect(button(BACKUP_REMINDER)).toBeNull();
  });

  test('is not announced again on returning to My tags', async () => {
    const phone = await openAppWith([PILLS, SOUP], PILLS_DAMAGED);
    await openTab('Settings');

    await openTab('My tags');

    expect(phone.output).toEqual([
      expect.stringMatching(/^Announced: 1 memo can’t be read/),
    ]);
  });

  test('of an unreadable memo leads to Restore', async () => {
    await openAppWith([PILLS, SOUP], PILLS_DAMAGED);

    await press(/^1 memo can’t be read/);

    expect(heading('Restore')).toBeOnTheScreen();
  });

  test('brings back the memo that was just deleted', async () => {
    await openMemo(PILLS);
    await press(/^Delete/);

    await press('Undo delete, Pills');

    expect(button(/^Pills,/)).toBeOnTheScreen();
  });
});
