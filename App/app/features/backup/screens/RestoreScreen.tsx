import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import Row from '@app/components/Row';

import TransferPage from '../components/TransferPage';
import restoreBackup from '../restoreBackup';

function RestoreScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <TransferPage kind="restore" job={restoreBackup}>
      <Card>
        <Row
          icon="done"
          label={t('restore.safe')}
          detail={t('restore.safeDetail')}
        />
        <Row
          icon="tag"
          label={t('restore.tags')}
          detail={t('restore.tagsDetail')}
        />
      </Card>
    </TransferPage>
  );
}

export default RestoreScreen;
