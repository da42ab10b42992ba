import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAnnouncement from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/context';

type MicrophoneAccess = { isDenied: boolean; request(): Promise<boolean> };

/** Asks as soon as it is needed, and checks again after a visit to the settings. */
export default function useMicrophoneAccess(
  isNeeded: boolean,
): MicrophoneAccess {
  const { t } = useTranslation();
  const { lifecycle, microphone } = useServices();
  const [isAllowed, setIsAllowed] = useState(true);
  const isDenied = isNeeded && !isAllowed;

  const request = useCallback(async () => {
    const answer = await microphone.request().catch(() => false);
    setIsAllowed(answer);
    return answer;
  }, [microphone]);

  useEffect(() => {
    if (isNeeded) void request();
  }, [isNeeded, request]);

  useEffect(() => {
    if (!isDenied) return;
    return lifecycle.onChange(appState => {
      if (appState === 'active')
        microphone.isAllowed().then(setIsAllowed, () => setIsAllowed(false));
    });
  }, [isDenied, lifecycle, microphone]);

  useAnnouncement(isDenied ? t('errors.microphoneDenied') : null);

  return { isDenied, request };
}
