import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useServices } from '@app/services/context';

/** Announces a status when it appears or changes, unless its screen is covered. */
export default function useAnnouncement(message: string | null): void {
  const { speaker } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (message) speaker.announce(message);
    }, [message, speaker]),
  );
}
