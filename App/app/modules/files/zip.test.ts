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
    { path: 'memos.json', size: 2 },
    { path: 'audio/a.m4a', size: 5 },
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

test('a zip is unpacked whole', async () => {
  await zip.unpack(backup, '/cache/staged', ignore);

  expect(await files.list('/cache/staged')).toEqual(['audio', 'memos.json']);
});

test('an entry named with a backslash is unpacked where the list says', async () => {
  disk.put(backup, JSON.stringify({ 'audio\\a.m4a': 'audio' }));
  const [{ path }] = await zip.list(backup);

  await zip.unpack(backup, '/cache/staged', ignore);

  expect(disk.text(`/cache/staged/${path}`)).toBe('audio');
});

test('a file that is no zip is refused', async () => {
  await expect(zip.list('/cache/export/audio/a.m4a')).rejects.toThrow();
});
