import { fireEvent, screen } from '@testing-library/react-native';

import {
  blankTag,
  lockedTag,
  unformattedTag,
  unsupportedTag,
} from '@dev/standIns/tags';
import { act, button, heading, hold, press, wait } from '@dev/testing/driveApp';
import { lastAnnouncement, openApp } from '@dev/testing/journeys';
import { openRecordWithTake } from '@dev/testing/recording';

const PROMPT = 'Hold your phone near the tag again to save.';

async function pressSave(reading) {
  const { phone } = await openRecordWithTake('Aspirin', { reading });
  await press('Save');
  return phone;
}

test('the sheet shows and announces what to do', async () => {
  const phone = await pressSave('always');

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  expect(phone.output.at(-1)).toBe(`Announced: ${PROMPT}`);
});

test('the heading says what the hold is for', async () => {
  await pressSave('always');

  expect(heading('Save to the tag')).toBeOnTheScreen();
});

test('a second hold on Android begins with lifting the phone', async () => {
  const phone = await pressSave('always');

  expect(screen.getByText('Lift your phone first.')).toBeOnTheScreen();
  expect(phone.output.at(-2)).toBe('Announced: Lift your phone first.');
});

test('a phone that has its own sheet gets the words and no second sheet', async () => {
  const phone = await pressSave('systemSheet');

  expect(screen.queryByText(PROMPT)).toBeNull();
  expect(phone.output.at(-1)).toBe(`Scan sheet: ${PROMPT}`);
});

test('Cancel ends the wait without a failure', async () => {
  const phone = await openApp({ reading: 'always' });
  await press('Scan tag');

  await press('Cancel scan');

  expect(phone.isWaitingForTag()).toBe(false);
  expect(phone.cues).not.toContain('failed');
});

test('Cancel is announced', async () => {
  const phone = await pressSave('always');

  await press('Cancel scan');

  expect(phone.output.at(-1)).toBe('Announced: Cancelled.');
});

test('a tremor’s second press of Save does not cancel', async () => {
  const phone = await pressSave('always');

  await act(() => fireEvent.press(button('Cancel scan')));

  expect(phone.isWaitingForTag()).toBe(true);
});

test('after a minute without a tag the sheet closes and says so', async () => {
  const phone = await pressSave('always');

  await wait(60_000);

  expect(button('Save')).toBeOnTheScreen();
  expect(phone.output.at(-1)).toMatch(/^Announced: No tag found. Lift/);
});

test('an iPhone gives the reason for a failure once', async () => {
  const phone = await pressSave('systemSheet');

  await hold(phone, blankTag());

  expect(phone.output.filter(line => /different tag/.test(line))).toHaveLength(
    1,
  );
});

test.each([
  [
    'a locked tag',
    'always',
    lockedTag(),
    /^Write failed.*is locked, so use another tag/,
  ],
  [
    'an unsupported tag',
    'always',
    unsupportedTag(),
    /^This tag can't be used.*kind of tag. Use/,
  ],
  [
    'an unformatted tag on an iPhone',
    'systemSheet',
    unformattedTag(),
    /^This tag can't be used.*not formatted.*Use/,
  ],
])(
  'saving to %s gives the cause and the next step',
  async (_name, reading, tag, words) => {
    const phone = await pressSave(reading);

    await hold(phone, tag);

    expect(lastAnnouncement(phone)).toMatch(words);
  },
);

test('a save’s "NFC is off" goes once NFC is on again', async () => {
  const phone = await pressSave('always');
  await act(() => phone.set({ nfc: 'off' }));

  await act(() => phone.set({ nfc: 'on' }));

  expect(screen.queryByText(/NFC is off/)).toBeNull();
});
