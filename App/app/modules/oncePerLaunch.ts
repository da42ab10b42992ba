import { AppState, Platform } from 'react-native';

/** A launch mounts the app well within this time of coming to the front. */
const LAUNCH_WINDOW_MS = 10_000;

/**
 * The system keeps answering with whatever launched the app, so only the first
 * answer counts. On Android JavaScript outlives a closed activity, and the next
 * launch shows only as a return from the background and a new mount.
 */
export default function oncePerLaunch<Value>(
  read: () => Promise<Value | null>,
): () => Promise<Value | null> {
  let freshUntil = Infinity;

  if (Platform.OS === 'android') {
    AppState.addEventListener('change', state => {
      freshUntil =
        state === 'background'
          ? Infinity
          : Math.min(freshUntil, Date.now() + LAUNCH_WINDOW_MS);
    });
  }

  return async () => {
    const isFresh = Date.now() < freshUntil;
    freshUntil = 0;
    return isFresh ? read().catch(() => null) : null;
  };
}
