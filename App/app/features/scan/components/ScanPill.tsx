import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@app/components/Notice';
import Pill from '@app/components/Pill';
import useAction from '@app/hooks/useAction';

import { scanTag } from '../scanTag';

function ScanPill(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();

  return (
    <>
      <Pill
        icon="scan"
        label={t('scan.button')}
        onPress={() => action.run(scanTag())}
      />
      <Notice tone="error" message={action.error} />
    </>
  );
}

export default ScanPill;
