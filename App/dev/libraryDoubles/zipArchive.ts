import { DeviceEventEmitter, NativeModules } from 'react-native';

import disk from './fs';
import { isIos } from './platform';

// Replaces only the native half of react-native-zip-archive. An archive is a
// JSON object of paths and contents.

function report(progress: number): void {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', {
    progress,
    filePath: '',
  });
}

function open(zipPath: string): Record<string, string> {
  return JSON.parse(disk.text(zipPath));
}

NativeModules.RNZipArchive = {
  addListener() {},
  removeListeners() {},
  async zipFolder(folder: string, zipPath: string) {
    report(0);
    if (!disk.exists(folder)) {
      if (isIos) report(1);
      throw new Error('ERR_ZIP');
    }
    const archive = !isIos && disk.exists(zipPath) ? open(zipPath) : {};
    const paths = disk
      .filePaths()
      .filter(path => path.startsWith(`${folder}/`));
    for (const [index, path] of paths.entries()) {
      archive[path.slice(folder.length + 1)] = disk.text(path);
      report((index + 1) / paths.length);
    }
    disk.put(zipPath, JSON.stringify(archive));
  },
  async listContents(zipPath: string) {
    return Object.entries(open(zipPath)).map(([path, text]) => ({
      path,
      size: text.length,
    }));
  },
  async unzip(zipPath: string, folder: string) {
    for (const [path, text] of Object.entries(open(zipPath))) {
      disk.put(`${folder}/${isIos ? path : path.replaceAll('\\', '/')}`, text);
    }
  },
};
