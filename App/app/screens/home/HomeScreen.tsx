import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectLibraryStatus, selectMemos } from '@app/features/memos/slice';
import { labelSeveral } from '@app/features/recording/openRecord';
import NfcNotice from '@app/features/scan/components/NfcNotice';
import ScanPill from '@app/features/scan/components/ScanPill';
import { selectNfcAvailability } from '@app/features/tags/slice';
import Button from '@app/components/Button';
import ReminderCard from '@app/components/ReminderCard';
import useAction from '@app/hooks/useAction';

import MemoListPage from '../memo-list/MemoListPage';
import UseSoonCard from '../use-soon/UseSoonCard';
import LibrarySummary from './LibrarySummary';
import useReminder from './useReminder';

function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = useAction();
  const memos = useAppSelector(selectMemos);
  const canScan = useAppSelector(selectNfcAvailability) === 'on';
  const hasFailed = useAppSelector(selectLibraryStatus) === 'failed';
  const reminder = useReminder(action.run);
  const canLabel = canScan && !hasFailed;
  const canFind = memos.length > 0;

  return (
    <MemoListPage
      title={t('tabs.Home')}
      exit="tabs"
      memos={memos}
      error={action.error}
      pill={<ScanPill run={action.run} />}
      buttons={
        (canLabel || canFind) && (
          <>
            {canLabel && (
              <Button
                icon="several"
                label={t('several.title')}
                onPress={() => action.run(labelSeveral())}
              />
            )}
            {canFind && (
              <Button
                icon="find"
                label={t('find.title')}
                onPress={() => navigation.navigate('Find')}
              />
            )}
          </>
        )
      }
    >
      <NfcNotice />
      {reminder && <ReminderCard {...reminder} />}
      <UseSoonCard />
      <LibrarySummary count={memos.length} />
    </MemoListPage>
  );
}

export default HomeScreen;
