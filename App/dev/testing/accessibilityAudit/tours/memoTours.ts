import { asDeleted, withoutTag } from '@tapeko/data/memos/changes';

import type { Driver } from '../driver';
import { named } from '../texts';
import { MEMOS } from '../tourMemos';

export async function kinds(driver: Driver) {
  await driver.launch(Object.values(MEMOS));
  await driver.holdLink(`/m/${MEMOS.plain.tagToken}`);
  await driver.check('MemoDetail', 'playing', { shows: 'player.pause' });

  await driver.holdLink(`/m/${MEMOS.locked.tagToken}`);
  await driver.check('MemoDetail', 'locked and out of date', {
    shows: 'memo.locked',
  });

  await driver.holdLink(`/m/${MEMOS.greek.tagToken}`);
  await driver.check('MemoDetail', 'no tag label', {
    shows: named(MEMOS.greek.title),
  });

  await driver.holdLink(`/m/${MEMOS.typed.tagToken}`);
  await driver.check('MemoDetail', 'typed', { shows: 'memo.editText' });
}

export async function longText(driver: Driver) {
  const paragraphs = Array(6).fill(
    'Take one tablet with a full glass of water, before food.',
  );
  const text = [...paragraphs, 'Keep it cool.'].join('\n');
  await driver.launch([{ ...MEMOS.typed, text }]);
  await driver.holdLink(`/m/${MEMOS.typed.tagToken}`);
  await driver.waitFor('common.stop');
  for (let spoken = 0; spoken < paragraphs.length; spoken++)
    await driver.finishSound();
  await driver.check('MemoDetail', 'last paragraph', {
    inView: /^Keep it cool/,
  });
}

export async function edit(driver: Driver) {
  await driver.launch([MEMOS.plain]);
  await driver.press(named(MEMOS.plain.title));
  await driver.check('MemoDetail', 'not playing', { shows: 'memo.replace' });

  await driver.press('memo.editTitle');
  await driver.check('EditMemo', 'filled in', { shows: 'common.save' });

  await driver.press('common.cancel');
  await driver.press('memo.replace');
  await driver.press('record.record');
  await driver.speak();
  await driver.press('common.stop');
  await driver.press('common.save');
  await driver.check('MemoDetail', 'replaced', { shows: 'memo.undoReplace' });
}

export async function chooseDate(driver: Driver) {
  await driver.launch([MEMOS.plain]);
  await driver.press(named(MEMOS.plain.title));
  await driver.press('useBy.title');
  await driver.check('UseBy', 'no date', { shows: 'useBy.another' });

  await driver.press('useBy.in.threeDays');
  await driver.check('MemoDetail', 'date near', { shows: 'memo.replace' });

  await driver.press('useBy.title');
  await driver.check('UseBy', 'date set', { shows: 'useBy.remove' });

  await driver.press('useBy.another');
  await driver.check('AnotherDate', 'filled in', { shows: 'useBy.month' });

  await driver.set({ diskFull: true });
  await driver.press('common.cancel');
  await driver.press('useBy.remove');
  await driver.check('UseBy', 'not saved', { inView: 'errors.notStored' });
}

export async function problems(driver: Driver) {
  await driver.launch([
    withoutTag(MEMOS.plain),
    { ...MEMOS.greek, isOutdated: true },
  ]);
  await driver.press(named(MEMOS.plain.title));
  await driver.check('MemoDetail', 'no tag', { shows: 'memo.noTag' });

  await driver.set({ lostFile: MEMOS.plain.audioPath });
  await driver.press('player.play');
  await driver.check('MemoDetail', 'unplayable', {
    inView: 'errors.playFailed',
  });

  await driver.press('common.backTo');
  await driver.press(named(MEMOS.greek.title));
  await driver.check('MemoDetail', 'outdated', {
    shows: 'errors.memoOutdatedForGood',
  });
}

export async function recentlyDeleted(driver: Driver) {
  await driver.launch(
    Object.values(MEMOS).map(memo => asDeleted(memo, new Date())),
  );
  await driver.press('tabs.Settings');
  await driver.press('deleted.title');
  await driver.check('RecentlyDeleted', 'some', {
    shows: 'deleted.explanation',
  });

  await driver.press('deleted.eraseAll');
  await driver.check('RecentlyDeleted', 'none', { shows: 'deleted.empty' });
}
