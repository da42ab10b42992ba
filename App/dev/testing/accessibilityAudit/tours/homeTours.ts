import { addDays, format } from 'date-fns';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import type { Driver } from '../driver';
import { named } from '../texts';
import { MEMOS } from '../tourMemos';

function inDays(days: number) {
  return format(addDays(new Date(), days), 'yyyy-MM-dd');
}

const DATED_MEMOS = [
  {
    title: 'Blood pressure pills',
    label: 'Bathroom',
    useBy: inDays(200),
    locked: true,
  },
  { title: 'Lentil soup', label: 'Freezer', useBy: inDays(3) },
  { title: '', label: 'Freezer' },
  { title: 'Eye drops', label: 'Bathroom', useBy: '2020-09-30' },
  { title: 'Sleeping pills', label: 'Bedroom', isOutdated: true },
].map((changes, index) => sampleMemo(index + 1, changes));

export async function empty(driver: Driver) {
  await driver.launch();
  await driver.check('Home', 'empty', { shows: 'home.empty' });

  await driver.set({ nfc: 'off' });
  await driver.check('Home', 'NFC off', { shows: 'errors.off' });

  await driver.set({ nfc: 'absent' });
  await driver.check('Home', 'no NFC', { shows: 'errors.absent' });

  await driver.press('tabs.Settings');
  await driver.press('deleted.title');
  await driver.check('RecentlyDeleted', 'empty', { shows: 'deleted.empty' });
}

export async function find(driver: Driver) {
  await driver.launch(Object.values(MEMOS));
  await driver.check('Home', 'long names', { shows: 'find.title' });

  await driver.press('find.title');
  await driver.check('Find', 'before typing', { shows: 'find.labels' });

  await driver.type('find.field', 'zebra');
  await driver.check('Find', 'nothing found', { shows: 'find.nothing' });

  await driver.type('find.field', 'ba');
  await driver.check('Find', 'results', { shows: named(MEMOS.plain.title) });

  await driver.type('find.field', '');
  await driver.press(named(MEMOS.locked.label));
  await driver.check('TagLabel', 'one memo', {
    shows: named(MEMOS.locked.label),
  });
}

export async function dates(driver: Driver) {
  await driver.launch(DATED_MEMOS);
  await driver.check('Home', 'things are due', { shows: 'useSoon.title' });

  await driver.press('useSoon.title');
  await driver.check('UseSoon', 'due', { shows: 'useSoon.title' });

  await driver.press('common.backTo');
  await driver.press('find.title');
  await driver.press('find.byDate');
  await driver.check('UseSoon', 'all dates', { shows: 'find.byDate' });
}

export async function deleted(driver: Driver) {
  await driver.launch([MEMOS.plain]);
  await driver.press(named(MEMOS.plain.title));
  await driver.press('memo.delete');
  await driver.check('Home', 'just deleted', { shows: 'deleted.undo' });

  await driver.press('tabs.Settings');
  await driver.press('deleted.title');
  await driver.check('RecentlyDeleted', 'one memo', {
    shows: 'deleted.eraseAll',
  });
}

export async function reminders(driver: Driver) {
  const memos = Array.from({ length: 10 }, (_, index) => sampleMemo(index + 1));
  await driver.launch(memos);
  await driver.check('Home', 'backup reminder', {
    shows: 'backup.reminder_other',
  });

  await driver.set({ listingFails: true });
  await driver.restart();
  await driver.check('Home', 'not loaded', {
    shows: 'errors.libraryUnreadable',
  });

  const damagedKeys = memos.slice(0, 2).map(memo => `memo/${memo.id}`);
  await driver.set({ listingFails: false, damagedKeys });
  await driver.press('common.tryAgain');
  await driver.check('Home', 'unreadable memos', {
    shows: 'home.unreadableRow_other',
  });

  await driver.press('find.title');
  await driver.check('Find', 'no tag labels', { shows: 'find.noLabels' });
}
