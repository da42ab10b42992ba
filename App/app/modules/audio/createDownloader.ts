import RNFS from 'react-native-fs';
import { v4 as uuid } from 'uuid';

import files from '../files/files';

/** Resolves the path of a copy that lasts until `discarded` resolves. */
type Download = (url: string, discarded: Promise<void>) => Promise<string>;

export default function createDownloader(): Download {
  const folder = `${files.cacheFolder}/playing`;
  // Copies are left only when the app is killed while it plays one.
  const swept = files.remove(folder).catch(() => {});

  return async (url, discarded) => {
    await swept;
    await files.makeFolder(folder);
    const path = `${folder}/${uuid()}.m4a`;
    const { promise: answer } = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
    });
    // A stopped download would leave its first part where we cannot delete it.
    Promise.allSettled([answer, discarded])
      .then(() => files.remove(path))
      .catch(() => {});

    const { statusCode } = await answer;
    if (statusCode !== 200)
      throw new Error(`The server answered ${statusCode}`);
    return path;
  };
}
