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

  await driver.press('useBy.title');
  await driver.check('UseBy', 'no date', { shows: 'useBy.none' });

  await driver.press('useBy.in.threeDays');
  await driver.check('UseBy', 'date set', { shows: 'useBy.remove' });
}
