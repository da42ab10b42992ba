import type { DeviceServices } from '@app/services';
import type { FileService } from '@app/services/files';

export function audioFolder(files: FileService): string {
  return `${files.documentsFolder}/audio`;
}

export function audioFile(files: FileService, name: string): string {
  return `${audioFolder(files)}/${name}`;
}

/** False if the recording's file is missing or damaged. */
export async function isPlayable(
  { files, recorder }: DeviceServices,
  name: string,
): Promise<boolean> {
  return (await recorder.measure(audioFile(files, name))) !== null;
}

export async function removeAudio(
  { files, logger }: DeviceServices,
  names: string[],
): Promise<void> {
  for (const name of names) {
    try {
      await files.remove(audioFile(files, name));
    } catch (error) {
      // A file that stays behind costs only space.
      logger('memos').warn('A recording was not removed', error);
    }
  }
}
