import { screen } from '@testing-library/react-native';

import { choose, openTab, press, restart } from '@dev/testing/driveApp';
import { goHome, heard, scan } from '@dev/testing/journeys';
import { BELL, enterMuseum, placeTag, visitEarlier } from '@dev/testing/places';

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

  expect(heard(phone)).toEqual(['Spoke [en]: It rang in fog.']);
});

test('a place heard in two languages is listed once, in the later', async () => {
  const { phone } = await enterMuseum();
  await scan(phone, placeTag(BELL));
  await press(/^Language/);
  await choose('Deutsch');
  await goHome();

  await openTab('Places');

  expect(
    screen.getByRole('button', { name: /Harbour Museum/ }),
  ).toHaveAccessibleName(/^Die Nebelglocke/);
});
