import { v4 as uuid } from 'uuid';

import type { FileService } from '@app/services/files';

function root(files: FileService): string {
  return `${files.cacheFolder}/work`;
}

/** A new, empty folder that lasts until the next launch at most. */
export async function makeWorkFolder(files: FileService): Promise<string> {
  const folder = `${root(files)}/${uuid()}`;
  await files.makeFolder(folder);
  return folder;
}

export async function inWorkFolder<Result>(
  files: FileService,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await makeWorkFolder(files);
  try {
    return await work(folder);
  } finally {
    await files.remove(folder).catch(() => {});
  }
}

/** Files given to the share sheet go at launch, as its receiver reads them late. */
export function clearWorkFolders(files: FileService): Promise<void> {
  return files.remove(root(files));
}
