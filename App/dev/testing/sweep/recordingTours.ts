import { blankTag, linkTag, textTag } from '@dev/standIns/tags';

import { MEMOS } from './library';
import { hold, inTurn, press, set, skipOnboarding, speak, type } from './steps';
import type { Stop } from './tour';

const TAG = blankTag();

export const RECORDING: Stop[] = [
  {
    screen: 'Record',
    state: 'ready',
    shows: 'record.typeInstead',
    reach: inTurn(skipOnboarding, hold(TAG)),
  },
  {
    screen: 'Record',
    state: 'recording',
    shows: 'common.stop',
    reach: inTurn(
      type('memo.titleField', MEMOS.locked.title),
      type('memo.labelField', MEMOS.locked.label),
      press('record.record'),
      speak,
    ),
  },
  {
    screen: 'Record',
    state: 'unsaved',
    shows: 'record.listen',
    reach: press('common.stop'),
  },
  {
    screen: 'ScanSheet',
    state: 'saving',
    shows: 'scanSheet.save',
    reach: inTurn(set({ slip: 'unchanged' }), press('common.save')),
  },
  {
    screen: 'Record',
    state: 'write failed',
    shows: 'errors.writeFailed',
    reach: hold(TAG),
  },
  {
    screen: 'Home',
    state: 'unsaved memo',
    shows: 'home.draft',
    reach: press('record.keepForLater'),
  },
];

export const TYPING: Stop[] = [
  {
    screen: 'Record',
    state: 'tag holds a link',
    shows: 'record.willErase',
    reach: inTurn(
      skipOnboarding,
      press('scan.button'),
      hold(linkTag('https://shop.example')),
    ),
  },
  {
    screen: 'Record',
    state: 'microphone denied',
    shows: 'record.openSettings',
    reach: inTurn(
      press('common.cancel'),
      set({ microphoneDenied: true }),
      hold(blankTag()),
    ),
  },
  {
    screen: 'Record',
    state: 'nothing typed',
    shows: 'record.speakInstead',
    reach: press('record.typeInstead'),
  },
  {
    screen: 'Record',
    state: 'typed',
    shows: 'common.save',
    reach: type('record.text', MEMOS.typed.text),
  },
];

export const LABELLING_SEVERAL: Stop[] = [
  {
    screen: 'LabelSeveral',
    state: 'ready',
    shows: 'several.steps.always',
    reach: inTurn(skipOnboarding, press('several.title')),
  },
  {
    screen: 'LabelSeveral',
    state: 'recording',
    shows: 'several.stop',
    reach: inTurn(
      type('memo.labelField', 'Freezer'),
      press('record.record'),
      speak,
    ),
  },
  {
    screen: 'LabelSeveral',
    state: 'used tag skipped',
    shows: 'several.skipped.used',
    reach: hold(textTag('Spare keys')),
  },
  {
    screen: 'LabelSeveral',
    state: 'one saved',
    shows: 'record.record',
    reach: hold(blankTag()),
  },
  {
    screen: 'LabelSeveral',
    state: 'write failed',
    shows: 'errors.writeFailed',
    reach: inTurn(
      press('record.record'),
      speak,
      set({ slip: 'unchanged' }),
      hold(blankTag()),
    ),
  },
];
