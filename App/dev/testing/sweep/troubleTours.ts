import {
  LOCKED_KEY,
  MEMOS,
  PLAIN_AUDIO,
  PLAIN_KEY,
  PLAIN_TOKEN,
} from './library';
import { goHome, RESTORED } from './memoTours';
import {
  holdLink,
  inTurn,
  open,
  press,
  restart,
  set,
  skipOnboarding,
} from './steps';
import type { Stop } from './tour';

export const DAMAGED_MEMOS: Stop[] = [
  RESTORED,
  {
    screen: 'Share',
    state: 'upload failed',
    shows: 'share.failed',
    reach: inTurn(
      goHome,
      open(MEMOS.plain.title),
      press('share.title'),
      set({ lostFile: PLAIN_AUDIO }),
      press('share.online'),
    ),
  },
  {
    screen: 'Home',
    state: 'not loaded',
    shows: 'errors.libraryUnreadable',
    reach: inTurn(set({ listingFails: true }), restart),
  },
  {
    screen: 'Home',
    state: 'unreadable memos',
    shows: 'home.unreadable_other',
    reach: inTurn(
      set({ listingFails: false, damagedKeys: [PLAIN_KEY, LOCKED_KEY] }),
      press('common.tryAgain'),
    ),
  },
  {
    screen: 'TagNotice',
    state: 'failed',
    shows: 'notice.failed.title',
    reach: holdLink(`/m/${PLAIN_TOKEN}`),
  },
];

export const CRASHING: Stop[] = [
  {
    screen: 'CrashPage',
    state: 'crashed',
    shows: 'crash.message',
    reach: inTurn(
      skipOnboarding,
      set({ offer: 'garbled' }),
      press('tabs.Settings', 'plans.manage'),
    ),
  },
];
