import { v4 as uuid } from 'uuid';

import type { DeviceServices } from '@app/services';

function tempRoot({ files }: DeviceServices): string {
  return `${files.cacheFolder}/work`;
}

/** A new, empty folder that lasts until the next launch at most. */
export async function makeTempFolder(
  services: DeviceServices,
): Promise<string> {
  const folder = `${tempRoot(services)}/${uuid()}`;
  await services.files.makeFolder(folder);
  return folder;
}

export async function removeTempFolder(
  { files, logger }: DeviceServices,
  folder: string,
): Promise<void> {
  try {
    await files.remove(folder);
  } catch (error) {
    // The next launch tries again.
    logger('files').warn('A temporary folder was not removed', error);
  }
}

/** Runs at launch, because the receiver of a shared file may read it long after. */
export function removeAllTempFolders(services: DeviceServices): Promise<void> {
  return removeTempFolder(services, tempRoot(services));
}
