import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import { button, kill, launch, press, restart } from '@dev/testing/driveApp';
import { labelTag, lastAnnouncement, scan } from '@dev/testing/journeys';
import {
  openAppWith,
  PILLS,
  SOUP,
  storedAudio,
  tagOf,
} from '@dev/testing/memos';

describe('an unreadable record', () => {
  const KEY = `memo/${PILLS.id}`;
  const DAMAGED = JSON.stringify(PILLS).slice(0, -1);

  async function openWithDamagedPills() {
    const phone = await openAppWith([PILLS, SOUP]);
    await phone.services.storage.set({ [KEY]: DAMAGED });
    await restart(phone);
    return phone;
  }

  test('it is reported', async () => {
    const phone = await openWithDamagedPills();

    expect(lastAnnouncement(phone)).toMatch(/^1 memo can’t be read/);
  });

  test('Home offers Restore', async () => {
    await openWithDamagedPills();

    expect(button(/A backup may repair it/)).toBeOnTheScreen();
  });

  test('its tag offers Restore', async () => {
    const phone = await openWithDamagedPills();

    await scan(phone, tagOf(PILLS));

    expect(button('Restore a backup')).toBeOnTheScreen();
  });

  test('it hides no other memo', async () => {
    await openWithDamagedPills();

    expect(button(/^Soup/)).toBeOnTheScreen();
  });

  test('it is kept, with its recording', async () => {
    const phone = await openWithDamagedPills();

    expect(await phone.services.storage.get(KEY)).toBe(DAMAGED);
    expect(await storedAudio(phone)).toContain(PILLS.audioPath);
  });

  test('its tag is not taken for another phone’s', async () => {
    const phone = await openWithDamagedPills();

    await scan(phone, tagOf(PILLS));

    expect(lastAnnouncement(phone)).toMatch(/^This tag’s memo is damaged/);
    expect(button('Replace')).toBeNull();
  });
});

test('a library that failed to load can be tried again', async () => {
  const phone = await openAppWith([PILLS]);
  kill(phone);
  const failing = jest
    .spyOn(phone.services.storage, 'keys')
    .mockRejectedValue(new Error('Busy'));
  await launch(phone);
  failing.mockRestore();

  await press('Try again');

  expect(button(/^Pills/)).toBeOnTheScreen();
});

test('a save writes no more bytes among 500 memos than beside one', async () => {
  async function bytesOfSaveAmong(count) {
    const phone = await openAppWith(
      Array.from({ length: count }, (_, number) => sampleMemo(number)),
    );
    const writes = jest.spyOn(phone.services.storage, 'set');
    await labelTag(phone, 'Rice');
    kill(phone);
    return JSON.stringify(writes.mock.calls).length;
  }

  const besideOne = await bytesOfSaveAmong(1);
  const amongMany = await bytesOfSaveAmong(500);

  expect(besideOne).toBeGreaterThan(JSON.stringify(PILLS).length);
  expect(amongMany).toBe(besideOne);
});
