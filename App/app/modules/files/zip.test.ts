import '@dev/libraryDoubles/zipArchive';

import disk from '@dev/libraryDoubles/fs';

import files from './files';
import zip from './zip';

const backup = '/cache/backup.zip';
const ignore = () => {};

beforeEach(async () => {
  disk.reset();
  disk.put('/cache/export/memos.json', '[]');
  disk.put('/cache/export/audio/a.m4a', 'audio');
  await zip.pack('/cache/export', backup, ignore);
});

test('a folder’s contents lie at the root of its zip', async () => {
  expect(await zip.list(backup)).toEqual([
    { path: 'memos.json', size: 2, isFolder: false },
    { path: 'audio/a.m4a', size: 5, isFolder: false },
  ]);
});

test('a new zip holds nothing of an older one with the same name', async () => {
  await files.remove('/cache/export/audio');

  await zip.pack('/cache/export', backup, ignore);

  expect(await zip.list(backup)).toMatchObject([{ path: 'memos.json' }]);
});

test('two jobs at once each hear only their own progress', async () => {
  const onProgress = jest.fn();

  await Promise.all([
    zip.pack('/cache/export', '/cache/one.zip', onProgress),
    zip.pack('/cache/export', '/cache/two.zip', ignore),
  ]);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a job that fails never reports being done', async () => {
  const onProgress = jest.fn();

  await expect(zip.pack('/cache/none', backup, onProgress)).rejects.toThrow();
  expect(onProgress).not.toHaveBeenCalled();
});

test('only the named entries are unpacked', async () => {
  await zip.unpack(backup, '/cache/staged', ['memos.json'], ignore);

  expect(await files.list('/cache/staged')).toEqual(['memos.json']);
});

test('naming no entries unpacks nothing', async () => {
  await zip.unpack(backup, '/cache/staged', [], ignore);

  expect(await files.list('/cache/staged')).toEqual([]);
});

test('a file that is no zip is refused', async () => {
  await expect(zip.list('/cache/export/audio/a.m4a')).rejects.toThrow();
});
