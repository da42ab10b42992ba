import { sqlite } from '@dev/libraryDoubles/asyncStorage';

import createStorage from './createStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@dev/libraryDoubles/asyncStorage'),
);

let storage;

beforeEach(() => {
  sqlite.reset();
  storage = createStorage('storage');
});

test('a missing key gives null', async () => {
  await storage.set({ a: '1' });

  expect(await storage.getMany(['a', 'b'])).toEqual({ a: '1', b: null });
});

test('stores with different names share nothing', async () => {
  await storage.set({ a: '1' });

  expect(await createStorage('cache').get('a')).toBeNull();
});

test('a slow write is not overtaken by a later write or read', async () => {
  sqlite.beforeWrite = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve)));

  const writes = [storage.set({ dose: 'old' }), storage.set({ dose: 'new' })];
  const readAtOnce = storage.get('dose');
  await Promise.all(writes);

  expect([await readAtOnce, await storage.get('dose')]).toEqual(['new', 'new']);
});

test('a failed write is reported and does not block the next', async () => {
  sqlite.beforeWrite = jest.fn().mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.set({ a: '1' })).rejects.toThrow('disk full');
  await storage.set({ b: '2' });

  expect(await storage.keys()).toEqual(['b']);
});

describe('more keys than one statement takes', () => {
  const keys = Array.from({ length: 4000 }, (_, index) => `memo/${index}`);
  const restored = Object.fromEntries(keys.map(key => [key, 'restored']));
  const before = { 'memo/7': 'mine', other: 'untouched' };
  const contentsOf = async store => store.getMany(await store.keys());

  beforeEach(() => storage.set(before));

  test('are stored and read back', async () => {
    await storage.set(restored);

    expect(await contentsOf(createStorage('storage'))).toEqual({
      ...before,
      ...restored,
    });
  });

  test('are removed', async () => {
    await storage.set(restored);

    await storage.remove(keys);

    expect(await storage.keys()).toEqual(['other']);
  });

  test('keep the batches that were stored before a failure', async () => {
    sqlite.beforeWrite = jest
      .fn()
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(storage.set(restored)).rejects.toThrow('disk full');

    expect(await storage.getMany(['memo/899', 'memo/900'])).toEqual({
      'memo/899': 'restored',
      'memo/900': null,
    });
  });
});
