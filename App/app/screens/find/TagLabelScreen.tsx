import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { memosWithLabel } from '@tapeko/data/memos/search';

import { useAppSelector } from '@app/redux/hooks';
import { selectMemos } from '@app/features/memos/slice';
import Heading from '@app/components/Heading';
import Placeholder from '@app/components/Placeholder';
import type { ScreenProps } from '@app/routes';

import MemoListPage from '../memo-list/MemoListPage';

function TagLabelScreen({ route }: ScreenProps<'TagLabel'>): ReactElement {
  const { t } = useTranslation();
  const { label } = route.params;
  const library = useAppSelector(selectMemos);
  const memos = useMemo(() => memosWithLabel(library, label), [label, library]);

  return (
    <MemoListPage title={label} memos={memos} rowDetail="made">
      {memos.length > 0 ? (
        <Heading>{t('home.count', { count: memos.length })}</Heading>
      ) : (
        <Placeholder icon="label" message={t('find.labelEmpty')} />
      )}
    </MemoListPage>
  );
}

export default TagLabelScreen;
