import type { FileService } from '@app/services/files';

export function audioFolder(files: FileService): string {
  return `${files.documentsFolder}/audio`;
}

export function audioFile(files: FileService, name: string): string {
  return `${audioFolder(files)}/${name}`;
}

/** A file that stays behind costs only space, so this never fails its caller. */
export async function removeAudio(
  files: FileService,
  names: string[],
): Promise<void> {
  await Promise.allSettled(
    names.map(name => files.remove(audioFile(files, name))),
  );
}
