import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectNfcAvailability } from '@app/features/tags/slice';
import Notice from '@app/components/Notice';
import useAnnouncement from '@app/hooks/useAnnouncement';

/** Says why tags cannot be scanned, if NFC is off or absent. */
function NfcNotice(): ReactElement {
  const { t } = useTranslation();
  const availability = useAppSelector(selectNfcAvailability);
  const explanation =
    availability === 'on' ? null : t(`errors.${availability}`);
  useAnnouncement(explanation);

  return <Notice message={explanation} />;
}

export default NfcNotice;
