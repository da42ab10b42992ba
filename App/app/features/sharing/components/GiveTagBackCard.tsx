import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tag } from '@tapeko/data/tags/tag';

import { useAppSelector } from '@app/redux/hooks';
import { memoName } from '@app/features/memos/describeMemo';
import Card from '@app/components/Card';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';

import { giveTagBack, selectMemoLastOnTag } from '../giveTagBack';

type Props = { tag: Tag; shareId: string; run: Action['run'] };

/** Draws nothing unless the tag was that of one of this phone's memos. */
function GiveTagBackCard({ tag, shareId, run }: Props): ReactElement | null {
  const { t, i18n } = useTranslation();
  const memo = useAppSelector(state =>
    selectMemoLastOnTag(state, tag, shareId),
  );
  const detail = memo
    ? t('share.giveBackDetail', { name: memoName(memo, i18n) })
    : null;
  useAnnouncement(detail);
  if (!memo) return null;

  return (
    <Card>
      <Row
        opens
        icon="undo"
        label={t('share.giveBack')}
        detail={detail}
        onPress={() => run(giveTagBack(memo.id, tag, shareId))}
      />
    </Card>
  );
}

export default GiveTagBackCard;
