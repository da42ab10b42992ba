import { useEffect, useState } from 'react';

import useAnnouncement from '@app/hooks/useAnnouncement';
import onAppResume from '@app/utils/onAppResume';
import { useServices } from '@app/services/context';

/** Asks for the microphone once it is needed, and checks again after a visit to Settings. */
export default function useMicrophonePermission(isNeeded: boolean): boolean {
  const { i18n, lifecycle, microphone } = useServices();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    if (!isNeeded) return;
    void microphone.request().then(setIsAllowed);
    return onAppResume(lifecycle, async () =>
      setIsAllowed(await microphone.isAllowed()),
    );
  }, [isNeeded, lifecycle, microphone]);

  useAnnouncement(
    isNeeded && !isAllowed ? i18n.t('errors.microphoneDenied') : null,
  );
  return isAllowed;
}
