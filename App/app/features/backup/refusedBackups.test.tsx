import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { numberedId, sampleMemo } from '@tapeko/data/dev/sampleMemo';

import type { TestPhone } from '@dev/standIns/createTestPhone';
import { zipFile } from '@dev/standIns/fileDialogs';
import {
  backupOf,
  indexText,
  openAppRestoredFrom,
  restore,
  zipOf,
} from '@dev/testing/backup';

const newer = sampleMemo(1, {
  title: 'Two pills',
  audioPath: 'new.m4a',
  updatedAt: '2027-01-05T09:00:00.000Z',
});
const index = indexText([newer]);
const whole = { 'memos.json': index, 'audio/new.m4a': 'Two pills' };
const orderKeys = [numberedId(4, 1)];

function withAByteChangedInTheRecording() {
  const files = {
    'memos.json': strToU8(index),
    'audio/new.m4a': strToU8('Dose 2'),
  };
  const bytes = Buffer.from(zipSync(files, { level: 0 }));
  bytes.write('Dose 3', bytes.indexOf('Dose 2'));
  return zipFile(bytes);
}

async function everythingStored({ services: { files, storage } }: TestPhone) {
  const folder = `${files.documentsFolder}/audio`;
  const names = await files.list(folder);
  return {
    records: await storage.getMany(await storage.keys()),
    audio: await Promise.all(
      names.map(name => files.readText(`${folder}/${name}`)),
    ),
    workFolders: await files.list(`${files.cacheFolder}/work`),
  };
}

async function openAppWithAMemo() {
  const phone = await openAppRestoredFrom(backupOf([sampleMemo()]));
  return { phone, before: await everythingStored(phone) };
}

test.each([
  ['that is no zip', zipFile(strToU8('Dear diary')), /is not a zip/],
  ['cut short', zipFile(zipOf(whole).bytes.slice(0, -40)), /is damaged/],
  ['with a damaged recording', withAByteChangedInTheRecording(), /is damaged/],
  [
    'with half an index',
    zipOf({ ...whole, 'memos.json': index.slice(0, 99) }),
    /is damaged/,
  ],
  ['of other files', zipOf({ 'photo.jpg': 'A cat' }), /not a Tapeko backup/],
  [
    'of two backups',
    zipOf({ 'a/memos.json': index, 'b/memos.json': index }),
    /several backups/,
  ],
  [
    'from a newer release',
    zipOf({ 'memos.json': '{"schemaVersion":2}' }),
    /newer version/,
  ],
  [
    'that lacks a recording',
    zipOf({ ...whole, 'memos.json': indexText([newer, sampleMemo(2)]) }),
    /lacks the recording of “Memo 2”/,
  ],
  [
    'with an escaping path',
    zipOf({ ...whole, '../take-1.m4a': 'Ten pills' }),
    /outside its own folder/,
  ],
  [
    'that swells a thousandfold',
    zipOf({ ...whole, 'audio/new.m4a': '0'.repeat(5_000_000) }),
    /far more than a Tapeko backup can hold/,
  ],
  [
    'that holds the backup’s zip',
    zipFile(zipSync({ 'Tapeko-backup.ZIP': zipOf(whole).bytes })),
    /Unpack it/,
  ],
])(
  'a file %s names its fault and changes nothing',
  async (_kind, file, cause) => {
    const { phone, before } = await openAppWithAMemo();

    await restore(phone, file);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(phone.output.at(-1)).toMatch(cause);
    expect(await everythingStored(phone)).toEqual(before);
  },
);

test('a backup that does not fit on the phone says so and changes nothing', async () => {
  const { phone, before } = await openAppWithAMemo();
  phone.services.files.freeBytes = async () => 20 * 1024 * 1024;

  await restore(phone, zipOf(whole));

  expect(screen.getByText(/too large for this phone/)).toBeOnTheScreen();
  expect(await everythingStored(phone)).toEqual(before);
});

test('a restore whose records cannot be stored says so and changes nothing', async () => {
  const { phone, before } = await openAppWithAMemo();
  phone.services.storage.set = () => Promise.reject(new Error('Disk full'));

  await restore(phone, backupOf([newer], orderKeys));

  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  expect(await everythingStored(phone)).toEqual(before);
});

test('a phone that is already full says so', async () => {
  const { phone } = await openAppWithAMemo();
  phone.set({ diskFull: true });

  await restore(phone, zipOf(whole));

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test.each([
  ['copied', 'documents', 'pickZip'],
  ['unpacked', 'zip', 'unpack'],
  ['moved in', 'files', 'move'],
])(
  'a disk that fills while the backup is %s asks for space',
  async (_step, service, method) => {
    const { phone } = await openAppWithAMemo();
    phone.services[service][method] = async () => {
      phone.set({ diskFull: true });
      throw new Error('ENOSPC');
    };

    await restore(phone, zipOf(whole));

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  },
);

test('a bug during a restore is not blamed on the disk', async () => {
  const { phone } = await openAppWithAMemo();
  phone.services.files.move = () => Promise.reject(new TypeError('A bug'));

  await restore(phone, zipOf(whole));

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});
