import { screen } from '@testing-library/react-native';

import { textTag, tooSmallTag, unsupportedTag } from '@dev/standIns/tags';
import {
  act,
  button,
  heading,
  hold,
  press,
  type,
  wait,
} from '@dev/testing/driveApp';
import { heard } from '@dev/testing/journeys';
import { linkOf, openAppWith, PILLS, SOUP, tagOf } from '@dev/testing/memos';

const WOBBLE_MS = 600;

function openListeningApp() {
  return openAppWith([PILLS, SOUP], { reading: 'always' });
}

test('each touch plays its memo, with no button pressed', async () => {
  const phone = await openListeningApp();

  await hold(phone, tagOf(PILLS));
  await hold(phone, tagOf(SOUP));

  expect(heard(phone)).toEqual(['Played: Pills', 'Played: Soup']);
});

test('a touch is marked by a sound and a vibration', async () => {
  const phone = await openListeningApp();

  await hold(phone, tagOf(PILLS));

  expect(phone.cues).toEqual(['found']);
  expect(phone.vibrations).toEqual(['found']);
});

test('a tag that keeps wobbling plays once', async () => {
  const phone = await openListeningApp();
  await hold(phone, tagOf(PILLS));

  await wait(WOBBLE_MS);
  await act(() => phone.hold(tagOf(PILLS)));
  await wait(WOBBLE_MS);
  await act(() => phone.hold(tagOf(PILLS)));

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('a touch that is reported as a tag and as a link plays once', async () => {
  const phone = await openListeningApp();
  await hold(phone, tagOf(PILLS));

  await act(() => phone.openLink(linkOf(PILLS)));

  expect(heard(phone)).toEqual(['Played: Pills']);
});

test('a deliberate second touch plays again', async () => {
  const phone = await openListeningApp();
  await hold(phone, tagOf(PILLS));

  await hold(phone, tagOf(PILLS));

  expect(heard(phone)).toEqual(['Played: Pills', 'Played: Pills']);
});

test('another tag touched at once takes over', async () => {
  const phone = await openListeningApp();
  await hold(phone, tagOf(PILLS));

  await act(() => phone.hold(tagOf(SOUP)));

  expect(phone.playback().words).toBe('Soup');
  expect(heading('Soup')).toBeOnTheScreen();
});

test('a tag that plays nothing stops the memo before it', async () => {
  const phone = await openListeningApp();
  await hold(phone, tagOf(PILLS));

  await hold(phone, tooSmallTag());

  expect(phone.playback()).toBeNull();
});

test('one Back leads home after several touches', async () => {
  const phone = await openListeningApp();
  await hold(phone, tagOf(PILLS));
  await hold(phone, textTag('Spare keys'));
  await hold(phone, tagOf(SOUP));

  await press(/^Back( to My tags)?$/);

  expect(button('Scan tag')).toBeOnTheScreen();
});

test('a bank card in the phone’s case does not interrupt a memo', async () => {
  const phone = await openListeningApp();
  await hold(phone, tagOf(PILLS));

  await hold(phone, unsupportedTag());

  expect(phone.playback().words).toBe('Pills');
});

test('a touch while editing plays, and keeps what was typed', async () => {
  const phone = await openListeningApp();
  await press(/^Pills/);
  await press(/^Edit title/);
  await type('Title (optional)', 'Evening pills');

  await hold(phone, tagOf(SOUP));
  await press('Back');

  expect(heard(phone)).toEqual(['Played: Soup']);
  expect(screen.getByDisplayValue('Evening pills')).toBeOnTheScreen();
});

test('a touch in Label several plays without leaving the batch', async () => {
  const phone = await openListeningApp();
  await press('Label several');

  await hold(phone, tagOf(SOUP));

  expect(phone.playback().words).toBe('Soup');
  expect(heading('Label several')).toBeOnTheScreen();
});

test('a touch is ignored while a question is open', async () => {
  const phone = await openListeningApp();
  phone.answerAlerts(new Promise(() => {}));
  await press(/^Pills/);
  await press(/^Delete/);

  await hold(phone, tagOf(SOUP));

  expect(heading('Pills')).toBeOnTheScreen();
});

test('a touch plays again once the question is answered', async () => {
  const phone = await openListeningApp();
  phone.answerAlerts(false);
  await press(/^Pills/);
  await press(/^Delete/);

  await hold(phone, tagOf(SOUP));

  expect(heard(phone)).toEqual(['Played: Soup']);
});
