import { screen } from '@testing-library/react-native';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import {
  backupOf,
  leaveSettings,
  makeBackup,
  openAppRestoredFrom,
  reinstallWith,
} from '@dev/testing/backup';
import { press, restart } from '@dev/testing/driveApp';
import { heard, labelTag, openApp, scan } from '@dev/testing/journeys';
import { openAppWith, PILLS, sharedOnline, SOUP } from '@dev/testing/memos';
import { shareMemo } from '@dev/testing/sharing';
import {
  audioFile,
  audioFolder,
  removeAudio,
} from '@app/features/memos/audioFiles';
import { writeMemos } from '@app/features/memos/memoStorage';

const twoMemos = backupOf([sampleMemo(1), sampleMemo(2)]);

test('a tag plays again after backup, reinstall and restore', async () => {
  const phone = await openApp();
  const tag = await labelTag(phone, 'Eye drops');

  await reinstallWith(phone, await makeBackup(phone));
  await scan(phone, tag);

  expect(heard(phone)).toEqual(['Played: Eye drops']);
});

test('a backup is saved and announced without a plan', async () => {
  const phone = await openAppRestoredFrom(twoMemos, { entitlement: 'expired' });

  await makeBackup(phone);

  expect(phone.output.slice(-3)).toEqual([
    'Saved: Tapeko-backup-2027-01-07.zip',
    'Announced: 2 memos backed up',
    'Announced: Keep the file somewhere safe, away from this phone.',
  ]);
});

test('a backup that the user does not save does not count as made', async () => {
  const phone = await openAppRestoredFrom(twoMemos);
  phone.dismissNextSheet();

  await makeBackup(phone);

  expect(screen.getByText('No backup made yet')).toBeOnTheScreen();
});

test('a full phone says why it can make no backup', async () => {
  const phone = await openAppRestoredFrom(twoMemos);
  phone.set({ diskFull: true });

  await makeBackup(phone);

  expect(screen.getByText(/could not be made.*may be full/)).toBeOnTheScreen();
});

describe('a memo whose recording is gone', () => {
  test('is named as left out', async () => {
    const phone = await openAppRestoredFrom(twoMemos);
    await removeAudio(phone.services, ['take-2.m4a']);

    await makeBackup(phone);

    expect(phone.output.at(-1)).toBe(
      'Announced: 1 memo can’t be played and was left out: Memo 2.',
    );
  });

  test('does not keep the others from being restored', async () => {
    const phone = await openAppRestoredFrom(twoMemos);
    await removeAudio(phone.services, ['take-2.m4a']);

    await reinstallWith(phone, await makeBackup(phone));

    expect(
      screen.getByRole('button', { name: /^Memo \d/ }),
    ).toHaveAccessibleName(/^Memo 1/);
  });

  test('has its share revoked by the phone that restores the backup', async () => {
    const { phone, server } = await shareMemo();
    await phone.services.files.remove(audioFolder(phone.services.files));
    await restart(phone);
    const file = await makeBackup(phone);
    expect(server.liveShares()).toHaveLength(1);

    await reinstallWith(phone, file);

    expect(server.liveShares()).toEqual([]);
  });
});

test.each([
  [
    'recording is unplayable',
    ({ files }) => files.writeText(audioFile(files, SOUP.audioPath), ''),
    'Soup',
  ],
  [
    'record is not valid',
    ({ storage }) => storage.set({ [`memo/${SOUP.id}`]: '{"title":"Soup"}' }),
    'Soup',
  ],
  [
    'record is cut short',
    ({ storage }) => storage.set({ [`memo/${SOUP.id}`]: '{' }),
    'a memo whose name is lost',
  ],
])('a memo whose %s is named as left out', async (_fault, damage, name) => {
  const phone = await openAppWith([PILLS, SOUP]);
  await damage(phone.services);
  await restart(phone);

  await makeBackup(phone);

  expect(screen.getByText('1 memo backed up')).toBeOnTheScreen();
  expect(
    screen.getByText(`1 memo can’t be played and was left out: ${name}.`),
  ).toBeOnTheScreen();
});

describe('the backup reminder', () => {
  const REMINDER = /not backed up/;

  function typedMemos(count: number) {
    return Array.from({ length: count }, (_, index) =>
      sampleMemo(index, { audioPath: null, text: 'Rice' }),
    );
  }

  async function openAppHavingMade(count: number) {
    const phone = await openApp();
    await writeMemos(phone.services.storage, typedMemos(count));
    await restart(phone);
    return phone;
  }

  test('stays away while few memos are at risk', async () => {
    await openAppHavingMade(9);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('leads to Backup once ten memos are in none', async () => {
    await openAppHavingMade(10);

    await press('Back up your memos, 10 memos are not backed up');

    expect(screen.getByText('The file is private')).toBeOnTheScreen();
  });

  test('is gone for good after a backup', async () => {
    const phone = await openAppHavingMade(10);

    await makeBackup(phone);
    await leaveSettings();
    await restart(phone);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('counts memos made after a backup whose clock was a year ahead', async () => {
    const phone = await openApp();
    jest.setSystemTime(new Date(2028, 0, 7));
    await makeBackup(phone);

    await writeMemos(phone.services.storage, typedMemos(10));
    await restart(phone);

    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
  });

  test('appears once a backed-up memo is shared online', async () => {
    const phone = await openAppWith([PILLS]);
    await makeBackup(phone);

    await writeMemos(phone.services.storage, [sharedOnline(PILLS)]);
    await restart(phone);

    expect(screen.getByText('Back up your memos')).toBeOnTheScreen();
  });

  test('goes once the share is in a backup', async () => {
    const phone = await openAppWith([sharedOnline(PILLS)]);

    await makeBackup(phone);
    await leaveSettings();

    expect(screen.queryByText('Back up your memos')).toBeNull();
  });

  test('stays away from a library that has just been restored', async () => {
    await openAppRestoredFrom(backupOf(typedMemos(10)));

    expect(screen.getByText('10 memos')).toBeOnTheScreen();
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});

test('a memo can be saved while a backup is being zipped', async () => {
  const phone = await openAppWith([PILLS]);
  phone.services.zip.pack = () => new Promise(() => {});
  await makeBackup(phone);
  await leaveSettings();

  await labelTag(phone, 'Rice');

  expect(screen.getByRole('button', { name: /^Rice/ })).toBeOnTheScreen();
});
