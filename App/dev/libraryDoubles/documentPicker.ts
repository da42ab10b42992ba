import { NativeModules } from 'react-native';

import disk from './fs';
import { isIos } from './platform';

type SaveOptions = { sourceUris: string[]; fileName?: string; copy?: boolean };

type Dialog = {
  outcome: 'done' | 'cancelled' | 'copyFails';
  offeredTypes: string[];
  /** Names and contents of the files that the user saved. */
  saved: Record<string, string>;
};

let dialog: Dialog;

function show(): void {
  if (dialog.outcome === 'cancelled') {
    throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
  }
}

NativeModules.RNDocumentPicker = {
  async pick({ type }: { type: string[] }) {
    dialog.offeredTypes = type;
    show();
    return [
      {
        uri: isIos ? 'file:///inbox/backup.zip' : 'content://downloads/7',
        type: type[0],
      },
    ];
  },
  async keepLocalCopy({
    files: [{ fileName }],
  }: {
    files: [{ fileName: string }];
  }) {
    if (dialog.outcome === 'copyFails')
      return [{ status: 'error', copyError: 'No space' }];
    const path = `/cache/new folder/${fileName}`;
    disk.put(path, 'picked zip');
    return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
  },
  saveDocument: async (options: SaveOptions) => options,
  async writeDocuments({
    sourceUris: [uri = ''],
    fileName,
    copy,
  }: SaveOptions) {
    show();
    if (dialog.outcome === 'copyFails') return [{ error: 'No space' }];
    const path = decodeURIComponent(new URL(uri).pathname);
    const name = isIos ? path.split('/').at(-1) : fileName;
    dialog.saved[name ?? 'untitled'] = disk.text(path);
    if (isIos && !copy) await NativeModules.RNFSManager.unlink(path);
    return [{ error: null }];
  },
};

/** Replaces only the native half of the document picker. */
export default function resetDocumentPicker(): Dialog {
  dialog = { outcome: 'done', offeredTypes: [], saved: {} };
  return dialog;
}
