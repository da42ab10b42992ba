import { screen } from '@testing-library/react-native';

import stored from '@dev/fixtures/phone-v1.json';
import { createTestServer } from '@dev/standIns/server/createTestServer';
import { blankTag } from '@dev/standIns/tags';
import { fixture, openAppRestoredFrom } from '@dev/testing/backup';
import {
  button,
  heading,
  launch,
  newPhone,
  openTab,
  press,
} from '@dev/testing/driveApp';
import { heard, saveTo, scan } from '@dev/testing/journeys';
import { rescan } from '@dev/testing/recording';
import { requestsTo } from '@dev/testing/sharing';

// The fixtures' README lists what each tag is.
function tagNamed(name) {
  return { ...blankTag(), ...stored.tags.find(tag => tag.name === name) };
}

async function openUpdatedApp(options) {
  const phone = newPhone(options);
  const { cache, files, storage } = phone.services;
  await storage.set(stored.storage);
  await cache.set(stored.cache);
  await files.makeFolder(`${files.documentsFolder}/audio`);
  for (const [path, words] of Object.entries(stored.files))
    await files.writeText(`${files.documentsFolder}/${path}`, words);
  await launch(phone);
  return phone;
}

test.each([
  ['titled', 'Played: One pill every morning'],
  ['untitled', 'Played: Spare keys to the shed'],
  ['typed', 'Spoke [en]: Wash at 30 degrees'],
  ['replaced', 'Played: Twelve units'],
  ['locked', 'Played: Bleach, do not drink'],
  ['shared', 'Played: Water twice a week'],
  ['revoking', 'Played: Half a tin a day'],
  ['movedTo', 'Played: Plain flour'],
  ['received', 'Played: Two drops in each eye'],
  ['outdated', 'Played: Half a tablet'],
  ['renewing', 'Played: Two puffs'],
  ['movingTo', 'Played: Basmati rice'],
  ['beingReplaced', 'Played: Black tea'],
  ['draftWritten', 'Played: Runny honey'],
])('the %s tag still plays', async (name, sound) => {
  const phone = await openUpdatedApp();

  await scan(phone, tagNamed(name));

  expect(heard(phone)).toEqual([sound]);
});

test('no record is reported as unreadable', async () => {
  await openUpdatedApp();

  expect(heading('My tags')).toBeOnTheScreen();
  expect(screen.queryByText(/can’t be read/)).toBeNull();
});

test('a memo received from a nearby phone can be changed like any other', async () => {
  const phone = await openUpdatedApp();

  await scan(phone, tagNamed('received'));

  expect(button(/^Replace recording/)).toBeOnTheScreen();
});

test('the recording behind Undo comes back', async () => {
  const phone = await openUpdatedApp();
  await scan(phone, tagNamed('replaced'));

  await press(/^Undo/);

  expect((await rescan(phone, tagNamed('replaced'))).at(-1)).toBe(
    'Played: Ten units',
  );
});

test('a deleted memo comes back', async () => {
  const phone = await openUpdatedApp();
  await scan(phone, tagNamed('deleted'));

  await press(/^Undo delete/);

  expect((await rescan(phone, tagNamed('deleted'))).at(-1)).toBe(
    'Played: Lentil soup',
  );
});

test.each([
  ['draftTarget', 'Played: Strawberry jam'],
  ['draftTyped', 'Spoke [en]: Tax papers for 2026'],
])('the draft for the %s tag can be saved to it', async (name, sound) => {
  const phone = await openUpdatedApp();
  const tag = tagNamed(name);
  await scan(phone, tag);

  await saveTo(phone, tag);

  expect(await rescan(phone, tag)).toEqual([sound]);
});

test('a waiting revocation is sent', async () => {
  const phone = await openUpdatedApp({ server: createTestServer() });

  expect(requestsTo(phone, 'DELETE /shares')).toHaveLength(1);
});

test('the settings are kept', async () => {
  await openUpdatedApp();

  await openTab('Settings');

  expect(button('Speech rate, Fast')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Write titles/ })).toBeChecked();
});

test('a place saved for offline use is shown', async () => {
  const phone = await openUpdatedApp({ offline: true });

  await scan(phone, tagNamed('menu'));

  expect(screen.getByText(/^Saved copy from 5 January/)).toBeOnTheScreen();
});

test.each([
  ['nearbyVoice', 'Played: One spoon at night'],
  ['nearbyTyped', 'Spoke [en]: Contains nuts'],
])(
  'a file sent from a nearby phone restores the %s memo',
  async (name, sound) => {
    const phone = await openAppRestoredFrom(fixture('nearby-v1.zip'));

    await scan(phone, tagNamed(name));

    expect(heard(phone)).toEqual([sound]);
  },
);
