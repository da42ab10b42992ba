import { Platform } from 'react-native';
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

/** Jobs run one at a time, because progress events do not name their job. */
const enqueue = pLimit(1);

function runWithProgress(
  job: () => Promise<unknown>,
  onProgress: OnProgress,
): Promise<void> {
  return enqueue(async () => {
    const subscription = subscribe(({ progress }) => {
      // A failed job can report 1 too, so completion is reported after the promise.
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
    return entries.map(({ path, size }) => ({
      // Some Windows programs write backslashes, which Android unpacks as folders.
      path: Platform.OS === 'android' ? path.replaceAll('\\', '/') : path,
      size,
    }));
  },

  // The library's `entries` option takes quadratic time, so everything is unpacked.
  unpack: (zipPath, folder, onProgress) =>
    runWithProgress(() => unzip(zipPath, folder), onProgress),
};

export default zip;
