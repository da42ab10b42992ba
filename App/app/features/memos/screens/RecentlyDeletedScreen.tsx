import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import ListPage from '@app/components/ListPage';
import Placeholder from '@app/components/Placeholder';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import { tileColorForLabel } from '@app/theme/tileColors';

import { eraseAllDeleted, undeleteMemo } from '../deleteMemo';
import { describeDay, memoName } from '../describeMemo';
import { selectRecentlyDeleted } from '../slice';

function RecentlyDeletedScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const action = useAction();
  const memos = useAppSelector(selectRecentlyDeleted);
  // "Deleted today" must change at midnight.
  useAppSelector(selectToday);

  return (
    <ListPage
      title={t('deleted.title')}
      error={action.error}
      items={memos}
      keyOf={memo => memo.id}
      renderRow={memo => (
        <Row
          icon="undo"
          label={memoName(memo, i18n)}
          detail={[
            memo.label,
            describeDay('deleted', memo.deletedAt ?? memo.updatedAt, i18n),
          ]
            .filter(Boolean)
            .join(' · ')}
          tileColor={tileColorForLabel(memo.label)}
          accessibilityHint={t('deleted.undo')}
          onPress={() => action.run(undeleteMemo(memo.id))}
        />
      )}
      footer={
        memos.length > 0 && (
          <Card>
            <Row
              destructive
              label={t('deleted.eraseAll')}
              onPress={() => action.run(eraseAllDeleted())}
            />
          </Card>
        )
      }
    >
      {memos.length === 0 ? (
        <Placeholder icon="delete" message={t('deleted.empty')} />
      ) : (
        <AppText>{t('deleted.explanation')}</AppText>
      )}
    </ListPage>
  );
}

export default RecentlyDeletedScreen;
