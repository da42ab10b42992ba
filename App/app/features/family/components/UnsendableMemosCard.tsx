import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { memoName } from '@app/features/memos/describeMemo';
import Card from '@app/components/Card';
import Row from '@app/components/Row';
import { tileColorForLabel } from '@app/theme/tileColors';

import useUnsendableMemos from '../hooks/useUnsendableMemos';

/** A full family can refuse thousands of memos. My tags marks them all. */
const MAX_ROWS = 3;

function UnsendableMemosCard(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const unsendable = useUnsendableMemos();
  const unlistedCount = unsendable.length - MAX_ROWS;

  return (
    <Card>
      {unsendable.slice(0, MAX_ROWS).map(({ memo }) => (
        <Row
          key={memo.id}
          icon={memo.audioPath ? 'microphone' : 'text'}
          tileColor={tileColorForLabel(memo.label)}
          label={memoName(memo, i18n)}
          detail={memo.label}
          opens
          onPress={() => navigation.navigate('MemoDetail', { memoId: memo.id })}
        />
      ))}
      {unlistedCount > 0 && (
        <Row label={t('family.unsendable.more', { count: unlistedCount })} />
      )}
    </Card>
  );
}

export default UnsendableMemosCard;
