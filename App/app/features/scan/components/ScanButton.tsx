import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectNfcAvailability } from '@app/features/tags/slice';
import Notice from '@app/components/Notice';
import Pill from '@app/components/Pill';
import { useAppSelector } from '@app/hooks/store';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import useTools from '@app/hooks/useTools';

import { scanTag } from '../scanTag';

/** The Scan pill or, where NFC is off or absent, the explanation. */
function ScanButton(): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useTools();
  const action = useAction();
  const availability = useAppSelector(selectNfcAvailability);
  const explanation =
    availability === 'on' ? null : t(`failures.${availability}`);
  useAnnouncement(useIsFocused() ? explanation : null);

  return (
    <>
      {availability === 'on' && (
        <Pill
          icon="scan"
          label={t('scan.button')}
          onPress={() => action.run(scanTag())}
        />
      )}
      <Notice message={explanation ?? action.error} />
      {availability === 'off' && (
        <Pill
          icon="settings"
          label={t('scan.turnOn')}
          onPress={() => nfc.openSettings()}
        />
      )}
    </>
  );
}

export default ScanButton;
