import type { OutsideFile, SystemDialogs } from '@dev/standIns/fileDialogs';
import { createObservableState } from '@dev/standIns/observableState';

import { createSavedState } from '../savedState';
import { createIndexedTable } from './indexedTable';

type LastSent = { link: string | null; fileName: string | null };

/** What any of the phones last sent or saved, for another one to open. */
export const lastSent = createSavedState<LastSent>('sent', {
  link: null,
  fileName: null,
});
export const picker = createObservableState({ takesSentFile: false });

const sentFiles = createIndexedTable<OutsideFile>('sent');

function download({ name, mimeType, bytes }: OutsideFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function send(file: OutsideFile): Promise<boolean> {
  await sentFiles.setMany([['last', file]]);
  lastSent.set({ fileName: file.name });
  download(file);
  return true;
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.zip';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.showPicker();
  });
}

export const systemDialogs: SystemDialogs = {
  async pick() {
    if (picker.get().takesSentFile) {
      picker.set({ takesSentFile: false });
      return (await sentFiles.get('last')) ?? null;
    }
    const file = await chooseFile();
    if (!file) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { name: file.name, mimeType: file.type, bytes };
  },
  save: send,
  sendFile: send,
  async sendText(text) {
    lastSent.set({ link: text.match(/https?:\/\/\S+/)?.[0] ?? null });
    return true;
  },
};
