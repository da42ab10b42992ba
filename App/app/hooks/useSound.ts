import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { AppError } from '@app/errors';
import { useServices } from '@app/services/context';
import type { Sound } from '@app/services/speaker';

/** The screen's own sound, if it is the current one. Leaving the screen stops it. */
export default function useSound(
  id: string,
  onError?: (error: unknown) => void,
): Sound | null {
  const { speaker } = useServices();
  const navigation = useNavigation();
  const current = useSyncExternalStore(speaker.onChange, speaker.getSound);
  const sound = current?.id === id ? current : null;

  useFocusEffect(
    useCallback(
      () => () => {
        // A scan starts the sound before this screen mounts, so a cleanup that
        // StrictMode runs while the screen is still focused must not stop it.
        if (!navigation.isFocused() && speaker.getSound()?.id === id)
          speaker.stop();
      },
      [id, navigation, speaker],
    ),
  );

  useEffect(() => {
    if (sound?.status === 'failed') onError?.(new AppError('playFailed'));
  }, [onError, sound]);

  return sound;
}
