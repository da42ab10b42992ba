import { AppState, Platform } from 'react-native';

import type { Logger } from '@app/services/logger';

/**
 * The system keeps returning the link or tag that launched the app. The function
 * returned here resolves it the first time, and null afterwards.
 */
export default function oncePerLaunch<Value>(
  read: () => Promise<Value | null | undefined>,
  log: Logger,
): () => Promise<Value | null> {
  let isTaken = false;

  // On Android, JavaScript outlives a closed activity, so any return from the
  // background can be a new launch.
  if (Platform.OS === 'android') {
    AppState.addEventListener('change', state => {
      if (state === 'background') isTaken = false;
    });
  }

  return async () => {
    if (isTaken) return null;
    isTaken = true;
    try {
      return (await read()) ?? null;
    } catch (error) {
      // The app opens as usual, and the user can scan again.
      log.warn('Could not read what launched the app', error);
      return null;
    }
  };
}
