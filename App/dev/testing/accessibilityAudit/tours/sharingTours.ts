import { numberedId } from '@tapeko/data/dev/sampleMemo';

import { json, NO_CONTENT, problem } from '@dev/standIns/server/answers';
import { linkTag } from '@dev/standIns/tags';

import type { Driver } from '../driver';
import { MEMOS } from '../tourMemos';

function serveShare(driver: Driver, shareId: string, useBy = '') {
  const mediaUrl = `${driver.origin}/soup.m4a`;
  driver.serve(
    `/s/${shareId}`,
    json({ title: 'Lentil soup', useBy, mediaUrl }),
  );
}

async function openShareScreen(driver: Driver, { tagToken } = MEMOS.plain) {
  await driver.holdLink(`/m/${tagToken}`);
  await driver.press('share.title');
}

export async function shareOnline(driver: Driver) {
  driver.serve(
    '/shares',
    json({ shareId: 'mine', url: `${driver.origin}/s/mine` }),
  );
  serveShare(driver, 'mine');
  await driver.launch([MEMOS.plain]);
  await openShareScreen(driver);
  await driver.check('Share', 'not shared', { shows: 'share.onlineDetail' });

  await driver.set({ offline: true });
  await driver.press('share.online');
  await driver.check('Share', 'offline', { shows: 'share.stop' });

  await driver.set({ offline: false });
  await driver.check('ScanSheet', 'sharing', { shows: 'scanSheet.share' });

  await driver.press('scanSheet.cancel');
  await driver.check('Share', 'link not on tag', {
    shows: 'share.problem.linkNotOnTag',
  });

  await driver.press('share.writeLink');
  await driver.waitFor('scanSheet.share');
  await driver.hold({
    ...linkTag(`${driver.origin}/m/${MEMOS.plain.tagToken}`),
    uid: MEMOS.plain.tagUid,
  });
  await driver.check('Share', 'shared', { shows: 'share.playsByLinkOrTag' });

  driver.serve('/shares', 'noAnswer');
  await driver.press('share.stop');
  await driver.check('Share', 'stopping', {
    // "Stopping…" gives way to a warning after a few seconds. Both say this.
    shows: 'share.problem.notRevoked',
  });
}

export async function cannotShare(driver: Driver) {
  driver.serve('/shares', problem(409));
  await driver.launch([MEMOS.plain, MEMOS.locked, MEMOS.typed]);
  await openShareScreen(driver, MEMOS.locked);
  await driver.check('Share', 'locked', { shows: 'share.lockedTag' });

  await openShareScreen(driver, MEMOS.typed);
  await driver.check('Share', 'typed', { shows: 'share.onlyRecordings' });

  await openShareScreen(driver);
  await driver.press('share.online');
  await driver.check('Share', 'upload failed', { shows: 'share.dismiss' });

  driver.serve('/shares', 'noAnswer');
  await driver.press('common.tryAgain');
  await driver.check('Share', 'uploading', { shows: 'share.uploading' });
}

export async function needsOwner(driver: Driver) {
  await driver.launch([
    {
      ...MEMOS.plain,
      shareState: 'shared',
      shareId: 'mine',
      shareUrl: `${driver.origin}/s/mine`,
      shareKey: numberedId(3, 1),
    },
  ]);
  await driver.check('Home', 'a share needs its owner', {
    shows: 'share.badge.linkNotOnTag',
  });

  await driver.holdLink(`/m/${MEMOS.plain.tagToken}`);
  await driver.check('MemoDetail', 'link not on tag', {
    shows: 'share.problem.linkNotOnTag',
  });

  driver.serve('/s/mine', problem(410));
  driver.serve('/shares', NO_CONTENT);
  await driver.press('share.title');
  await driver.check('Share', 'ended', { shows: 'share.problem.ended' });
}

export async function listen(driver: Driver) {
  driver.serve('/s/slow', 'noAnswer');
  driver.serve('/s/revoked', problem(410));
  driver.serve('/s/down', problem(503));
  serveShare(driver, 'soup', '2020-09-30');
  serveShare(driver, 'mine');
  await driver.launch([MEMOS.plain]);
  await driver.openLink('/s/slow');
  await driver.check('SharedPlayer', 'loading', { shows: 'common.loading' });

  await driver.holdLink('/s/soup');
  await driver.check('SharedPlayer', 'past its date', {
    shows: 'player.pause',
  });

  await driver.hold({
    ...linkTag(`${driver.origin}/s/mine`),
    uid: MEMOS.plain.tagUid,
  });
  await driver.check('SharedPlayer', 'own tag', { shows: 'share.giveBack' });

  await driver.holdLink('/s/revoked');
  await driver.check('SharedPlayer', 'revoked', { inView: 'errors.shareGone' });

  await driver.holdLink('/s/down');
  await driver.check('SharedPlayer', 'server down', {
    inView: 'errors.shareServerDown',
  });

  await driver.set({ offline: true });
  await driver.holdLink('/s/soup');
  await driver.check('SharedPlayer', 'offline', {
    inView: 'errors.shareOffline',
  });
}
