import { blankTag, linkTag, lockedTag, textTag } from '@dev/standIns/tags';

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
  await driver.check('Home', 'unsaved memo', { shows: 'unsaved.one' });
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
    inView: 'record.denied',
  });

  await driver.press('record.typeInstead');
  await driver.check('Record', 'nothing typed', {
    shows: 'record.speakInstead',
  });

  await driver.type('record.text', MEMOS.typed.text);
  await driver.check('Record', 'typed', { shows: 'common.save' });
}

export async function newContents(driver: Driver) {
  await driver.launch([MEMOS.plain, MEMOS.typed, MEMOS.locked]);
  await driver.press(named(MEMOS.plain.title));
  await driver.press('record.title.newContents');
  await driver.check('Record', 'new contents', { shows: 'record.limit' });

  await driver.type('memo.labelField', 'Ba');
  await driver.check('Record', 'editing the tag label', {
    shows: 'record.limit',
  });

  await driver.press('record.record');
  await driver.speak();
  await driver.restart();
  await driver.press('unsaved.lost');
  await driver.check('UnsavedMemos', 'take lost', {
    shows: 'unsaved.lostReason',
  });
}

export async function labelSeveral(driver: Driver) {
  const usedTag = `/m/${MEMOS.plain.tagToken}`;
  await driver.launch([MEMOS.plain, MEMOS.typed]);
  await driver.press('several.title');
  await driver.check('LabelSeveral', 'ready', {
    shows: 'several.steps.always',
  });

  await driver.press('several.label');
  await driver.check('ChooseLabel', 'labels in use', {
    shows: named(MEMOS.typed.label),
  });

  await driver.press(named(MEMOS.typed.label));
  await driver.press('record.record');
  await driver.speak();
  await driver.check('LabelSeveral', 'recording', { inView: RUNNING_TIMER });

  await driver.hold(textTag('Spare keys'));
  await driver.check('LabelSeveral', 'tag refused', {
    inView: 'errors.notBlank',
  });

  await driver.hold(blankTag());
  await driver.check('LabelSeveral', 'one saved', { shows: 'several.redo' });

  await driver.holdLink(usedTag);
  await driver.check('LabelSeveral', 'checking a tag', {
    inView: 'several.playing',
  });

  await driver.press('record.record');
  await driver.speak();
  await driver.holdLink(usedTag);
  await driver.check('LabelSeveral', 'refill offered', {
    shows: 'record.keepForLater',
  });
}

export async function keepingForLater(driver: Driver) {
  await driver.launch();
  await driver.press('several.title');
  for (const tag of [lockedTag(), textTag('Spare keys')]) {
    await driver.press('record.record');
    await driver.speak();
    await driver.hold(tag);
    await driver.press('record.keepForLater');
  }
  await driver.press('common.done');
  await driver.press('unsaved.several_other');
  await driver.check('UnsavedMemos', 'two waiting', { shows: 'unsaved.title' });
}
