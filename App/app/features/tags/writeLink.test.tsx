import { screen } from '@testing-library/react-native';

import { unformattedTag } from '@dev/standIns/tags';
import { hold, openTab, press } from '@dev/testing/driveApp';
import { labelTag, openApp, saveTo } from '@dev/testing/journeys';
import {
  contentOf,
  openRecordWithTake,
  rescan,
  WRITE_FAILED,
} from '@dev/testing/recording';

async function openAppWritingTitles() {
  const phone = await openApp();
  await openTab('Settings');
  await press(/^Write titles on tags/, 'switch');
  await openTab('My tags');
  return phone;
}

async function saveToUnformattedTag() {
  const { phone, tag } = await openRecordWithTake('Aspirin', {
    reading: 'always',
    tag: unformattedTag(),
  });
  await saveTo(phone, tag);
  return { phone, tag };
}

test('by default a tag holds a link and no title', async () => {
  const phone = await openApp();

  const tag = await labelTag(phone, 'Antidepressants');

  expect(contentOf(tag)).toEqual({
    uris: [expect.stringMatching(/^https:\/\/tapeko\.test\/m\/[\da-f-]{36}$/)],
    texts: [],
    others: [],
  });
});

test('the title is written once the setting is on', async () => {
  const phone = await openAppWritingTitles();

  const tag = await labelTag(phone, 'Lentil soup');

  expect(contentOf(tag).texts).toEqual([{ text: 'Lentil soup', lang: 'en' }]);
});

test('a title that is too long for the tag is shortened', async () => {
  const phone = await openAppWritingTitles();

  const tag = await labelTag(phone, '薬'.repeat(60));

  expect(contentOf(tag).texts).toMatchObject([{ text: '薬'.repeat(25) }]);
});

test('a tag that does not keep what was written is a failed write', async () => {
  const { phone, tag } = await openRecordWithTake('Aspirin');
  Object.defineProperty(tag, 'bytes', { get: () => [], set: () => {} });

  await saveTo(phone, tag);

  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
});

describe('an unformatted tag', () => {
  test('is asked for once more', async () => {
    const { phone } = await saveToUnformattedTag();

    expect(phone.output.at(-1)).toMatch(/^Announced: Almost done/);
  });

  test('takes the memo on the second hold', async () => {
    const { phone, tag } = await saveToUnformattedTag();

    await hold(phone, tag);

    expect(await rescan(phone, tag)).toEqual(['Played: Aspirin']);
  });
});
