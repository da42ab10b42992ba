import { useCallback, useRef } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useServices } from '@app/services/context';

/** Announces a status once, when it appears or changes and its screen is in front. */
export default function useAnnouncement(message: string | null): void {
  const { speaker } = useServices();
  const announced = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (message && message !== announced.current) speaker.announce(message);
      announced.current = message;
    }, [message, speaker]),
  );
}
