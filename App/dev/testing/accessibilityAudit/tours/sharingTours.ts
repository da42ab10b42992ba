import { json, problem } from '@dev/standIns/server/answers';

import type { Driver } from '../driver';
import { named } from '../texts';
import { MEMOS } from '../tourMemos';

function acceptUploads(driver: Driver) {
  const url = `${driver.origin}/s/mine`;
  driver.serve('/shares', json({ shareId: 'mine', url }));
}

export async function shareOnline(driver: Driver) {
  acceptUploads(driver);
  await driver.launch([MEMOS.plain]);
  await driver.press(named(MEMOS.plain.title));
  await driver.press('share.title');
  await driver.check('Share', 'not shared', { shows: 'share.onlineDetail' });

  await driver.set({ offline: true });
  await driver.press('share.online');
  await driver.check('Share', 'offline', { shows: 'share.waitsForNetwork' });

  await driver.set({ offline: false });
  await driver.check('ScanSheet', 'sharing', { shows: 'scanSheet.share' });

  await driver.press('scanSheet.cancel');
  await driver.check('Share', 'shared', { shows: 'share.sendLink' });

  await driver.press('common.back');
  await driver.check('MemoDetail', 'shared', { shows: 'memo.shared' });

  await driver.set({ offline: true });
  await driver.press('memo.editTitle');
  await driver.type('memo.titleField', 'Evening pills');
  await driver.press('common.save');
  await driver.press('share.title');
  await driver.check('Share', 'others see the old title', {
    shows: 'share.lacks.title',
  });

  await driver.press('common.back');
  await driver.press('memo.replace');
  await driver.check('Record', 'replacing', { shows: 'record.typeInstead' });

  await driver.press('record.record');
  await driver.speak();
  await driver.press('common.stop');
  await driver.press('common.save');
  await driver.press('share.title');
  await driver.check('Share', 'others hear the old recording', {
    shows: 'share.lacks.audio',
  });

  await driver.press('share.stop');
  await driver.check('Share', 'revoking offline', { shows: 'share.revoking' });
}

export async function cannotShare(driver: Driver) {
  await driver.launch([MEMOS.plain, MEMOS.locked, MEMOS.typed]);
  await driver.holdLink(`/m/${MEMOS.locked.tagToken}`);
  await driver.press('share.title');
  await driver.check('Share', 'locked', { shows: 'share.lockedTag' });

  await driver.holdLink(`/m/${MEMOS.typed.tagToken}`);
  await driver.press('share.title');
  await driver.check('Share', 'typed', { shows: 'share.fileFootnote' });

  await driver.holdLink(`/m/${MEMOS.plain.tagToken}`);
  await driver.press('share.title');
  await driver.set({ lostFile: MEMOS.plain.audioPath });
  await driver.press('share.online');
  await driver.check('Share', 'upload failed', { inView: 'share.failed' });
}

export async function listen(driver: Driver) {
  const mediaUrl = `${driver.origin}/soup.m4a`;
  driver.serve('/s/slow', 'noAnswer');
  driver.serve('/s/soup', json({ title: 'Lentil soup', mediaUrl }));
  driver.serve('/s/revoked', problem(410));
  await driver.launch();
  await driver.openLink('/s/slow');
  await driver.check('SharedPlayer', 'loading', { shows: 'common.loading' });

  await driver.holdLink('/s/soup');
  await driver.check('SharedPlayer', 'playing', { shows: 'player.pause' });

  await driver.holdLink('/s/revoked');
  await driver.check('SharedPlayer', 'revoked', { inView: 'errors.shareGone' });

  await driver.set({ offline: true });
  await driver.holdLink('/s/soup');
  await driver.check('SharedPlayer', 'offline', {
    inView: 'errors.shareOffline',
  });
}
