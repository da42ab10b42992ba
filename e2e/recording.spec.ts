import { parseFile } from 'music-metadata';

import { expect, TAGS, test } from './support/fixtures';
import {
  finishOnboarding,
  goHome,
  holdWhenAsked,
  labelTag,
  recordTake,
  scan,
} from './support/journeys';
import { typeWithLeastRoom, WHOLLY } from './support/keyboard';
import type { Phone } from './support/Phone';

const TITLE = 'Blood pressure pills';
const ROW = /^Blood pressure pills/;

/** Screens show only the day of a change, so this reads the phone's storage. */
function storedMemo(phone: Phone): Promise<{ updatedAt: string }> {
  return phone.page.evaluate(async () => {
    const answerTo = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await answerTo(indexedDB.open('phone-1/storage'));
    const rows = database.transaction('rows').objectStore('rows');
    return JSON.parse(
      await answerTo(rows.get(IDBKeyRange.lowerBound('memo/'))),
    );
  });
}

async function speakForAWhile(phone: Phone) {
  await phone.press('Record');
  await expect(phone.app.getByText(/^0:(?!00|01)\d\d$/)).toBeVisible();
}

test.beforeEach(({ phone }) => finishOnboarding(phone));

test('a ten-second memo is on Home and plays from its tag after a reload', async ({
  phone,
}) => {
  const tag = await labelTag(phone, TITLE, 10);
  await phone.reload();
  await expect(phone.button(ROW)).toBeVisible();

  const played = await phone.playedAfter(() => scan(phone, tag));

  const [, seconds] = played.match(/\.m4a \((.+) s\)$/);
  expect(Number(seconds)).toBeGreaterThan(9);
});

test('a recording is mono AAC in an m4a file', async ({ phone }) => {
  await labelTag(phone, TITLE, 2);
  await phone.press(ROW);
  await phone.press(/^Share/);

  const path = await phone.fileSavedBy(() => phone.press(/^Send audio file/));

  const { format } = await parseFile(path);
  expect(path).toMatch(/\.m4a$/);
  expect(format).toMatchObject({ codec: 'MPEG-4/AAC', numberOfChannels: 1 });
  expect(format.duration).toBeGreaterThan(1);
});

test.describe('after Replace', () => {
  async function replaceRecording(phone: Phone) {
    await phone.press(/^Replace recording/);
    await recordTake(phone);
    await phone.press('Save');
    await goHome(phone);
  }

  test('the tag plays the new recording', async ({ phone }) => {
    const tag = await labelTag(phone, TITLE);
    const old = await phone.playedAfter(() => scan(phone, tag));

    await replaceRecording(phone);

    expect(await phone.playedAfter(() => scan(phone, tag))).not.toBe(old);
  });

  test('the memo counts as changed later', async ({ phone }) => {
    await labelTag(phone, TITLE);
    const before = await storedMemo(phone);
    await phone.press(ROW);

    await replaceRecording(phone);

    const after = await storedMemo(phone);
    expect(Date.parse(after.updatedAt)).toBeGreaterThan(
      Date.parse(before.updatedAt),
    );
  });
});

test('every control from Home to Save has a name', async ({ phone }) => {
  const stops: string[] = [];
  async function stopAt(button: string) {
    await expect(phone.button(button)).toBeVisible();
    stops.push(await phone.app.ariaSnapshot());
  }

  await stopAt('Scan tag');
  await phone.press('Scan tag');
  await stopAt('Cancel scan');
  await phone.hold(await phone.panel.newBlankTag());
  await stopAt('Record');
  await speakForAWhile(phone);
  await stopAt('Stop');
  await phone.press('Stop');
  await stopAt('Save');

  expect(stops.join('\n')).not.toMatch(/- (button|textbox|tab|link)\b(?! ")/);
});

test('each step from the scan to the save is announced', async ({ phone }) => {
  await labelTag(phone, TITLE);

  await expect(phone.lines(/^Announced: /)).toContainText([
    'Hold your phone near a tag.',
    'Blank tag. Record a memo for it.',
    'Speak after the tone.',
    /Recorded \d+ seconds?\./,
    'Hold your phone near the tag again to save.',
    `Saved: ${TITLE}`,
  ]);
});

test('without the microphone, Record explains and offers the settings', async ({
  phone,
}) => {
  await phone.panel.turnOn('Microphone denied');

  await scan(phone, await phone.panel.newBlankTag());

  await expect(
    phone.app.getByText('not allowed to use the microphone'),
  ).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();
});

test.describe('Label several', () => {
  test('takes a press and a touch for each label on Android', async ({
    phone,
  }) => {
    await phone.press('Label several');

    await speakForAWhile(phone);
    await phone.hold(await phone.panel.newBlankTag());
    await speakForAWhile(phone);
    await phone.hold(await phone.panel.newBlankTag());

    await expect(phone.app.getByText('2 saved')).toBeVisible();
  });

  test('takes two presses and a touch on an iPhone', async ({ phone }) => {
    await phone.panel.choose('Reads tags like', 'iPhone');
    await phone.press('Label several');

    await speakForAWhile(phone);
    await phone.press('Stop and save');
    await holdWhenAsked(phone, await phone.panel.newBlankTag());

    await expect(phone.app.getByText('1 saved')).toBeVisible();
  });

  test('refuses a tag that holds text, and saves to the next', async ({
    phone,
  }) => {
    await phone.press('Label several');
    await speakForAWhile(phone);

    await phone.hold(TAGS.spareKeys);
    await expect(phone.app.getByText(/already holds something/)).toBeVisible();
    await phone.hold(await phone.panel.newBlankTag());

    await expect(phone.app.getByText('1 saved')).toBeVisible();
    await expect(phone.panel.tag(TAGS.spareKeys)).toContainText('Spare keys');
  });
});

for (const name of ['Memo text', 'Title (optional)', 'Tag label']) {
  test(`in New memo, the keyboard hides neither Save nor ${name}`, async ({
    phone,
  }) => {
    await scan(phone, await phone.panel.newBlankTag());
    await phone.press('Type instead');

    const field = await typeWithLeastRoom(phone, name);

    await expect(field).toBeInViewport(WHOLLY);
    await expect(phone.button('Save')).toBeInViewport(WHOLLY);
  });
}

test('in Label several, the keyboard hides neither Save nor the text', async ({
  phone,
}) => {
  await phone.press('Label several');
  await phone.press('Type instead');

  const field = await typeWithLeastRoom(phone, 'Memo text');

  await expect(field).toBeInViewport(WHOLLY);
  await expect(phone.button('Save')).toBeInViewport(WHOLLY);
});

test('a suggested tag label fills the field', async ({ phone }) => {
  await phone.addSampleMemos();
  await scan(phone, await phone.panel.newBlankTag());
  const field = phone.app.getByRole('textbox', { name: 'Tag label' });
  await field.fill('fre');

  await phone.press('Freezer');

  await expect(field).toHaveValue('Freezer');
});
