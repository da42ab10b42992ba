import type { Switches } from './switches';
import type { Table } from './table';

export const DOCUMENTS_FOLDER = '/documents';
export const CACHE_FOLDER = '/cache';

export type Bytes = Uint8Array<ArrayBuffer>;
export type DiskEntry = Bytes | 'folder';

/** The app's folders. Like a real disk, it makes no parent folder unasked. */
export type Disk = {
  exists(path: string): Promise<boolean>;
  read(path: string): Promise<Bytes>;
  write(path: string, bytes: Bytes): Promise<void>;
  makeFolder(path: string): Promise<void>;
  /** The relative paths of everything in a folder, at any depth. */
  pathsIn(folder: string): Promise<string[]>;
  isFolder(path: string): Promise<boolean>;
  move(from: string, to: string): Promise<void>;
  remove(path: string): Promise<void>;
};

export function parentOf(path: string): string {
  return path.replace(/\/?[^/]*$/, '');
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function requireSpace(switches: Switches): void {
  if (switches.get().diskFull) {
    throw new Error('ENOSPC: No space left on device');
  }
}

export function createDisk(table: Table<DiskEntry>, switches: Switches): Disk {
  async function find(path: string): Promise<DiskEntry | undefined> {
    if (nameOf(path) === switches.get().lostFile) return undefined;
    const isRoot = path === DOCUMENTS_FOLDER || path === CACHE_FOLDER;
    return isRoot ? 'folder' : table.get(path);
  }

  async function open(path: string): Promise<DiskEntry> {
    const entry = await find(path);
    if (!entry) throw new Error(`ENOENT: No such file or folder: ${path}`);
    return entry;
  }

  async function put(path: string, entry: DiskEntry): Promise<void> {
    if ((await open(parentOf(path))) !== 'folder') {
      throw new Error(`ENOTDIR: Not a folder: ${parentOf(path)}`);
    }
    await table.setMany([[path, entry]]);
  }

  async function isFolder(path: string): Promise<boolean> {
    return (await find(path)) === 'folder';
  }

  async function makeFolder(path: string): Promise<void> {
    if (path === '') throw new Error("EACCES: Outside the app's folders");
    if (await isFolder(path)) return;
    await makeFolder(parentOf(path));
    await put(path, 'folder');
  }

  async function pathsIn(folder: string): Promise<string[]> {
    if (!(await isFolder(folder))) return [];
    return (await table.keys())
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1));
  }

  async function remove(path: string): Promise<void> {
    const inside = await pathsIn(path);
    await table.removeMany([path, ...inside.map(name => `${path}/${name}`)]);
  }

  return {
    exists: async path => (await find(path)) !== undefined,
    async read(path) {
      const entry = await open(path);
      if (entry === 'folder') throw new Error(`EISDIR: Is a folder: ${path}`);
      return entry;
    },
    async write(path, bytes) {
      requireSpace(switches);
      await put(path, bytes);
    },
    makeFolder,
    pathsIn,
    isFolder,
    async move(from, to) {
      await put(to, await open(from));
      for (const name of (await pathsIn(from)).sort()) {
        await put(`${to}/${name}`, await open(`${from}/${name}`));
      }
      await remove(from);
    },
    remove,
  };
}
