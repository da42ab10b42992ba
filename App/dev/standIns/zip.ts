import { unzipSync, type Zippable, zipSync } from 'fflate';

import type { ZipEntry, ZipService } from '@app/services/files';

import { type Disk, parentOf } from './disk';
import type { Switches } from './switches';
import { checksumOf, listedChecksums } from './zipChecksums';

async function waitWhileStalled(switches: Switches): Promise<void> {
  if (!switches.get().zipStalls) return;
  await new Promise<void>(resolve => {
    const unsubscribe = switches.subscribe(() => {
      if (switches.get().zipStalls) return;
      unsubscribe();
      resolve();
    });
  });
}

export function createZip(disk: Disk, switches: Switches): ZipService {
  return {
    async pack(folder, zipPath, onProgress) {
      await waitWhileStalled(switches);
      if (!(await disk.isFolder(folder))) {
        throw new Error(`ENOENT: No such folder: ${folder}`);
      }
      const paths = await disk.pathsIn(folder);
      const contents: Zippable = {};
      for (const [index, path] of paths.entries()) {
        onProgress(index / paths.length);
        if (await disk.isFolder(`${folder}/${path}`)) continue;
        contents[path] = await disk.read(`${folder}/${path}`);
      }
      await disk.write(zipPath, zipSync(contents));
      onProgress(1);
    },

    async list(zipPath) {
      const entries: ZipEntry[] = [];
      // The library lists an archive by offering each entry to a filter.
      unzipSync(await disk.read(zipPath), {
        filter({ name: path, originalSize: size }) {
          entries.push({ path, size });
          return false;
        },
      });
      return entries;
    },

    async unpack(zipPath, folder, onProgress) {
      await waitWhileStalled(switches);
      const zip = await disk.read(zipPath);
      const files = Object.entries(
        unzipSync(zip, { filter: ({ name }) => !name.endsWith('/') }),
      );
      const checksums = listedChecksums(zip);
      for (const [index, [path, bytes]] of files.entries()) {
        onProgress(index / files.length);
        if (path.split('/').includes('..')) {
          throw new Error(`${path} lies outside the folder`);
        }
        if (!checksums.has(checksumOf(bytes))) {
          throw new Error(`${path} is damaged`);
        }
        await disk.makeFolder(parentOf(`${folder}/${path}`));
        await disk.write(`${folder}/${path}`, bytes);
      }
      onProgress(1);
    },
  };
}
