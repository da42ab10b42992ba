import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip as zipFolder,
} from 'react-native-zip-archive';
import pLimit from 'p-limit';

import type { OnProgress, ZipService } from '@app/services/files';

import files from './files';

/** The library's progress events do not say which job they belong to. */
const inOrder = pLimit(1);

function runWithProgress(
  job: () => Promise<unknown>,
  onProgress: OnProgress,
): Promise<void> {
  return inOrder(async () => {
    const subscription = subscribe(({ progress }) => {
      // A job that fails reports 0 or 1, so only its promise can say "done".
      if (progress > 0 && progress < 1) onProgress(progress);
    });
    try {
      await job();
      onProgress(1);
    } finally {
      subscription.remove();
    }
  });
}

const zip: ZipService = {
  async pack(folder, zipPath, onProgress) {
    // Android would add to an existing archive.
    await files.remove(zipPath);
    // Recordings are compressed already.
    await runWithProgress(
      () => zipFolder(folder, zipPath, BEST_SPEED),
      onProgress,
    );
  },

  async list(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, size, isDirectory }) => ({
      path,
      size,
      isFolder: isDirectory,
    }));
  },

  async unpack(zipPath, folder, entries, onProgress) {
    await files.makeFolder(folder);
    // The library rejects an empty list.
    if (entries.length === 0) return onProgress(1);
    await runWithProgress(
      () => unzip(zipPath, folder, { entries }),
      onProgress,
    );
  },
};

export default zip;
