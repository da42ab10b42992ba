import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { v4 as uuid } from 'uuid';

import type { FileService } from '@app/services/files';

import { encodePath, nameOf, toFileUri } from './paths';

/** Android opens a file by its address, which would end at "#" or "?". */
function forOpening(path: string): string {
  return Platform.OS === 'android' ? encodePath(path) : path;
}

/** Android would overwrite the target without a word. */
async function refuseExisting(path: string): Promise<void> {
  if (await RNFS.exists(path)) throw new Error('The target file exists');
}

async function remove(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // No error code reliably means that the file was missing.
    if (await RNFS.exists(path)) throw error;
  }
}

const files: FileService = {
  documentsFolder: RNFS.DocumentDirectoryPath,
  cacheFolder: RNFS.CachesDirectoryPath,
  exists: path => RNFS.exists(path),
  size: async path => (await RNFS.stat(path)).size,
  list: async folder =>
    (await RNFS.exists(folder)) ? RNFS.readdir(folder) : [],
  makeFolder: path => RNFS.mkdir(path),
  readText: path => RNFS.readFile(forOpening(path), 'utf8'),
  freeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  writeText: (path, text) => RNFS.writeFile(forOpening(path), text, 'utf8'),
  remove,

  async copy(from, to) {
    await refuseExisting(to);
    // A move never leaves half a file under the target's name.
    const unfinished = `${RNFS.CachesDirectoryPath}/${uuid()}.part`;
    try {
      await RNFS.copyFile(forOpening(from), unfinished);
      await RNFS.moveFile(unfinished, to);
    } catch (error) {
      await remove(unfinished);
      throw error;
    }
  },

  async move(from, to) {
    await refuseExisting(to);
    await RNFS.moveFile(from, to);
  },

  async audioUploadPart(path) {
    // Uploading a missing file fails exactly as being offline does.
    if (!(await RNFS.exists(path))) throw new Error('The recording is missing');
    return { uri: toFileUri(path), name: nameOf(path), type: 'audio/mp4' };
  },
};

export default files;
