import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectNfcAvailability } from '@app/features/tags/slice';
import Button from '@app/components/Button';
import type { Action } from '@app/hooks/useAction';

import { scanTag } from '../scanTag';

type Props = { run: Action['run'] };

function ScanNextButton({ run }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (useAppSelector(selectNfcAvailability) !== 'on') return null;

  return (
    <Button icon="scan" label={t('scan.next')} onPress={() => run(scanTag())} />
  );
}

export default ScanNextButton;
