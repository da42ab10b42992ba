import { blankTag } from '@dev/standIns/tags';

import { backupOfMemos, MANY_MEMOS } from './library';
import {
  hold,
  inTurn,
  press,
  recordAndSave,
  restore,
  set,
  skipOnboarding,
} from './steps';
import type { Stop } from './tour';

const TAG = blankTag();

/** A memo is recorded first, since a library that is all restored needs no reminder. */
export const BACKING_UP: Stop[] = [
  {
    screen: 'ScanSheet',
    state: 'saving',
    shows: 'scanSheet.save',
    reach: inTurn(skipOnboarding, hold(TAG), recordAndSave),
  },
  {
    screen: 'MemoDetail',
    state: 'just saved',
    shows: 'memo.replace',
    reach: hold(TAG),
  },
  {
    screen: 'Restore',
    state: 'in progress',
    shows: 'restore.working',
    reach: inTurn(
      press('common.backTo', 'tabs.Settings', 'restore.title'),
      set({ zipStalls: true }),
      restore(backupOfMemos(MANY_MEMOS)),
    ),
  },
  {
    screen: 'Home',
    state: 'backup reminder',
    shows: 'backup.reminder_other',
    reach: inTurn(
      set({ zipStalls: false }),
      press('common.backTo', 'tabs.Home'),
    ),
  },
  {
    screen: 'Backup',
    state: 'in progress',
    shows: 'backup.working',
    reach: inTurn(
      set({ zipStalls: true }),
      press('backup.title', 'backup.start'),
    ),
  },
];
