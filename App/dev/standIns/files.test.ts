import { createTestPhone } from './createTestPhone';

async function filesWithSoup() {
  const { files } = createTestPhone().services;
  await files.makeFolder('/cache/stage/audio');
  await files.writeText('/cache/stage/audio/soup.m4a', 'Lentil soup');
  return files;
}

test('a folder lists its own entries, not those deeper down', async () => {
  const files = await filesWithSoup();

  expect(await files.list('/cache/stage')).toEqual(['audio']);
});

test('a file needs an existing folder', async () => {
  const files = await filesWithSoup();

  await expect(files.writeText('/cache/other/a.txt', '')).rejects.toThrow(
    'ENOENT',
  );
});

test('a moved folder takes its contents along', async () => {
  const files = await filesWithSoup();

  await files.move('/cache/stage', '/documents/kept');

  expect(await files.readText('/documents/kept/audio/soup.m4a')).toBe(
    'Lentil soup',
  );
  expect(await files.exists('/cache/stage/audio/soup.m4a')).toBe(false);
});
