import type { FileService } from '@app/services/files';

/** This much stays free, so that a restore never fills the phone completely. */
const SPARE_BYTES = 20 * 1024 * 1024;

export async function hasRoomFor(
  files: FileService,
  bytes: number,
): Promise<boolean> {
  return bytes + SPARE_BYTES <= (await files.freeBytes());
}

/** The file libraries' errors have no common code for a full disk, so ask the disk. */
export async function isDiskFull(files: FileService): Promise<boolean> {
  return (await files.freeBytes()) < SPARE_BYTES;
}
