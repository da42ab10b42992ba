import { screen } from '@testing-library/react-native';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import {
  backupOf,
  indexText,
  leaveSettings,
  openAppRestoredFrom,
  restore,
  zipOf,
} from '@dev/testing/backup';
import { heading, openTab, press, restart, type } from '@dev/testing/driveApp';
import { goHome, heard, openApp, scan } from '@dev/testing/journeys';
import { openMemo, storedAudio, tagOf } from '@dev/testing/memos';
import { audioFile, removeAudio } from '@app/features/memos/audioFiles';

const onePill = sampleMemo(1, { title: 'One pill' });
/** Its recording has the same file name as the older one's. */
const twoPills = sampleMemo(1, {
  title: 'Two pills',
  updatedAt: '2027-01-05T09:00:00.000Z',
});

test('Restore says how many memos it added or changed', async () => {
  const phone = await openAppRestoredFrom(backupOf([onePill, sampleMemo(2)]));

  await restore(
    phone,
    backupOf([twoPills, sampleMemo(2), sampleMemo(3), sampleMemo(4)]),
  );

  expect(heading('3 memos restored')).toBeOnTheScreen();
  expect(phone.output).toContain('Announced: 3 memos restored');
});

test('Done leaves the result', async () => {
  await restore(await openApp(), backupOf([onePill]));

  await press('Done');

  expect(heading('Settings')).toBeOnTheScreen();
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
  await press('Done');

  await restore(phone, file);

  expect(heading('Nothing was missing')).toBeOnTheScreen();
});

test('Undo brings back the recording that Restore displaced', async () => {
  const phone = await openAppRestoredFrom(backupOf([onePill]));
  await restore(phone, backupOf([twoPills]));
  await leaveSettings();
  await press(/^Two pills/);

  await press(/^Undo replace/);

  expect(heard(phone)).toEqual(['Played: One pill']);
});

test.each([
  ['recording is gone', services => removeAudio(services, [onePill.audioPath])],
  [
    'recording is damaged',
    ({ files }) => files.writeText(audioFile(files, onePill.audioPath), ''),
  ],
  [
    'recording is garbled',
    ({ files }) =>
      files.writeText(audioFile(files, onePill.audioPath), 'Noise'),
  ],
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

test('an unplayable file in the backup does not overwrite the phone’s recording', async () => {
  const phone = await openAppRestoredFrom(backupOf([onePill]));
  const { files, recorder } = phone.services;
  recorder.measure = async path =>
    (await files.readText(path)) === 'Cut short' ? null : onePill.durationMs;

  await restore(
    phone,
    zipOf({
      'memos.json': indexText([onePill]),
      [`audio/${onePill.audioPath}`]: 'Cut short',
    }),
  );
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

test('a memo that was edited, deleted and erased since the backup comes back', async () => {
  const phone = await openMemo(onePill);
  await press('Edit title and label');
  await type('Title (optional)', 'Old pills');
  await press('Save');
  await press('Delete');
  await openTab('Settings');
  await press(/^Recently deleted/);
  await press('Erase all now');
  await leaveSettings();

  await restore(phone, backupOf([onePill]));
  await leaveSettings();
  await scan(phone, tagOf(onePill));

  expect(heard(phone)).toEqual(['Played: One pill']);
  expect(heading('One pill')).toBeOnTheScreen();
});

test('editing a tag label does not let an older recording win', async () => {
  const phone = await openMemo(onePill);
  await press('Edit title and label');
  await type('Tag label', 'Kitchen');
  await press('Save');
  await goHome();

  await restore(phone, backupOf([twoPills]));
  await leaveSettings();
  await scan(phone, tagOf(onePill));

  expect(heard(phone)).toEqual(['Played: Two pills']);
});

test('of two memos on one locked tag, both are restored and the later one plays', async () => {
  const earlier = { ...onePill, locked: true };
  const later = sampleMemo(2, {
    title: 'Vitamins',
    tagToken: earlier.tagToken,
    tagUid: earlier.tagUid,
    locked: true,
    createdAt: '2027-01-05T09:00:00.000Z',
  });
  const phone = await openApp();

  await restore(phone, backupOf([later, earlier]));
  await leaveSettings();
  await scan(phone, tagOf(earlier));

  expect(phone.output).toContain('Announced: 2 memos restored');
  expect(heard(phone)).toEqual(['Played: Vitamins']);
});

test('running an interrupted restore again completes it', async () => {
  const file = backupOf([onePill, sampleMemo(2)]);
  const phone = await openApp();
  const { files } = phone.services;
  const { move } = files;
  jest
    .spyOn(files, 'move')
    .mockImplementationOnce(move)
    .mockReturnValueOnce(new Promise(() => {}));
  await restore(phone, file);
  await restart(phone);

  await restore(phone, file);

  expect(heading('2 memos restored')).toBeOnTheScreen();
  expect(await storedAudio(phone)).toEqual(['take-1.m4a', 'take-2.m4a']);
});
