import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { memoLength } from '@app/features/memos/describeMemo';
import AppText from '@app/components/AppText';
import Badge from '@app/components/Badge';
import BadgeRow from '@app/components/BadgeRow';
import { dayForm, formatDate, formatFullDate } from '@app/i18n/formats';

type Props = { memo: Memo };

function MemoFacts({ memo }: Props): ReactElement {
  const { t, i18n } = useTranslation();

  function when(event: 'created' | 'changed', iso: string): string {
    return t(`memo.${event}.${dayForm(iso)}`, { date: formatDate(iso, i18n) });
  }

  function line(...facts: (string | false)[]): ReactElement {
    return (
      <AppText variant="detail" color="secondary">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    );
  }

  return (
    <>
      <BadgeRow>
        {memo.useBy && (
          <Badge
            icon="useBy"
            label={t('useBy.badge', { date: formatFullDate(memo.useBy, i18n) })}
          />
        )}
        {memo.locked && <Badge icon="lock" label={t('memo.locked')} />}
        {memo.shareState === 'shared' && (
          <Badge icon="link" label={t('memo.shared')} />
        )}
      </BadgeRow>
      <View accessible>
        {line(memo.label, memoLength(memo, i18n))}
        {line(
          when('created', memo.createdAt),
          memo.updatedAt !== memo.createdAt && when('changed', memo.updatedAt),
        )}
      </View>
    </>
  );
}

export default MemoFacts;
