export function basename(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function toFileUri(path: string): string {
  return `file://${encodePath(path)}`;
}
