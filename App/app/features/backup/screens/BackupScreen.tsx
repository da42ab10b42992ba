import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectMemos } from '@app/features/memos/slice';
import Card from '@app/components/Card';
import Row from '@app/components/Row';

import TransferPage from '../components/TransferPage';
import useLastBackup from '../hooks/useLastBackup';
import { makeBackup } from '../makeBackup';

function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector(selectMemos).length;
  const lastBackup = useLastBackup();

  return (
    <TransferPage kind="backup" job={makeBackup}>
      <Card>
        <Row
          icon="microphone"
          label={t('home.count', { count })}
          detail={lastBackup}
        />
        <Row
          icon="lock"
          label={t('backup.private')}
          detail={t('backup.privateDetail')}
        />
      </Card>
    </TransferPage>
  );
}

export default BackupScreen;
