import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { v4 as uuid } from 'uuid';

import type { FileService } from '@app/services/files';

import { basename, encodePath, toFileUri } from './paths';

/** Android parses the path as a URI when it opens a file, and would stop at "#" or "?". */
function escapeForAndroid(path: string): string {
  return Platform.OS === 'android' ? encodePath(path) : path;
}

/** Android would silently overwrite the target. */
async function assertDoesNotExist(path: string): Promise<void> {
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
  readText: path => RNFS.readFile(escapeForAndroid(path), 'utf8'),
  writeText: (path, text) =>
    RNFS.writeFile(escapeForAndroid(path), text, 'utf8'),
  readBase64: path => RNFS.readFile(escapeForAndroid(path), 'base64'),
  writeBase64: (path, base64) =>
    RNFS.writeFile(escapeForAndroid(path), base64, 'base64'),
  freeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  remove,

  async copy(from, to) {
    await assertDoesNotExist(to);
    // Copy to a temporary file and move that, so the target is never half written.
    const tempPath = `${RNFS.CachesDirectoryPath}/${uuid()}.part`;
    try {
      await RNFS.copyFile(escapeForAndroid(from), tempPath);
      await RNFS.moveFile(tempPath, to);
    } catch (error) {
      await remove(tempPath);
      throw error;
    }
  },

  async move(from, to) {
    await assertDoesNotExist(to);
    await RNFS.moveFile(from, to);
  },

  async audioUploadPart(path) {
    // Uploading a missing file would give the same error as being offline.
    if (!(await RNFS.exists(path))) throw new Error('The recording is missing');
    return { uri: toFileUri(path), name: basename(path), type: 'audio/mp4' };
  },
};

export default files;
