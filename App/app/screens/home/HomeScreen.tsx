import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import MemoListPage from '@app/features/memos/components/MemoListPage';
import { selectLibraryStatus, selectMemos } from '@app/features/memos/slice';
import usePlanStatus from '@app/features/plans/hooks/usePlanStatus';
import { labelSeveral } from '@app/features/recording/openRecord';
import ScanButton from '@app/features/scan/components/ScanButton';
import { selectNfcAvailability } from '@app/features/tags/slice';
import AppText from '@app/components/AppText';
import OutlineButton from '@app/components/OutlineButton';
import SideBySide from '@app/components/SideBySide';
import useAction from '@app/hooks/useAction';

import LibrarySummary from './LibrarySummary';
import Reminders from './Reminders';

function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = useAction();
  const memos = useAppSelector(selectMemos);
  const canScan = useAppSelector(selectNfcAvailability) === 'on';
  const hasFailed = useAppSelector(selectLibraryStatus) === 'failed';
  const planStatus = usePlanStatus();

  return (
    <MemoListPage title={t('tabs.Home')} exit="tabs" memos={memos}>
      <ScanButton />
      <AppText variant="detail" ink="secondary" centered>
        {planStatus}
      </AppText>
      <Reminders />
      <SideBySide>
        {canScan && !hasFailed && (
          <OutlineButton
            icon="several"
            label={t('several.title')}
            onPress={() => action.run(labelSeveral())}
          />
        )}
        {memos.length > 0 && (
          <OutlineButton
            icon="find"
            label={t('find.title')}
            onPress={() => navigation.navigate('Find')}
          />
        )}
      </SideBySide>
      <LibrarySummary count={memos.length} />
    </MemoListPage>
  );
}

export default HomeScreen;
