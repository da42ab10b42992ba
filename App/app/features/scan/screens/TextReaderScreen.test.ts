import { screen } from '@testing-library/react-native';

import {
  blankTag,
  encodeMessage,
  lockedTag,
  textTag,
} from '@dev/standIns/tags';
import { act, button, heading, press } from '@dev/testing/driveApp';
import { heard, openApp, scan } from '@dev/testing/journeys';

async function scanText(tag, options) {
  const phone = await openApp(options);
  await scan(phone, tag);
  return phone;
}

test('a text is shown, and spoken in its record’s language', async () => {
  const phone = await scanText(textTag('Schlüssel', 'de'));

  expect(screen.getByText('Schlüssel')).toBeOnTheScreen();
  expect(heard(phone)).toEqual(['Spoke [de]: Schlüssel']);
});

test('Replay starts from the first paragraph', async () => {
  const phone = await scanText(textTag('Soup\nFish'));
  await act(phone.finishSpeaking);
  await press('Stop');

  await press('Replay');

  expect(heard(phone)).toEqual([
    'Spoke [en]: Soup',
    'Spoke [en]: Fish',
    'Spoke [en]: Soup',
  ]);
});

test('Stop ends the whole text, not only its paragraph', async () => {
  const phone = await scanText(textTag('Soup\nFish'));

  await press('Stop');

  expect(phone.isSpeaking()).toBe(false);
});

test.each([
  ['Next paragraph', 'Cake'],
  ['Previous paragraph', 'Soup'],
])('%s skips from the one being spoken', async (name, words) => {
  const phone = await scanText(textTag('Soup\nFish\nCake'));
  await act(phone.finishSpeaking);

  await press(name);

  expect(heard(phone).at(-1)).toBe(`Spoke [en]: ${words}`);
});

test('without a voice for the language, another reads it and the screen says so', async () => {
  const phone = await scanText(textTag('Avaimet', 'fi'));

  expect(heard(phone)).toEqual(['Spoke [default]: Avaimet']);
  expect(screen.getByText(/no voice for this language/)).toBeOnTheScreen();
});

test('without a speech engine, the screen reader gets the text', async () => {
  const phone = await scanText(textTag('Spare keys'), { speechFails: true });

  expect(phone.output).toContain('Announced: Spare keys');
});

test('what else the tag holds is named', async () => {
  const bytes = encodeMessage({
    url: 'https://example.com',
    title: { text: 'Menu', lang: 'en' },
  });

  await scanText({ ...blankTag(), bytes });

  expect(
    screen.getByText('This tag holds: text, a web link.'),
  ).toBeOnTheScreen();
});

describe('Use this tag for a memo', () => {
  test('it asks before it opens Record', async () => {
    const phone = await scanText(textTag('Spare keys'));

    await press('Use this tag for a memo');

    expect(phone.alerts).toMatchObject([{ title: 'Erase this tag’s text?' }]);
    expect(heading('New memo')).toBeOnTheScreen();
  });

  test('it needs a plan', async () => {
    await scanText(textTag('Spare keys'), { entitlement: 'expired' });

    await press('Use this tag for a memo');

    expect(heading('Keep recording')).toBeOnTheScreen();
  });

  test('it is not offered for a locked tag', async () => {
    await scanText(lockedTag(textTag('Spare keys')));

    expect(screen.getByText('Spare keys')).toBeOnTheScreen();
    expect(button('Use this tag for a memo')).toBeNull();
  });
});
