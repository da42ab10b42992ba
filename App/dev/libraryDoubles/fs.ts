import { DeviceEventEmitter, NativeModules } from 'react-native';

import { isIos } from './platform';

type Download = {
  receiveBytes(): void;
  answer(statusCode: number): void;
  fail(): void;
};
type DownloadOptions = { jobId: number; toFile: string; readTimeout: number };

const contents = new Map<string, Buffer>();
const folders = new Set<string>();
const downloads: Download[] = [];
const undeletable = new Set<string>();

function parentOf(path: string): string {
  return path.replace(/\/[^/]*$/, '');
}

function exists(path: string): boolean {
  return contents.has(path) || folders.has(path);
}

/** No error has a code, as the library gives none that can be relied on. */
function read(path: string): Buffer {
  const bytes = contents.get(path);
  if (!bytes) throw new Error('No such file');
  return bytes;
}

function write(path: string, bytes: Buffer): void {
  if (!folders.has(parentOf(path))) throw new Error('No such folder');
  contents.set(path, bytes);
}

function writeTarget(path: string, bytes: Buffer): void {
  if (isIos && exists(path)) throw new Error('An item with that name exists');
  write(path, bytes);
}

/** Android parses a path as a URI when it opens a file. */
function parseAsAndroidUri(path: string): string {
  return isIos ? path : decodeURIComponent(path.replace(/[#?].*/, ''));
}

NativeModules.RNFSManager = {
  RNFSDocumentDirectoryPath: '/documents',
  RNFSCachesDirectoryPath: '/cache',
  RNFSMainBundlePath: isIos ? '/Tapeko.app' : undefined,
  addListener() {},
  removeListeners() {},
  exists: async (path: string) => exists(path),
  stat: async (path: string) => ({ size: read(path).length }),
  getFSInfo: async () => ({ freeSpace: 5e9, totalSpace: 9e9 }),
  readFile: async (path: string) =>
    read(parseAsAndroidUri(path)).toString('base64'),
  writeFile: async (path: string, base64: string) =>
    write(parseAsAndroidUri(path), Buffer.from(base64, 'base64')),
  copyFile: async (from: string, to: string) =>
    writeTarget(parseAsAndroidUri(to), read(parseAsAndroidUri(from))),
  copyFileAssets: async (asset: string, to: string) =>
    write(to, Buffer.from(`asset ${asset}`)),
  async moveFile(from: string, to: string) {
    writeTarget(to, read(from));
    contents.delete(from);
  },
  async mkdir(path: string) {
    for (let folder = path; folder; folder = parentOf(folder))
      folders.add(folder);
  },
  async readDir(folder: string) {
    if (!folders.has(folder)) throw new Error('No such folder');
    return [...folders, ...contents.keys()]
      .filter(path => parentOf(path) === folder)
      .map(path => ({ path, name: path.slice(folder.length + 1) }));
  },
  async unlink(target: string) {
    if (!exists(target) || undeletable.has(target))
      throw new Error('Not removed');
    for (const path of [...folders, ...contents.keys()]) {
      if (path !== target && !path.startsWith(`${target}/`)) continue;
      folders.delete(path);
      contents.delete(path);
    }
  },
  downloadFile({ jobId, toFile, readTimeout }: DownloadOptions) {
    return new Promise((resolve, reject) => {
      let hasBytes = false;
      let readTimer = setTimeout(fail, readTimeout);

      /** iOS keeps a partial download for resuming, and leaves the promise pending. */
      function fail(): void {
        clearTimeout(readTimer);
        if (hasBytes) DeviceEventEmitter.emit('DownloadResumable', { jobId });
        else reject(new Error('The connection was lost'));
      }

      downloads.push({
        fail,
        receiveBytes() {
          hasBytes = true;
          clearTimeout(readTimer);
          readTimer = setTimeout(fail, readTimeout);
        },
        answer(statusCode) {
          clearTimeout(readTimer);
          if (statusCode === 200) write(toFile, Buffer.from('audio'));
          resolve({ statusCode });
        },
      });
    });
  },
};

/** Replaces only the native half of react-native-fs. */
const disk = {
  downloads,
  undeletable,
  exists,
  text: (path: string): string => read(path).toString(),
  filePaths: (): string[] => [...contents.keys()],
  put(path: string, data: string | Buffer): void {
    NativeModules.RNFSManager.mkdir(parentOf(path));
    write(path, Buffer.from(data));
  },
  reset(): void {
    contents.clear();
    undeletable.clear();
    folders.clear();
    folders.add('/documents').add('/cache');
    downloads.length = 0;
  },
};

export default disk;
