import { fireEvent, screen } from '@testing-library/react-native';

import { act, button, press, wait } from '@dev/testing/driveApp';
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

test('a phone that has its own sheet gets the words and no second sheet', async () => {
  const phone = await pressSave('systemSheet');

  expect(screen.queryByText(PROMPT)).toBeNull();
  expect(phone.output.at(-1)).toBe(`Scan sheet: ${PROMPT}`);
});

test('Cancel ends the wait without a failure', async () => {
  const phone = await pressSave('always');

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
  expect(phone.output.at(-1)).toMatch(/^Announced: No tag found/);
});
