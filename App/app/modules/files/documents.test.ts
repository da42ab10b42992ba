import { Platform } from 'react-native';

import resetDocumentPicker from '@dev/libraryDoubles/documentPicker';
import disk from '@dev/libraryDoubles/fs';

import documents from './documents';
import files from './files';

const backup = '/documents/Tapeko backup #1.zip';
let dialog;

beforeEach(() => {
  dialog = resetDocumentPicker();
  disk.reset();
  disk.put(backup, 'my zip');
});

test('the picked zip ends up at the given path', async () => {
  expect(await documents.pickZip('/cache/restore.zip')).toBe(true);
  expect(disk.text('/cache/restore.zip')).toBe('picked zip');
});

test('picking leaves no folder of the library behind', async () => {
  await documents.pickZip('/cache/restore.zip');

  expect(await files.list('/cache')).toEqual(['restore.zip']);
});

test('a zip can be picked however its source labels it', async () => {
  await documents.pickZip('/cache/restore.zip');

  expect(dialog.offeredTypes).toEqual(
    Platform.select({
      ios: ['public.zip-archive'],
      android: [
        'application/zip',
        'application/x-zip-compressed',
        'application/octet-stream',
      ],
    }),
  );
});

test('a zip is saved under its own name', async () => {
  expect(await documents.saveZip(backup)).toBe(true);
  expect(dialog.saved).toEqual({ 'Tapeko backup #1.zip': 'my zip' });
});

test('saving leaves the app’s own file in place', async () => {
  await documents.saveZip(backup);

  expect(disk.exists(backup)).toBe(true);
});

describe.each(['pickZip', 'saveZip'])('%s', method => {
  test('resolves false on Cancel', async () => {
    dialog.outcome = 'cancelled';

    expect(await documents[method](backup)).toBe(false);
  });

  test('rejects when the copy fails, although the library resolves', async () => {
    dialog.outcome = 'copyFails';

    await expect(documents[method](backup)).rejects.toThrow('No space');
  });
});
