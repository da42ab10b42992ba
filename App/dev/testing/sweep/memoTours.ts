import { FORMER_TOKEN, MEMOS, PLAIN_TOKEN } from './library';
import { holdLink, inTurn, open, press, restore, type } from './steps';
import type { Stop } from './tour';

export const RESTORED: Stop = {
  screen: 'Restore',
  state: 'done',
  shows: 'restore.done',
  reach: inTurn(press('restore.offer'), restore()),
};

export const goHome = press('common.back');

export const BROWSING: Stop[] = [
  RESTORED,
  { screen: 'Home', state: 'memos', shows: 'find.title', reach: goHome },
  {
    screen: 'MemoDetail',
    state: 'locked and out of date',
    shows: 'memo.locked',
    reach: open(MEMOS.locked.title),
  },
  {
    screen: 'Find',
    state: 'all',
    shows: 'find.allLabels',
    reach: press('common.backTo', 'find.title'),
  },
  {
    screen: 'Find',
    state: 'nothing found',
    shows: 'find.nothing',
    reach: type('find.field', 'zebra'),
  },
  {
    screen: 'MemoDetail',
    state: 'found',
    shows: 'memo.replace',
    reach: inTurn(
      type('find.field', MEMOS.greek.title),
      open(MEMOS.greek.title),
    ),
  },
  {
    screen: 'Find',
    state: 'one label',
    shows: 'find.allLabels',
    reach: inTurn(
      press('common.back'),
      type('find.field', ''),
      open(MEMOS.typed.label),
    ),
  },
  {
    screen: 'MemoDetail',
    state: 'typed',
    shows: 'memo.editText',
    reach: open(MEMOS.typed.title),
  },
  {
    screen: 'Share',
    state: 'typed',
    shows: 'share.fileFootnote',
    reach: press('share.title'),
  },
  {
    screen: 'Record',
    state: 'editing a text',
    shows: 'common.save',
    reach: press('common.back', 'memo.editText'),
  },
  {
    screen: 'TagNotice',
    state: 'former tag',
    shows: 'notice.formerTag.title',
    reach: inTurn(press('common.cancel'), holdLink(`/m/${FORMER_TOKEN}`)),
  },
];

export const EDITING: Stop[] = [
  RESTORED,
  {
    screen: 'MemoDetail',
    state: 'playing',
    shows: 'player.pause',
    reach: inTurn(goHome, holdLink(`/m/${PLAIN_TOKEN}`)),
  },
  {
    screen: 'EditMemo',
    state: 'filled in',
    shows: 'common.save',
    reach: press('memo.editTitle'),
  },
  {
    screen: 'UseBy',
    state: 'no date',
    shows: 'useBy.none',
    reach: press('common.cancel', 'useBy.title'),
  },
  {
    screen: 'UseBy',
    state: 'date set',
    shows: 'useBy.remove',
    reach: press('useBy.in.threeDays'),
  },
  {
    screen: 'Home',
    state: 'just deleted',
    shows: 'deleted.undo',
    reach: press('common.save', 'memo.delete'),
  },
  {
    screen: 'TagNotice',
    state: 'deleted memo',
    shows: 'notice.deletedMemo.title',
    reach: holdLink(`/m/${PLAIN_TOKEN}`),
  },
  {
    screen: 'RecentlyDeleted',
    state: 'one memo',
    shows: 'deleted.eraseAll',
    reach: press('common.backTo', 'tabs.Settings', 'deleted.title'),
  },
  {
    screen: 'Backup',
    state: 'made',
    shows: 'backup.lastMade',
    reach: press('common.backTo', 'backup.title', 'backup.start'),
  },
];
