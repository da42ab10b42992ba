export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function toFileUri(path: string): string {
  return `file://${encodePath(path)}`;
}

export function fromFileUri(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname);
}
