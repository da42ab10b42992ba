import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheetService } from '@app/services/files';

import files from './files';
import { toFileUri } from './paths';

async function openSheet(options: ShareOptions): Promise<boolean> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // On Android the library reports most finished shares as dismissed.
  return success || Platform.OS === 'android';
}

const shareSheet: ShareSheetService = {
  async sendFile(path, mimeType) {
    // From any other folder Android opens the sheet and sends nothing.
    if (!path.startsWith(`${files.cacheFolder}/`)) {
      throw new Error('Only files in the cache folder can be sent');
    }
    return openSheet({ url: toFileUri(path), type: mimeType });
  },
  sendText: text => openSheet({ message: text }),
};

export default shareSheet;
