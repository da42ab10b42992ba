import type { DeviceServices } from '@app/services';

import { type Bytes, CACHE_FOLDER, type Disk, nameOf } from './disk';
import type { Print } from './output';

/** A file outside the app's folders, so it outlives a reinstall. */
export type OutsideFile = { name: string; mimeType: string; bytes: Bytes };

export function zipFile(bytes: Uint8Array): OutsideFile {
  return {
    name: 'backup.zip',
    mimeType: 'application/zip',
    bytes: new Uint8Array(bytes),
  };
}

/** The file picker, save dialog and share sheet. Null or false means Cancel. */
export type SystemDialogs = {
  pick(): Promise<OutsideFile | null>;
  save(file: OutsideFile): Promise<boolean>;
  sendFile(file: OutsideFile): Promise<boolean>;
  sendText(text: string): Promise<boolean>;
};

export function createFileDialogs(
  disk: Disk,
  dialogs: SystemDialogs,
  print: Print,
): Pick<DeviceServices, 'documents' | 'shareSheet'> {
  async function copyOut(path: string, mimeType: string): Promise<OutsideFile> {
    return { name: nameOf(path), mimeType, bytes: await disk.read(path) };
  }

  return {
    documents: {
      async pickZip(to) {
        const file = await dialogs.pick();
        if (file) await disk.write(to, file.bytes);
        return file !== null;
      },
      async saveZip(path) {
        const saved = await dialogs.save(
          await copyOut(path, 'application/zip'),
        );
        if (saved) print(`Saved: ${nameOf(path)}`);
        return saved;
      },
    },
    shareSheet: {
      async sendFile(path, mimeType) {
        if (!path.startsWith(`${CACHE_FOLDER}/`)) {
          throw new Error('Other apps can read only the cache folder');
        }
        const sent = await dialogs.sendFile(await copyOut(path, mimeType));
        if (sent) print(`Sent: ${nameOf(path)}`);
        return sent;
      },
      async sendText(text) {
        const sent = await dialogs.sendText(text);
        if (sent) print(`Sent: ${text}`);
        return sent;
      },
    },
  };
}
