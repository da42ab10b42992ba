import { numberedId } from '@tapeko/data/dev/sampleMemo';
import { tokenLink } from '@tapeko/data/memos/memoLinks';

import {
  lockedTag,
  textTag,
  tooSmallTag,
  unsupportedTag,
} from '@dev/standIns/tags';

import type { Driver } from '../driver';
import { named } from '../texts';
import { MEMOS } from '../tourMemos';

const FORMER_TOKEN = numberedId(8, 1);
const OTHER_PHONES_TOKEN = numberedId(9, 1);

export async function text(driver: Driver) {
  await driver.launch();
  await driver.hold(textTag('Spare keys'));
  await driver.check('TextReader', 'speaking', { inView: named('Spare keys') });

  await driver.finishSound();
  await driver.check('TextReader', 'finished', { shows: 'reader.replay' });

  await driver.set({ noVoice: true });
  await driver.hold(textTag('Vara-avaimet', 'fi'));
  await driver.check('TextReader', 'no voice', { shows: 'reader.noVoice' });
}

export async function longText(driver: Driver) {
  const steps = [
    '# Boiler',
    'Turn the left dial to zero.',
    'Hold the round button for five seconds.',
    '# If it stays cold',
    'Call the number on the lid.',
  ];
  await driver.launch();
  await driver.hold(textTag(steps.join('\n')));
  await driver.waitFor(named('Boiler'));
  await driver.finishSound();
  await driver.finishSound();
  await driver.check('TextReader', 'long', {
    inView: /^Hold the round button/,
  });
}

export async function notices(driver: Driver) {
  const moved = { ...MEMOS.plain, retiredLinks: [tokenLink(FORMER_TOKEN)] };
  const deleted = { ...MEMOS.greek, deletedAt: new Date().toISOString() };
  await driver.launch([moved, deleted]);
  await driver.press('scan.button');
  await driver.check('ScanSheet', 'waiting', { shows: 'scanSheet.scan' });

  await driver.hold(unsupportedTag());
  await driver.check('TagNotice', 'unsupported', {
    shows: 'notice.unsupported.message',
  });

  await driver.hold(tooSmallTag());
  await driver.check('TagNotice', 'too small', {
    shows: 'notice.tooSmall.message',
  });

  await driver.hold(lockedTag());
  await driver.check('TagNotice', 'locked', {
    shows: 'notice.readOnly.message',
  });

  await driver.holdLink(`/m/${OTHER_PHONES_TOKEN}`);
  await driver.check('TagNotice', 'another phone', {
    shows: 'notice.otherPhone.title',
  });

  await driver.holdLink(`/m/${FORMER_TOKEN}`);
  await driver.check('TagNotice', 'former tag', {
    shows: 'notice.formerTag.title',
  });

  await driver.holdLink(`/m/${deleted.tagToken}`);
  await driver.check('TagNotice', 'deleted memo', {
    shows: 'notice.deletedMemo.title',
  });

  await driver.set({ damagedKeys: [`memo/${moved.id}`] });
  await driver.restart();
  await driver.holdLink(`/m/${moved.tagToken}`);
  await driver.check('TagNotice', 'damaged', { shows: 'notice.damaged.title' });

  await driver.set({ listingFails: true });
  await driver.restart();
  await driver.holdLink(`/m/${moved.tagToken}`);
  await driver.check('TagNotice', 'failed', { shows: 'notice.failed.title' });
}
