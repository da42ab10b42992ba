import { sqlite } from '@dev/libraryDoubles/asyncStorage';
import disk from '@dev/libraryDoubles/fs';
import killAtStep from '@dev/libraryDoubles/killAtStep';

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

const settle = () => new Promise(resolve => setTimeout(resolve));
const contentsOf = async store => store.getMany(await store.keys());
const memos = count =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`memo/${index}`, 'pills']),
  );

function launch(fileService = files) {
  sqlite.beforeWrite = async () => {};
  return withFileMirror(createStorage('storage'), fileService);
}

/** A phone restored from a backup has Documents, but no database. */
async function restorePhone() {
  await settle();
  sqlite.reset();
  return launch();
}

function failNextFileWrite() {
  jest.spyOn(files, 'writeText').mockRejectedValueOnce(new Error('disk full'));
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

    expect(await contentsOf(await restorePhone())).toEqual(entries);
  });

  test('has 4,000 keys that were set at once', async () => {
    await storage.set(memos(4000));

    expect(await contentsOf(await restorePhone())).toEqual(memos(4000));
  });

  test('has the last of several changes that were not awaited', async () => {
    storage.set({ dose: 'old', gone: 'soon' });
    storage.remove(['gone']);
    await storage.set({ dose: 'new' });

    expect(await contentsOf(await restorePhone())).toEqual({ dose: 'new' });
  });

  test('keeps a save made before the first read', async () => {
    await storage.set({ dose: 'old', other: 'kept' });
    const restored = await restorePhone();

    await restored.set({ dose: 'new' });

    expect(await contentsOf(restored)).toEqual({ dose: 'new', other: 'kept' });
  });

  test.each([['["memo/0","pil'], [''], ['{}'], [Buffer.of(0xe8, 0x96)]])(
    'has the other keys when one file holds only %j',
    async torn => {
      await storage.set(memos(2));
      disk.put(disk.filePaths()[0], torn);

      expect(await contentsOf(await restorePhone())).toEqual({
        'memo/1': 'pills',
      });
    },
  );

  test('tries again if filling the database failed', async () => {
    await storage.set({ dose: 'new' });
    const restored = await restorePhone();
    sqlite.beforeWrite = jest
      .fn()
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(restored.get('dose')).rejects.toThrow('disk full');

    expect(await restored.get('dose')).toBe('new');
  });
});

describe('with a large library', () => {
  beforeEach(() => storage.set(memos(500)));

  test('a save writes only its own small file', async () => {
    const writeText = jest.spyOn(files, 'writeText');

    await storage.set({ dose: 'new' });

    expect(writeText.mock.calls).toEqual([
      [expect.any(String), '["dose","new"]'],
    ]);
  });

  test('the first read after a launch costs a few rows and no file', async () => {
    const list = jest.spyOn(files, 'list');
    sqlite.rowsRead = 0;

    await launch().get('memo/7');
    await settle();

    expect(sqlite.rowsRead).toBe(3);
    expect(list).not.toHaveBeenCalled();
  });
});

test('a read sees a save whose file is still being written', async () => {
  jest.spyOn(files, 'writeText').mockReturnValue(new Promise(() => {}));

  storage.set({ dose: 'new' });

  expect(await storage.get('dose')).toBe('new');
  await settle();
});

describe('when a file cannot be written', () => {
  beforeEach(async () => {
    await storage.set({ dose: 'old' });
    failNextFileWrite();
    await storage.set({ dose: 'new' });
  });

  test('the save still counts', async () => {
    expect(await storage.get('dose')).toBe('new');
  });

  test('the old value cannot come back', async () => {
    expect(await contentsOf(await restorePhone())).toEqual({});
  });

  test.each([
    ['save', () => storage.set({ other: 'x' })],
    ['launch', () => launch().get('other')],
  ])('the next %s makes up for it', async (_what, act) => {
    await act();

    expect(await (await restorePhone()).get('dose')).toBe('new');
  });
});

describe.each([
  ['save', store => store.set({ dose: 'new', link: 'new' })],
  ['removal', store => store.remove(['dose'])],
])('after a kill during a %s', (_what, change) => {
  test.each([1, 2, 3, 4])(
    'at step %i, the next launch brings the mirror level',
    async step => {
      await storage.set({ dose: 'old', link: 'old' });
      const { beforeStep, killed } = killAtStep(step);
      const doomed = launch({
        ...files,
        writeText: (path, text) =>
          beforeStep().then(() => files.writeText(path, text)),
        remove: path => beforeStep().then(() => files.remove(path)),
      });
      sqlite.beforeWrite = beforeStep;

      change(doomed);
      await killed;
      const inDatabase = await contentsOf(launch());

      expect(await contentsOf(await restorePhone())).toEqual(inDatabase);
    },
  );
});
