import RNFS, { type DownloadResult } from 'react-native-fs';
import { v4 as uuid } from 'uuid';

import type { Logger } from '@app/services/logger';

import files from '../files/files';

/** A download may take any time, but fails once no byte has arrived for this long. */
const STALL_TIMEOUT_MS = 15_000;

export type Download = {
  path: string;
  finished: Promise<void>;
  /** Removes the file once the download has ended. Never rejects. */
  discard(): Promise<void>;
};

/** Downloads recordings to the cache, for the iPhone's player, which cannot stream. */
export default function createDownloader(log: Logger): {
  start(url: string): Download;
} {
  const folder = `${files.cacheFolder}/playing`;
  // A file is left over if the app was killed while playing it.
  const leftoversRemoved = remove(folder);

  async function remove(path: string): Promise<void> {
    try {
      await files.remove(path);
    } catch (error) {
      // The next launch removes the whole folder.
      log.warn('Could not remove a downloaded recording', error);
    }
  }

  async function download(url: string, path: string): Promise<void> {
    await leftoversRemoved;
    await files.makeFolder(folder);
    const result = await new Promise<DownloadResult>((resolve, reject) => {
      RNFS.downloadFile({
        fromUrl: url,
        toFile: path,
        readTimeout: STALL_TIMEOUT_MS,
        // If a download fails halfway, the library calls this and never settles.
        resumable: () => reject(new Error('The download failed halfway')),
      }).promise.then(resolve, reject);
    });
    if (result.statusCode !== 200) {
      throw new Error(`The server answered ${result.statusCode}`);
    }
  }

  return {
    start(url) {
      const path = `${folder}/${uuid()}.m4a`;
      const finished = download(url, path);
      return {
        path,
        finished,
        async discard() {
          // Stopping the download would leave a partial file that we cannot delete.
          await Promise.allSettled([finished]);
          await remove(path);
        },
      };
    },
  };
}
