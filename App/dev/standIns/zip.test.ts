import { strToU8, zipSync } from 'fflate';

import { createTestPhone } from './createTestPhone';

const ignoreProgress = () => {};

async function phoneWithZip() {
  const phone = createTestPhone();
  const { files, zip } = phone.services;
  await files.makeFolder('/cache/stage/audio');
  await files.writeText('/cache/stage/audio/soup.m4a', 'Lentil soup');
  await files.writeText('/cache/stage/memos.json', '[]');
  await zip.pack('/cache/stage', '/cache/backup.zip', ignoreProgress);
  return phone;
}

test("a zip lists the folder's files from its root, with their sizes", async () => {
  const { zip } = (await phoneWithZip()).services;

  expect(await zip.list('/cache/backup.zip')).toEqual([
    { path: 'audio/soup.m4a', size: 11 },
    { path: 'memos.json', size: 2 },
  ]);
});

test('a zip unpacks into the folders it was packed from', async () => {
  const { files, zip } = (await phoneWithZip()).services;

  await zip.unpack('/cache/backup.zip', '/cache/out', ignoreProgress);

  expect(await files.readText('/cache/out/audio/soup.m4a')).toBe('Lentil soup');
});

test('a zip with one changed byte is refused', async () => {
  const phone = createTestPhone();
  const bytes = zipSync({ 'dose.m4a': strToU8('Take 1') }, { level: 0 });
  bytes[Buffer.from(bytes).indexOf('Take 1') + 5] += 1;
  phone.pickNext({ name: 'backup.zip', mimeType: 'application/zip', bytes });
  await phone.services.documents.pickZip('/cache/backup.zip');

  const unpacking = phone.services.zip.unpack(
    '/cache/backup.zip',
    '/cache/out',
    ignoreProgress,
  );

  await expect(unpacking).rejects.toThrow('damaged');
});
