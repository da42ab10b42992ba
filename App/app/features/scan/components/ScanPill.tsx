import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectNfcAvailability } from '@app/features/tags/slice';
import Pill from '@app/components/Pill';
import type { Action } from '@app/hooks/useAction';
import { useServices } from '@app/services/context';

import { scanTag } from '../scanTag';

type Props = { run: Action['run'] };

/** Scan tag or, while NFC is off, Turn on NFC. A phone without NFC gets no pill. */
function ScanPill({ run }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const availability = useAppSelector(selectNfcAvailability);

  if (availability === 'absent') return null;
  if (availability === 'off') {
    return (
      <Pill
        icon="settings"
        label={t('scan.turnOn')}
        onPress={() => run(() => nfc.openSettings())}
      />
    );
  }
  return (
    <Pill icon="scan" label={t('scan.button')} onPress={() => run(scanTag())} />
  );
}

export default ScanPill;
