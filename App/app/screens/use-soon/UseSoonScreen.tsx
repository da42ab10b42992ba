import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import Heading from '@app/components/Heading';
import Placeholder from '@app/components/Placeholder';
import type { ScreenProps } from '@app/routes';

import MemoListPage from '../memo-list/MemoListPage';
import { selectDatedMemos, selectDueMemos } from './selectors';
import useDueSummary from './useDueSummary';

/** Lists memos by use-by date: those that are due from My tags, and all from Find. */
function UseSoonScreen({ route }: ScreenProps<'UseSoon'>): ReactElement {
  const { t } = useTranslation();
  const { dueOnly } = route.params;
  const memos = useAppSelector(dueOnly ? selectDueMemos : selectDatedMemos);
  const summary = useDueSummary() ?? t('useSoon.nothing');

  return (
    <MemoListPage
      title={dueOnly ? t('useSoon.title') : t('find.byDate')}
      memos={memos}
      rowDetail={dueOnly ? 'label' : 'useBy'}
    >
      {memos.length > 0 ? (
        <Heading>{summary}</Heading>
      ) : (
        <Placeholder icon="useBy" message={summary} />
      )}
    </MemoListPage>
  );
}

export default UseSoonScreen;
