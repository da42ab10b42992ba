import path from 'node:path';

/** Whether a path, relative to the repository, is in one of our `dev` folders. */
export function isDevCode(source: string): boolean {
  const folders = path.dirname(source).split(path.sep);
  return folders.includes('dev') && !folders.includes('node_modules');
}
