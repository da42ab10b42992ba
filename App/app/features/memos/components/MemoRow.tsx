import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import Icon from '@app/components/Icon';
import Row from '@app/components/Row';
import { dayForm, formatClock, formatDate } from '@app/i18n/formats';
import { tileColorForLabel } from '@app/theme/tileColors';

import { memoLength, memoName } from '../describeMemo';
import useDateWarning from '../hooks/useDateWarning';

type Props = { memo: Memo; onPlay: () => void };

function MemoRow({ memo, onPlay }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  const name = memoName(memo, i18n);
  const warning = useDateWarning(memo);
  const day = t(`memo.day.${dayForm(memo.updatedAt)}`, {
    date: formatDate(memo.updatedAt, i18n),
  });
  const isShared = memo.shareState === 'shared';
  const shown = [
    memo.label,
    memo.audioPath && formatClock(Math.max(memo.durationMs, 1000)),
    day,
  ];
  const spoken = [
    name,
    warning,
    memo.label,
    memoLength(memo, i18n),
    day,
    memo.locked && t('memo.locked'),
    isShared && t('memo.shared'),
  ];

  return (
    <Row
      opens
      icon={memo.audioPath ? 'microphone' : 'text'}
      label={name}
      tileColor={tileColorForLabel(memo.label)}
      badge={warning ? { icon: 'clock', label: warning, tone: 'soon' } : null}
      detail={shown.filter(Boolean).join(' · ')}
      spokenLabel={spoken.filter(Boolean).join(', ')}
      accessory={
        <>
          {isShared && <Icon name="link" color="secondary" />}
          {memo.locked && <Icon name="lock" color="secondary" />}
        </>
      }
      onPress={() => navigation.navigate('MemoDetail', { memoId: memo.id })}
      accessibilityActions={[{ name: 'play', label: t('player.play') }]}
      onAccessibilityAction={onPlay}
    />
  );
}

export default MemoRow;
