import { blankTag, linkTag, textTag } from '@dev/standIns/tags';

import type { Driver } from '../driver';
import { named, RUNNING_TIMER } from '../texts';
import { MEMOS } from '../tourMemos';

export async function newMemo(driver: Driver) {
  const tag = blankTag();
  await driver.launch();
  await driver.hold(tag);
  await driver.check('Record', 'ready', { shows: 'record.typeInstead' });

  await driver.type('memo.titleField', MEMOS.locked.title);
  await driver.type('memo.labelField', MEMOS.locked.label);
  await driver.press('record.record');
  await driver.speak();
  await driver.check('Record', 'recording', { inView: RUNNING_TIMER });

  await driver.press('common.stop');
  await driver.check('Record', 'unsaved', { shows: 'record.listen' });

  await driver.press('common.save');
  await driver.check('ScanSheet', 'saving', { shows: 'scanSheet.save' });

  await driver.set({ slip: 'unchanged' });
  await driver.hold(tag);
  await driver.check('Record', 'write failed', {
    inView: 'errors.writeFailed',
  });

  await driver.press('record.keepForLater');
  await driver.check('Home', 'unsaved memo', { shows: 'home.draft' });
}

export async function typing(driver: Driver) {
  await driver.launch([MEMOS.typed]);
  await driver.press(named(MEMOS.typed.title));
  await driver.press('memo.editText');
  await driver.check('Record', 'editing a text', { shows: 'common.save' });

  await driver.press('common.cancel');
  await driver.press('common.backTo');
  await driver.press('scan.button');
  await driver.waitFor('scanSheet.scan');
  await driver.hold(linkTag('https://shop.example'));
  await driver.check('Record', 'tag holds a link', {
    shows: 'record.willErase',
  });

  await driver.press('common.cancel');
  await driver.waitFor('scan.button');
  await driver.set({ microphoneDenied: true });
  await driver.hold(blankTag());
  await driver.check('Record', 'microphone denied', {
    shows: 'record.openSettings',
  });

  await driver.press('record.typeInstead');
  await driver.check('Record', 'nothing typed', {
    shows: 'record.speakInstead',
  });

  await driver.type('record.text', MEMOS.typed.text);
  await driver.check('Record', 'typed', { shows: 'common.save' });
}

export async function labelSeveral(driver: Driver) {
  await driver.launch();
  await driver.press('several.title');
  await driver.check('LabelSeveral', 'ready', {
    shows: 'several.steps.always',
  });

  await driver.type('memo.labelField', 'Freezer');
  await driver.press('record.record');
  await driver.speak();
  await driver.check('LabelSeveral', 'recording', { inView: RUNNING_TIMER });

  await driver.hold(textTag('Spare keys'));
  await driver.check('LabelSeveral', 'used tag skipped', {
    shows: 'several.skipped.used',
  });

  await driver.hold(blankTag());
  await driver.check('LabelSeveral', 'one saved', { shows: 'record.record' });

  await driver.press('record.record');
  await driver.speak();
  await driver.set({ slip: 'unchanged' });
  await driver.hold(blankTag());
  await driver.check('LabelSeveral', 'write failed', {
    inView: 'errors.writeFailed',
  });
}
