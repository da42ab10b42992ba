import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { memoLength } from '@app/features/memos/describeMemo';
import AppText from '@app/components/AppText';
import Glyph from '@app/components/Glyph';
import { dayForm, formatDate, formatFullDate } from '@app/i18n/formats';
import type { IconName } from '@app/theme/icons';

type Props = { memo: Memo };

function MemoFacts({ memo }: Props): ReactElement {
  const { t, i18n } = useTranslation();

  function when(event: 'created' | 'changed', iso: string): string {
    return t(`memo.${event}.${dayForm(iso)}`, { date: formatDate(iso, i18n) });
  }

  function line(...facts: (string | false)[]): ReactElement {
    return (
      <AppText variant="detail" ink="secondary">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    );
  }

  function badge(icon: IconName, words: string): ReactElement {
    return (
      <View style={styles.badge}>
        <Glyph icon={icon} size={20} ink="secondary" />
        <AppText
          variant="strongDetail"
          ink="secondary"
          style={styles.badgeWords}
        >
          {words}
        </AppText>
      </View>
    );
  }

  return (
    <View accessible>
      {line(memo.label, memoLength(memo, i18n))}
      {line(
        when('created', memo.createdAt),
        memo.updatedAt !== memo.createdAt && when('changed', memo.updatedAt),
      )}
      {memo.useBy &&
        badge(
          'useBy',
          t('useBy.badge', { date: formatFullDate(memo.useBy, i18n) }),
        )}
      {memo.locked && badge('lock', t('memo.locked'))}
      {memo.shareState === 'shared' && badge('link', t('memo.shared'))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 4 },
  badgeWords: { flex: 1 },
});

export default MemoFacts;
