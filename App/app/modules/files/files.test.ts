import disk from '@dev/libraryDoubles/fs';

import files from './files';

const memo = '/documents/audio/memo.m4a';

beforeEach(() => {
  disk.reset();
  disk.put(memo, 'audio');
});

test('text in any script is read back as written', async () => {
  await files.writeText('/documents/memos.json', 'Χάπια 薬 💊');

  expect(await files.readText('/documents/memos.json')).toBe('Χάπια 薬 💊');
});

test('text is read from a folder of any name', async () => {
  disk.put('/cache/Backup #2, 50%/memos.json', '[]');

  expect(await files.readText('/cache/Backup #2, 50%/memos.json')).toBe('[]');
});

test('bytes that are not text are read back as written', async () => {
  const base64 = Buffer.of(0, 0xff, 0xfe, 0x80).toString('base64');

  await files.writeBase64('/cache/Box #2.m4a', base64);

  expect(await files.readBase64('/cache/Box #2.m4a')).toBe(base64);
});

test('base64 is decoded before it is written', async () => {
  await files.writeBase64('/cache/memo.m4a', btoa('audio'));

  expect(disk.text('/cache/memo.m4a')).toBe('audio');
});

test('a folder lists names, not paths', async () => {
  expect(await files.list('/documents/audio')).toEqual(['memo.m4a']);
});

test('a missing folder lists nothing', async () => {
  expect(await files.list('/documents/none')).toEqual([]);
});

test('a size is in bytes', async () => {
  expect(await files.size(memo)).toBe(5);
});

test('free space is what is left, not the whole disk', async () => {
  expect(await files.freeBytes()).toBe(5e9);
});

test.each(['copy', 'move'])('%s never overwrites a recording', async method => {
  disk.put('/cache/other.m4a', 'other');

  await expect(files[method]('/cache/other.m4a', memo)).rejects.toThrow();
  expect(disk.text(memo)).toBe('audio');
});

test('a copy may be named after any title', async () => {
  await files.copy(memo, '/cache/Box #2, 50%?.m4a');

  expect(disk.filePaths()).toEqual([memo, '/cache/Box #2, 50%?.m4a']);
});

test('a failed copy leaves nothing behind', async () => {
  await expect(files.copy(memo, '/cache/none/memo.m4a')).rejects.toThrow();
  expect(disk.filePaths()).toEqual([memo]);
});

test('removing a missing file is fine', async () => {
  await expect(files.remove('/documents/none')).resolves.toBeUndefined();
});

test('a file that cannot be removed is reported', async () => {
  disk.undeletable.add(memo);

  await expect(files.remove(memo)).rejects.toThrow();
});

test('an upload part has an address, a name and a type', async () => {
  expect(await files.audioUploadPart(memo)).toEqual({
    uri: `file://${memo}`,
    name: 'memo.m4a',
    type: 'audio/mp4',
  });
});

test('a missing recording is refused before it can look like being offline', async () => {
  await expect(files.audioUploadPart('/documents/none.m4a')).rejects.toThrow(
    'missing',
  );
});
