import { millisecondsInHour } from 'date-fns/constants';

import { createTestPhone } from '@dev/standIns/createTestPhone';
import { BELL, MENU, serverWith } from '@dev/testing/places';

import keepVenueOffline from './keepVenueOffline';
import { readVenueCopies, readVenues } from './venueCopies';

function setUp(items) {
  const server = serverWith(items);
  const phone = createTestPhone({ server });
  const { cache } = phone.services;
  const { services } = phone;
  return { server, phone, cache, services };
}

function exhibits(count, text = 'An exhibit.') {
  return Array.from({ length: count }, (_, index) => ({
    ...BELL,
    id: `item-${index}`,
    text: { en: text },
  }));
}

test.each([
  ['a venue of several pages is kept whole', exhibits(250), 250],
  ['at most 2,000 items are kept', exhibits(2001), 2000],
  [
    'at most two million characters are kept',
    exhibits(101, 'a'.repeat(20_000)),
    100,
  ],
])('%s', async (_name, items, count) => {
  const { cache, services } = setUp(items);

  await keepVenueOffline(services, 'museum', 'en');

  const [venue] = await readVenues(cache);
  expect(venue.placeIds).toHaveLength(count);
});

test('a venue is kept in the visitor’s language', async () => {
  const { cache, services } = setUp([BELL]);

  await keepVenueOffline(services, 'museum', 'de');

  expect(await readVenueCopies(cache, 'bell')).toMatchObject([
    { lang: 'de', text: BELL.text.de },
  ]);
});

test('two scans in a row fetch the venue once', async () => {
  const { phone, services } = setUp([BELL]);

  await Promise.all([
    keepVenueOffline(services, 'museum', 'en'),
    keepVenueOffline(services, 'museum', 'en'),
  ]);

  expect(phone.requests).toHaveLength(1);
});

test('a visit six hours later drops what the venue has withdrawn', async () => {
  const { server, cache, services } = setUp([BELL, MENU]);
  await keepVenueOffline(services, 'museum', 'en');
  server.putPlace({ ...MENU, active: false });
  jest.advanceTimersByTime(6 * millisecondsInHour);

  await keepVenueOffline(services, 'museum', 'en');

  expect(await readVenueCopies(cache, 'menu')).toEqual([]);
});

test('a failed refresh leaves the earlier copies', async () => {
  const { server, cache, services } = setUp([BELL]);
  await keepVenueOffline(services, 'museum', 'en');
  jest.advanceTimersByTime(6 * millisecondsInHour);
  server.failNext(503);

  await expect(keepVenueOffline(services, 'museum', 'en')).rejects.toThrow();

  expect(await readVenueCopies(cache, 'bell')).toHaveLength(1);
});

test('a sixth venue frees the storage of the first', async () => {
  const items = exhibits(6).map(item => ({ ...item, venueId: item.id }));
  const { cache, services } = setUp(items);

  for (const { venueId } of items)
    await keepVenueOffline(services, venueId, 'en');

  const keys = (await cache.keys()).join();
  expect(keys).not.toContain('item-0');
  expect(keys).toContain('item-1');
});
