import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectNfcAvailability } from '@app/features/tags/slice';
import Card from '@app/components/Card';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';

import { scanTag } from '../scanTag';

type Props = { run: Action['run'] };

/** Scan next in a card of its own, for a page whose bottom bar is full. */
function ScanNextRow({ run }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (useAppSelector(selectNfcAvailability) !== 'on') return null;

  return (
    <Card>
      <Row icon="scan" label={t('scan.next')} onPress={() => run(scanTag())} />
    </Card>
  );
}

export default ScanNextRow;
