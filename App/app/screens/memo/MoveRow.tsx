import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import moveToNewTag from '@app/features/memos/moveToNewTag';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';

type Props = { memoId: string; run: Action['run'] };

function MoveRow({ memoId, run }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Row
      opens
      icon="move"
      label={t('memo.move')}
      onPress={() => run(moveToNewTag(memoId))}
    />
  );
}

export default MoveRow;
