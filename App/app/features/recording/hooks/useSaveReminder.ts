import { useEffect } from 'react';

import { useServices } from '@app/services/context';

/** A tag touched before Save is ignored, and silence would pass for success. */
export default function useSaveReminder(isReadyToSave: boolean): void {
  const { i18n, nfc, speaker } = useServices();

  useEffect(() => {
    if (!isReadyToSave) return;
    return nfc.onTag(() => speaker.announce(i18n.t('record.saveFirst')));
  }, [i18n, isReadyToSave, nfc, speaker]);
}
