import { screen } from '@testing-library/react-native';

import {
  act,
  choices,
  choose,
  openTab,
  press,
  restart,
} from '@dev/testing/driveApp';
import { goHome, heard, scan } from '@dev/testing/journeys';
import {
  BELL,
  chooseLanguage,
  enterMuseum,
  placeTag,
  scanAndHear,
} from '@dev/testing/places';

const ANCHOR = {
  ...BELL,
  id: 'anchor',
  title: { en: 'The anchor', de: 'Der Anker' },
};

async function openBell() {
  const { phone, server } = await enterMuseum();
  server.putPlace(ANCHOR);
  await scan(phone, placeTag(BELL));
  return { phone, server };
}

async function chooseGermanEarlier() {
  const { phone, server } = await openBell();
  await chooseLanguage('Deutsch');
  await goHome();
  phone.output.length = 0;
  return { phone, server };
}

test('the chosen language is spoken', async () => {
  const { phone } = await openBell();

  await chooseLanguage('Deutsch');

  expect(heard(phone)).toEqual([
    'Spoke [en]: The fog bell',
    'Spoke [de]: Die Nebelglocke',
  ]);
  expect(phone.isSpeaking()).toBe(true);
});

test('the venue’s other items speak the chosen language, also after a restart', async () => {
  const { phone } = await chooseGermanEarlier();
  await restart(phone);

  await scan(phone, placeTag(ANCHOR));

  expect(heard(phone)).toEqual(['Spoke [de]: Der Anker']);
});

test('the venue’s other items speak the chosen language offline', async () => {
  const { phone } = await chooseGermanEarlier();
  await act(() => phone.set({ offline: true }));

  await scanAndHear(phone, ANCHOR);

  expect(heard(phone)).toContain('Spoke [de]: Der Anker');
});

test('an item that the venue has added since speaks the chosen language', async () => {
  const { phone, server } = await chooseGermanEarlier();
  const added = { ...ANCHOR, id: 'added' };
  server.putPlace(added);

  await scan(phone, placeTag(added));

  expect(heard(phone)).toEqual(['Spoke [de]: Der Anker']);
});

test('another venue speaks the app’s language', async () => {
  const { phone, server } = await chooseGermanEarlier();
  const elsewhere = { ...ANCHOR, id: 'elsewhere', venueId: 'shipyard' };
  server.putPlace(elsewhere);

  await scan(phone, placeTag(elsewhere));

  expect(heard(phone)).toEqual(['Spoke [en]: The anchor']);
});

test('changing the app’s language clears the choice', async () => {
  const { phone } = await chooseGermanEarlier();
  await openTab('Settings');
  await press(/^Language/);
  await choose('English');
  await restart(phone);

  await scan(phone, placeTag(ANCHOR));

  expect(heard(phone)).toEqual(['Spoke [en]: The anchor']);
});

test('offline, the list marks a language that is not saved', async () => {
  const { phone } = await openBell();
  await act(() => phone.set({ offline: true }));

  await press(/^Language/);

  const [english, german] = choices();
  expect(english).toHaveAccessibleName('English');
  expect(german).toHaveAccessibleName('Deutsch, Not saved');
});

test('offline, choosing a language that is not saved says so', async () => {
  const { phone } = await openBell();
  await act(() => phone.set({ offline: true }));

  await chooseLanguage('Deutsch');

  expect(screen.getByText(/^Deutsch is not saved/)).toBeOnTheScreen();
  expect(heard(phone).at(-1)).toMatch('Spoke [en]: Deutsch is not saved');
});
