import { useEffect } from 'react';

import useTools from './useTools';

/** Announces a status when it appears or changes. */
export default function useAnnouncement(message: string | null): void {
  const { speaker } = useTools();
  useEffect(() => {
    if (message) speaker.announce(message);
  }, [message, speaker]);
}
