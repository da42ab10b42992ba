import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { i18n as I18n } from 'i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import useFamilyBadge from '@app/features/family/hooks/useFamilyBadge';
import {
  dateBadge,
  describeDay,
  memoName,
} from '@app/features/memos/describeMemo';
import useShareBadge from '@app/features/sharing/hooks/useShareBadge';
import type { BadgeProps } from '@app/components/Badge';
import Icon from '@app/components/Icon';
import Row from '@app/components/Row';
import { formatDate } from '@app/i18n/formats';
import { tileColorForLabel } from '@app/theme/tileColors';

/** What the line under the name says. A memo that lacks it shows when it was made. */
export type RowDetail = 'label' | 'useBy' | 'made';

type Props = { memo: Memo; detail?: RowDetail; onPlay: () => void };

function detailLine(memo: Memo, detail: RowDetail, i18n: I18n): string {
  const { label, recordedAt, useBy } = memo;
  if (detail === 'useBy' && useBy) return formatDate(useBy, i18n);

  const isNamedByLabel =
    !memo.title && !memo.text && memo.autoName?.label === label;
  if (detail === 'label' && label && !isNamedByLabel) return label;

  return describeDay(memo.audioPath ? 'created' : 'written', recordedAt, i18n);
}

function MemoRow({ memo, detail = 'label', onPlay }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const shareBadge = useShareBadge(memo);
  const familyBadge = useFamilyBadge(memo);
  // The badge and the line count from today, so a new day must redraw them.
  useAppSelector(selectToday);

  const name = memoName(memo, i18n);
  const line = detailLine(memo, detail, i18n);
  const problem: BadgeProps | null = memo.isOutdated
    ? { icon: 'offline', label: t('home.outdated'), tone: 'past' }
    : (shareBadge ?? familyBadge);
  const spoken = [
    name,
    problem?.label,
    dateBadge(memo.useBy, i18n, 'long')?.label,
    line,
    memo.locked && t('memo.locked'),
  ];

  return (
    <Row
      opens
      icon={memo.audioPath ? 'microphone' : 'text'}
      tileColor={tileColorForLabel(memo.label)}
      label={name}
      badge={problem ?? dateBadge(memo.useBy, i18n)}
      detail={line}
      accessory={memo.locked && <Icon name="lock" color="secondary" />}
      spokenLabel={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MemoDetail', { memoId: memo.id })}
      accessibilityActions={[{ name: 'play', label: t('player.play') }]}
      onAccessibilityAction={onPlay}
    />
  );
}

export default MemoRow;
