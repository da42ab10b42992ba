import { screen } from '@testing-library/react-native';

import {
  blankTag,
  encodeMessage,
  lockedTag,
  textTag,
} from '@dev/standIns/tags';
import { act, button, heading, hold, press } from '@dev/testing/driveApp';
import { heard, openApp, scan } from '@dev/testing/journeys';
import { createScreenReaderUser } from '@dev/testing/screenReaderUser';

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

test('Japanese with a wrong language code gets a Japanese voice and no notice', async () => {
  const phone = await scanText(textTag('しょうゆ', 'jp'));

  expect(heard(phone)).toEqual(['Spoke [ja]: しょうゆ']);
  expect(screen.queryByText(/no voice/)).toBeNull();
});

test('a heading is spoken without its mark', async () => {
  const phone = await scanText(textTag('# Starters\nSoup'));

  expect(heard(phone)).toEqual(['Spoke [en]: Starters']);
});

test('a long text says when it has ended', async () => {
  const phone = await scanText(textTag('Soup\nFish'));

  await act(phone.finishSpeaking);
  await act(phone.finishSpeaking);

  expect(heard(phone).at(-1)).toBe('Spoke [en]: End of text.');
});

test.each([
  ['a short text', 'Soup'],
  ['a long text', 'Soup\nFish'],
])('Scan next leads from %s to the next tag', async (_name, text) => {
  const phone = await scanText(textTag(text));

  await press('Scan next');
  await hold(phone, textTag('Spare keys'));

  expect(heard(phone).at(-1)).toBe('Spoke [en]: Spare keys');
});

test.each([
  ['Replay', 1],
  ['Scan next', 2],
])('with a screen reader, %s takes %i gestures', async (name, gestures) => {
  const phone = await scanText(textTag('Spare keys'));
  const user = createScreenReaderUser(phone);
  await act(phone.finishSpeaking);

  await user.activate(name);

  expect(user.gestures()).toBe(gestures);
});

describe('when TalkBack cancels the speech', () => {
  async function interruptAtFish() {
    const phone = await scanText(textTag('Soup\nFish\nCake'));
    await act(phone.finishSpeaking);
    await act(phone.interruptSpeaking);
    return phone;
  }

  test('the next paragraph does not start', async () => {
    const phone = await interruptAtFish();

    expect(phone.isSpeaking()).toBe(false);
  });

  test.each([
    ['Continue', 'Fish'],
    ['Replay', 'Soup'],
  ])('%s goes on from %s', async (name, words) => {
    const phone = await interruptAtFish();

    await press(name);

    expect(heard(phone).slice(2)).toEqual([`Spoke [en]: ${words}`]);
  });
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

test('a text with an unknown language code is spoken in the app’s language', async () => {
  const phone = await openApp();

  await scan(phone, textTag('Spare keys', 'xx'));

  expect(heard(phone)).toEqual(['Spoke [en]: Spare keys']);
});
