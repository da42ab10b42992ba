import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import type { Driver } from '../driver';
import { named } from '../texts';
import { MEMOS } from '../tourMemos';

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
  await driver.check('Home', 'memos', { shows: 'find.title' });

  await driver.press('find.title');
  await driver.check('Find', 'all', { shows: 'find.allLabels' });

  await driver.type('find.field', 'zebra');
  await driver.check('Find', 'nothing found', { shows: 'find.nothing' });

  await driver.type('find.field', '');
  await driver.press(named(MEMOS.typed.label));
  await driver.check('Find', 'one label', { shows: 'find.allLabels' });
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
    shows: 'home.unreadable_other',
  });
}
