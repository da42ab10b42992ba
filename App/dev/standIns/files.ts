import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { strToU8 } from 'fflate';

import type { FileService } from '@app/services/files';

import { CACHE_FOLDER, type Disk, DOCUMENTS_FOLDER } from './disk';
import type { Switches } from './switches';

const FREE_BYTES = 2 * 1024 ** 3;

// A phone leaves a byte-order mark in the text.
const utf8 = new TextDecoder('utf-8', { ignoreBOM: true });

export function createFiles(disk: Disk, switches: Switches): FileService {
  async function requireUnused(path: string): Promise<void> {
    if (await disk.exists(path)) throw new Error(`EEXIST: ${path} exists`);
  }

  return {
    documentsFolder: DOCUMENTS_FOLDER,
    cacheFolder: CACHE_FOLDER,
    exists: disk.exists,
    size: async path => (await disk.read(path)).length,
    list: async folder =>
      (await disk.pathsIn(folder)).filter(path => !path.includes('/')),
    makeFolder: disk.makeFolder,
    readText: async path => utf8.decode(await disk.read(path)),
    writeText: (path, text) => disk.write(path, strToU8(text)),
    readBase64: async path => toBase64(await disk.read(path)),
    writeBase64: (path, base64) => disk.write(path, fromBase64(base64)),
    async copy(from, to) {
      await requireUnused(to);
      await disk.write(to, await disk.read(from));
    },
    async move(from, to) {
      await requireUnused(to);
      await disk.move(from, to);
    },
    remove: disk.remove,
    freeBytes: async () => (switches.get().diskFull ? 0 : FREE_BYTES),
    audioUploadPart: async path =>
      new Blob([await disk.read(path)], { type: 'audio/mp4' }),
  };
}
