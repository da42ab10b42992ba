import { button, press, restart, type } from '@dev/testing/driveApp';
import {
  heard,
  labelTag,
  openApp,
  recordTake,
  saveTo,
  scan,
} from '@dev/testing/journeys';
import { openRecord, rescan } from '@dev/testing/recording';

const MEMO_ROW = /^One a day.*10 seconds/;

async function recordReplacement(words) {
  const phone = await openApp();
  const tag = await labelTag(phone, 'One a day');
  await press(MEMO_ROW);
  await press('Replace recording');
  await recordTake(phone, words);
  return { phone, tag };
}

async function editTypedMemo(text) {
  const { phone, tag } = await openRecord();
  await press('Type instead');
  await type('Memo text', text);
  await saveTo(phone, tag);
  await press('Edit text');
  return { phone, tag };
}

test('a replacement plays without the tag being written', async () => {
  const { phone, tag } = await recordReplacement('Two a day');

  await press('Save');

  expect(await rescan(phone, tag)).toEqual(['Played: Two a day']);
});

test('discarding a replacement leaves the old recording', async () => {
  const { phone, tag } = await recordReplacement('Two a day');

  await press('Cancel');

  expect(await rescan(phone, tag)).toEqual(['Played: One a day']);
});

test('a replacement that a full disk refused leaves the old recording', async () => {
  const { phone, tag } = await recordReplacement('Two a day');
  phone.set({ diskFull: true });
  await press('Save');
  await restart(phone);

  await scan(phone, tag);

  expect(heard(phone)).toEqual(['Played: One a day']);
});

test('Replace announces a take that is left from earlier', async () => {
  const { phone } = await recordReplacement('Two a day');
  await restart(phone);
  await press(MEMO_ROW);

  await press('Replace recording');

  expect(phone.output).toContain(
    'Announced: Your unsaved memo for this tag is ready to save.',
  );
});

test('an edited text is spoken in place of the old one', async () => {
  const { phone, tag } = await editTypedMemo('One a day');
  await type('Memo text', 'Two a day');

  await press('Save');

  expect(await rescan(phone, tag)).toEqual(['Spoke [en]: Two a day']);
});

test('a text that was only looked at leaves no draft', async () => {
  const { phone } = await editTypedMemo('One a day');

  await press('Cancel');
  await press('Back to My tags');

  expect(phone.alerts).toEqual([]);
  expect(button(/^Unsaved memo/)).toBeNull();
});
