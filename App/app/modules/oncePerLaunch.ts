import { AppState, Platform } from 'react-native';

/**
 * The system keeps answering with whatever launched the app, so only the first
 * answer counts. On Android JavaScript outlives a closed activity, and the next
 * launch shows only as a return from the background and a new mount.
 */
export default function oncePerLaunch<Value>(
  read: () => Promise<Value | null>,
): () => Promise<Value | null> {
  let isTaken = false;

  if (Platform.OS === 'android') {
    AppState.addEventListener('change', state => {
      if (state === 'background') isTaken = false;
    });
  }

  return async () => {
    if (isTaken) return null;
    isTaken = true;
    return read().catch(() => null);
  };
}
