import { MEMOS } from './library';
import { goHome, RESTORED } from './memoTours';
import { inTurn, open, press, recordAndSave, set, type } from './steps';
import type { Stop } from './tour';

export const SHARING: Stop[] = [
  RESTORED,
  {
    screen: 'Share',
    state: 'not shared',
    shows: 'share.onlineDetail',
    reach: inTurn(goHome, open(MEMOS.plain.title), press('share.title')),
  },
  {
    screen: 'Share',
    state: 'offline',
    shows: 'share.waitsForNetwork',
    reach: inTurn(set({ offline: true }), press('share.online')),
  },
  {
    screen: 'ScanSheet',
    state: 'sharing',
    shows: 'scanSheet.share',
    reach: set({ offline: false }),
  },
  {
    screen: 'Share',
    state: 'shared',
    shows: 'share.sendLink',
    reach: press('scanSheet.cancel'),
  },
  {
    screen: 'MemoDetail',
    state: 'shared',
    shows: 'memo.shared',
    reach: press('common.back'),
  },
  {
    screen: 'Share',
    state: 'locked',
    shows: 'share.lockedTag',
    reach: inTurn(
      press('common.backTo'),
      open(MEMOS.locked.title),
      press('share.title'),
    ),
  },
];

export const CHANGING_A_SHARE: Stop[] = [
  RESTORED,
  {
    screen: 'Share',
    state: 'others see the old title',
    shows: 'share.lacks.title',
    reach: inTurn(
      goHome,
      open(MEMOS.plain.title),
      press('share.title', 'share.online', 'scanSheet.cancel', 'common.back'),
      set({ offline: true }),
      press('memo.editTitle'),
      type('memo.titleField', 'Evening pills'),
      press('common.save', 'share.title'),
    ),
  },
  {
    screen: 'Record',
    state: 'replacing',
    shows: 'record.typeInstead',
    reach: press('common.back', 'memo.replace'),
  },
  {
    screen: 'MemoDetail',
    state: 'replaced',
    shows: 'memo.undoReplace',
    reach: recordAndSave,
  },
  {
    screen: 'Share',
    state: 'others hear the old recording',
    shows: 'share.lacks.audio',
    reach: press('share.title'),
  },
  {
    screen: 'Share',
    state: 'revoking offline',
    shows: 'share.revoking',
    reach: press('share.stop'),
  },
];
