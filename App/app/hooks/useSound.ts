import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { AppError } from '@app/errors';
import type { Sound } from '@app/sound/playback';
import { useServices } from '@app/services/context';

/** The screen's own sound, if it is the current one. Leaving the screen stops it. */
export default function useSound(
  id: string,
  onFailure?: (error: unknown) => void,
): Sound | null {
  const { speaker } = useServices();
  const current = useSyncExternalStore(speaker.onChange, speaker.getSound);
  const sound = current?.id === id ? current : null;

  useFocusEffect(
    useCallback(
      () => () => {
        if (speaker.getSound()?.id === id) speaker.stop();
      },
      [id, speaker],
    ),
  );

  useEffect(() => {
    if (sound?.status === 'failed') onFailure?.(new AppError('playFailed'));
  }, [onFailure, sound]);

  return sound;
}
