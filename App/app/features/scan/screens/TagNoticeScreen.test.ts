import { screen } from '@testing-library/react-native';

import { lockedTag } from '@dev/standIns/tags';
import { backupOf, chooseFile } from '@dev/testing/backup';
import { button, heading, newPhone, press } from '@dev/testing/driveApp';
import {
  goHome,
  heard,
  lastAnnouncement,
  launchToHome,
  openApp,
  recordTake,
  scan,
} from '@dev/testing/journeys';
import { openAppWith, PILLS, tagOf } from '@dev/testing/memos';

describe('another phone’s tag', () => {
  test('it is announced', async () => {
    const phone = await openApp();

    await scan(phone, tagOf(PILLS));

    expect(lastAnnouncement(phone)).toMatch(
      /^This tag belongs to another phone/,
    );
  });

  test.each(['Scan tag', 'Restore a backup', 'Family'])(
    'it offers %s',
    async name => {
      const phone = await openApp();

      await scan(phone, tagOf(PILLS));

      expect(button(name)).toBeOnTheScreen();
    },
  );

  test('restoring its memo from there and going back opens the memo', async () => {
    const phone = await openApp();
    await scan(phone, tagOf(PILLS));
    await press('Restore a backup');
    await chooseFile(phone, backupOf([PILLS]));

    await press('Back');

    expect(heading('Pills')).toBeOnTheScreen();
  });

  test('Replace asks before it opens Record', async () => {
    const phone = await openApp();
    await scan(phone, tagOf(PILLS));

    await press('Replace');

    expect(phone.alerts).toMatchObject([
      { title: 'Replace another phone’s tag?' },
    ]);
    expect(heading('New memo')).toBeOnTheScreen();
  });

  test('a locked one offers no Replace', async () => {
    const phone = await openApp();

    await scan(phone, lockedTag(tagOf(PILLS)));

    expect(screen.getByText(/The tag is locked/)).toBeOnTheScreen();
    expect(button('Replace')).toBeNull();
  });
});

describe('a deleted memo’s tag', () => {
  const DELETED = { ...PILLS, deletedAt: '2027-01-05T09:00:00.000Z' };

  test('it says so instead of playing', async () => {
    const phone = await openAppWith([DELETED]);

    await scan(phone, tagOf(DELETED));

    expect(heard(phone)).toEqual([]);
    expect(lastAnnouncement(phone)).toMatch(/^This tag’s memo was deleted/);
  });

  test('it offers a new recording', async () => {
    const phone = await openAppWith([DELETED]);

    await scan(phone, tagOf(DELETED));

    expect(button('Record a new memo')).toBeOnTheScreen();
  });

  test('Undo delete opens the memo again', async () => {
    const phone = await openAppWith([DELETED]);
    await scan(phone, tagOf(DELETED));

    await press('Undo delete');

    expect(heading('Pills')).toBeOnTheScreen();
  });

  test('a locked one plays the memo that is newly recorded for it', async () => {
    const phone = await openAppWith([DELETED]);
    const tag = lockedTag(tagOf(DELETED));
    await scan(phone, tag);
    await press('Record a new memo');
    await recordTake(phone, 'Vitamins');
    await press('Save');
    await goHome();

    await scan(phone, tag);

    expect(heard(phone)).toEqual(['Played: Vitamins']);
  });
});

test('a damaged memo’s tag says so, and cannot be recorded over', async () => {
  const phone = newPhone();
  await phone.services.storage.set({
    [`memo/${PILLS.id}`]: JSON.stringify(PILLS).slice(0, -1),
  });
  await launchToHome(phone);

  await scan(phone, tagOf(PILLS));

  expect(heading('This tag’s memo is damaged')).toBeOnTheScreen();
  expect(button(/Record|Replace/)).toBeNull();
});
