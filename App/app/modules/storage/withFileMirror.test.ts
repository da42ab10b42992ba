import mirrorV1 from '@dev/fixtures/ios-mirror-v1.json';
import phoneV1 from '@dev/fixtures/phone-v1.json';
import { sqlite } from '@dev/libraryDoubles/asyncStorage';
import disk from '@dev/libraryDoubles/fs';
import log from '@dev/libraryDoubles/testLogger';

import files from '../files/files';
import createStorage from './createStorage';
import withFileMirror from './withFileMirror';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@dev/libraryDoubles/asyncStorage'),
);

let storage;

beforeEach(() => {
  jest.restoreAllMocks();
  sqlite.reset();
  disk.reset();
  storage = launch();
});

const contentsOf = async store => store.getMany(await store.keys());
const memos = count =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`memo/${index}`, 'pills']),
  );

function launch() {
  return withFileMirror(createStorage('storage'), files, log);
}

/** A phone restored from a backup has Documents, but no database. */
function restorePhone() {
  sqlite.reset();
  return launch();
}

function failSecondTransaction() {
  sqlite.beforeWrite = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('disk full'));
}

describe('a restored phone', () => {
  test('has every key, whatever characters it holds', async () => {
    const entries = {
      'link/s/aB': 'one',
      'link/s/Ab': 'another',
      'persist:settings': '',
      '../ 薬 %2F#?': '💊 \ud83d',
      ['long'.repeat(200)]: 'x',
    };
    await storage.set(entries);

    expect(await contentsOf(restorePhone())).toEqual(entries);
  });

  test('has 4,000 keys that were set at once', async () => {
    await storage.set(memos(4000));

    expect(await contentsOf(restorePhone())).toEqual(memos(4000));
  });

  test('has the last of several changes that were not awaited', async () => {
    storage.set({ dose: 'old', gone: 'soon' });
    storage.remove(['gone']);
    await storage.set({ dose: 'new' });

    expect(await contentsOf(restorePhone())).toEqual({ dose: 'new' });
  });

  test('keeps a save made before the first read', async () => {
    await storage.set({ dose: 'old', other: 'kept' });
    const restored = restorePhone();

    await restored.set({ dose: 'new' });

    expect(await contentsOf(restored)).toEqual({ dose: 'new', other: 'kept' });
  });

  test.each([['["memo/0","pil'], [''], ['{}'], [Buffer.of(0xe8, 0x96)]])(
    'has the other keys when one file holds only %j',
    async torn => {
      await storage.set(memos(2));
      disk.put(disk.filePaths()[0], torn);

      expect(await contentsOf(restorePhone())).toEqual({
        'memo/1': 'pills',
      });
    },
  );

  test('has every key that version 1.0 mirrored', async () => {
    for (const [path, text] of Object.entries(mirrorV1))
      disk.put(`/documents/${path}`, text);

    expect(await contentsOf(restorePhone())).toEqual(phoneV1.storage);
  });

  test('completes at the next launch a fill that failed halfway', async () => {
    await storage.set(memos(1000));
    const restored = restorePhone();
    failSecondTransaction();
    await expect(restored.keys()).rejects.toThrow('disk full');

    expect(await contentsOf(launch())).toEqual(memos(1000));
  });

  test('has the batches that were stored before a write failed', async () => {
    await storage.keys();
    failSecondTransaction();
    await expect(storage.set(memos(1000))).rejects.toThrow('disk full');

    expect(await contentsOf(restorePhone())).toEqual(memos(900));
  });
});

test('files have the names and contents that version 1.0 gave them', async () => {
  await storage.set(phoneV1.storage);

  const written = disk
    .filePaths()
    .map(path => [path.replace('/documents/', ''), disk.text(path)]);
  expect(Object.fromEntries(written)).toEqual(mirrorV1);
});

test('a save writes only its own file', async () => {
  await storage.set(memos(5));
  const writeText = jest.spyOn(files, 'writeText');

  await storage.set({ dose: 'new' });

  expect(writeText.mock.calls).toEqual([
    [expect.any(String), '["dose","new"]'],
  ]);
});

test('an ordinary launch reads no file', async () => {
  await storage.set(memos(5));
  const readText = jest.spyOn(files, 'readText');

  await launch().get('memo/1');

  expect(readText).not.toHaveBeenCalled();
});

describe('when a file cannot be written', () => {
  beforeEach(async () => {
    await storage.set({ dose: 'old' });
    jest
      .spyOn(files, 'writeText')
      .mockRejectedValueOnce(new Error('disk full'));
    await storage.set({ dose: 'new' });
  });

  test('the save still counts', async () => {
    expect(await storage.get('dose')).toBe('new');
  });

  test('the old value cannot come back', async () => {
    expect(await contentsOf(restorePhone())).toEqual({});
  });

  test('the failure is logged', () => {
    expect(log.warn).toHaveBeenCalledWith(
      expect.any(String),
      new Error('disk full'),
    );
  });
});

describe('after version 1.0 was killed', () => {
  let database;

  beforeEach(async () => {
    await storage.set({ dose: 'old' });
    database = createStorage('storage');
  });

  test.each([
    ['a save', { '.mirror/behind': 'yes', '.mirror/due/dose': 'yes' }],
    ['a large restore', { '.undo/pages': '[".undo/0"]', '.undo/0': '{}' }],
  ])(
    'during %s, the next launch updates the stale file',
    async (_during, leftovers) => {
      await database.set({ dose: 'new', ...leftovers });

      await launch().keys();

      expect(await contentsOf(restorePhone())).toEqual({ dose: 'new' });
    },
  );

  test('during a removal, the next launch removes the file', async () => {
    await database.set({ '.mirror/behind': 'yes', '.mirror/due/dose': 'yes' });
    await database.remove(['dose']);

    await launch().keys();

    expect(disk.filePaths()).toEqual([]);
  });

  test('the next launch removes its leftover keys', async () => {
    await database.set({ '.mirror/behind': 'yes', '.undo/pages': '[]' });

    expect(await launch().keys()).toEqual(['dose']);
  });
});
