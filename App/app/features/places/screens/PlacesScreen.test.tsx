import { screen } from '@testing-library/react-native';

import { button, openTab, press, restart } from '@dev/testing/driveApp';
import { goHome, heard, scan } from '@dev/testing/journeys';
import {
  BELL,
  chooseLanguage,
  enterMuseum,
  MENU,
  placeTag,
  visitEarlier,
} from '@dev/testing/places';

test('before any visit, Places says what to do', async () => {
  await enterMuseum();

  await openTab('Places');

  expect(screen.getByText(/^No places yet/)).toBeOnTheScreen();
});

test('a visited place can be heard from the list after a restart', async () => {
  const { phone } = await enterMuseum();
  await visitEarlier(phone, BELL);
  await restart(phone);
  await openTab('Places');

  await press(/^The fog bell/);

  expect(heard(phone)).toEqual(['Spoke [en]: The fog bell']);
});

test('a place heard in two languages is listed once, in the later', async () => {
  const { phone } = await enterMuseum();
  await scan(phone, placeTag(BELL));
  await chooseLanguage('Deutsch');
  await goHome();

  await openTab('Places');

  expect(
    screen.getByRole('button', { name: /Harbour Museum/ }),
  ).toHaveAccessibleName(/^Die Nebelglocke/);
});

test('a row opens in the language it shows, not the one chosen since', async () => {
  const { phone, server } = await enterMuseum();
  const anchor = { ...BELL, id: 'anchor', title: { en: 'The anchor' } };
  server.putPlace(anchor);
  await visitEarlier(phone, BELL);
  await scan(phone, placeTag(anchor));
  await chooseLanguage('Deutsch');
  await goHome();
  await openTab('Places');

  await press(/^The fog bell/);

  expect(heard(phone).at(-1)).toBe('Spoke [en]: The fog bell');
});

test('a scan of another item takes a hidden place off the list', async () => {
  const { phone, server } = await enterMuseum();
  await visitEarlier(phone, MENU);
  server.putPlace({ ...MENU, active: false });
  await visitEarlier(phone, BELL);

  await openTab('Places');

  expect(button(/^The fog bell/)).toBeOnTheScreen();
  expect(button(/^Café menu/)).toBeNull();
});
