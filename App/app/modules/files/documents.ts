import { Platform } from 'react-native';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

import type { DocumentsService } from '@app/services/files';

import files from './files';
import { basename, toFileUri } from './paths';

/** Mail apps and cloud drives on Android also give zips these types. */
const OTHER_ANDROID_ZIP_TYPES = [
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickZip(to: string): Promise<void> {
  const otherTypes = Platform.OS === 'android' ? OTHER_ANDROID_ZIP_TYPES : [];
  // Import mode hands over a copy. In open mode iOS would move the user's file.
  const [{ uri }] = await pick({
    mode: 'import',
    type: [types.zip, ...otherTypes],
  });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);

  const path = decodeURIComponent(new URL(copy.localUri).pathname);
  try {
    await files.move(path, to);
  } finally {
    // The library makes a new folder for each copy.
    const folder = path.slice(0, path.lastIndexOf('/'));
    await files.remove(folder);
  }
}

async function saveZip(path: string): Promise<void> {
  const [{ error }] = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName: basename(path),
    mimeType: 'application/zip',
    copy: true,
  });
  if (error) throw new Error(error);
}

/** The library rejects on Cancel. This resolves false instead. */
async function isCompleted(dialog: Promise<void>): Promise<boolean> {
  try {
    await dialog;
    return true;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return false;
    }
    throw error;
  }
}

const documents: DocumentsService = {
  pickZip: to => isCompleted(pickZip(to)),
  saveZip: path => isCompleted(saveZip(path)),
};

export default documents;
