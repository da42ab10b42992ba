import { screen } from '@testing-library/react-native';

import { act, button, press } from '@dev/testing/driveApp';
import { heard, scan } from '@dev/testing/journeys';
import {
  BELL,
  enterMuseum,
  hearToEnd,
  MENU,
  placeTag,
} from '@dev/testing/places';

const MORE = 'More at this venue';

test('the list has the venue’s other items', async () => {
  const { phone } = await enterMuseum();
  await scan(phone, placeTag(BELL));

  await press(MORE);

  expect(button('Café menu')).toBeOnTheScreen();
  expect(button('The fog bell')).toBeNull();
});

test('offline, an item can be heard without its tag', async () => {
  const { phone } = await enterMuseum();
  await scan(phone, placeTag(MENU));
  await act(() => phone.set({ offline: true }));
  await press(MORE);

  await press('The fog bell');
  await hearToEnd(phone);

  expect(heard(phone).at(-1)).toBe('Spoke [en]: It rang in fog.');
});

test('the list fills once the venue has arrived', async () => {
  const { phone, server } = await enterMuseum();
  const sendVenue = server.hangNext('GET /venues');
  await scan(phone, placeTag(BELL));
  await press(MORE);

  await act(sendVenue);

  expect(await screen.findByText('Café menu')).toBeOnTheScreen();
});

test('a venue that did not arrive asks for the internet', async () => {
  const { phone, server } = await enterMuseum();
  server.failNext(503, 'GET /venues');
  await scan(phone, placeTag(BELL));
  await act(() => phone.set({ offline: true }));

  await press(MORE);

  expect(await screen.findByText(/^Connect to the internet/)).toBeOnTheScreen();
});

test('a venue with one item says that there is nothing else', async () => {
  const { phone, server } = await enterMuseum();
  server.putPlace({ ...MENU, active: false });
  await scan(phone, placeTag(BELL));

  await press(MORE);

  expect(screen.getByText(/has nothing else/)).toBeOnTheScreen();
});

test('going from item to item does not pile up screens', async () => {
  const { phone } = await enterMuseum();
  await scan(phone, placeTag(BELL));
  await press(MORE);
  await press('Café menu');
  await press(MORE);

  await press('Back');

  expect(button('Back to My tags')).toBeOnTheScreen();
});
