import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { memoLength, memoName } from '@app/features/memos/describeMemo';
import { playFromList } from '@app/features/memos/playMemo';
import { getMemo } from '@app/features/memos/slice';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';

type Props = { memoId: string; run: Action['run'] };

/** A memo that Label several has just saved. A press plays it. */
function SavedRow({ memoId, run }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const memo = useAppSelector(state => getMemo(state, memoId));
  const name = memoName(memo, i18n);
  const length = memoLength(memo, i18n);

  return (
    <Row
      plays
      icon="done"
      label={name}
      detail={length}
      spokenLabel={t('several.play', { name, length })}
      onPress={() => run(async dispatch => dispatch(playFromList(memo)))}
    />
  );
}

export default SavedRow;
