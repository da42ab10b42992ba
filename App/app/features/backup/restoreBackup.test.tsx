import { screen } from '@testing-library/react-native';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import {
  backupOf,
  chooseFile,
  leaveSettings,
  openAppRestoredFrom,
  restore,
} from '@dev/testing/backup';
import { openTab, press, restart } from '@dev/testing/driveApp';
import { heard, openApp, scan } from '@dev/testing/journeys';
import { tagOf } from '@dev/testing/memos';
import { removeAudio } from '@app/features/memos/audioFiles';

const onePill = sampleMemo(1, { title: 'One pill' });
/** Its recording has the same file name as the older one's. */
const twoPills = sampleMemo(1, {
  title: 'Two pills',
  updatedAt: '2027-01-05T09:00:00.000Z',
});

test('Restore announces how many memos were added, updated and kept', async () => {
  const phone = await openAppRestoredFrom(backupOf([onePill, sampleMemo(2)]));

  await restore(
    phone,
    backupOf([twoPills, sampleMemo(2), sampleMemo(3), sampleMemo(4)]),
  );

  expect(phone.output.at(-1)).toBe(
    'Announced: Restore finished. Added: 2. Updated: 1. Kept: 1.',
  );
});

test.each([
  ['older', onePill, twoPills],
  ['newer', twoPills, onePill],
])(
  'a tag plays the newer recording if the %s was restored first',
  async (_age, first, second) => {
    const phone = await openAppRestoredFrom(backupOf([first]));
    await restore(phone, backupOf([second]));
    await restart(phone);

    await scan(phone, tagOf(onePill));

    expect(heard(phone)).toEqual(['Played: Two pills']);
  },
);

test('restoring the same file again keeps every memo as it is', async () => {
  const phone = await openAppRestoredFrom(backupOf([onePill]));
  const file = backupOf([twoPills, sampleMemo(2)]);
  await restore(phone, file);

  await chooseFile(phone, file);

  expect(screen.getByText(/Added: 0. Updated: 0. Kept: 2./)).toBeOnTheScreen();
});

test('Undo brings back the recording that Restore displaced', async () => {
  const phone = await openAppRestoredFrom(backupOf([onePill]));
  await restore(phone, backupOf([twoPills]));
  await leaveSettings();
  await press(/^Two pills/);

  await press('Undo replace');
  await press('Play');

  expect(heard(phone)).toEqual(['Played: One pill']);
});

test.each([
  ['recording is gone', services => removeAudio(services, [onePill.audioPath])],
  [
    'record cannot be read',
    ({ storage }) => storage.set({ [`memo/${onePill.id}`]: '{' }),
  ],
])('Restore repairs a memo whose %s', async (_fault, damage) => {
  const phone = await openAppRestoredFrom(backupOf([onePill]));
  await damage(phone.services);
  await restart(phone);

  await restore(phone, backupOf([onePill]));
  await leaveSettings();
  await scan(phone, tagOf(onePill));

  expect(heard(phone)).toEqual(['Played: One pill']);
});

test('a long restore shows and announces that it is at work', async () => {
  const phone = await openApp();
  phone.services.zip.unpack = () => new Promise(() => {});

  await restore(phone, backupOf([onePill]));

  expect(
    screen.getByRole('progressbar', { name: 'Restoring…' }),
  ).toBeOnTheScreen();
  expect(phone.output.at(-1)).toBe('Announced: Restoring…');
});

test.each([
  ['is open', new Promise(() => {})],
  ['is cancelled', Promise.resolve(false)],
])('nothing is announced when the file picker %s', async (_state, answer) => {
  const phone = await openApp();
  phone.services.documents.pickZip = () => answer;
  await openTab('Settings');
  await press('Restore');

  await press('Choose a file');

  expect(phone.output).toEqual([]);
});
