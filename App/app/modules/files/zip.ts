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
    return entries.map(({ path, size }) => ({
      // Android unpacks the backslashes of some Windows programs as folders.
      path: Platform.OS === 'android' ? path.replaceAll('\\', '/') : path,
      size,
    }));
  },

  // Naming the wanted entries would compare each with every entry of the zip.
  unpack: (zipPath, folder, onProgress) =>
    runWithProgress(() => unzip(zipPath, folder), onProgress),
};

export default zip;
