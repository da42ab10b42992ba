import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import Card from '@app/components/Card';
import Row, { type RowProps } from '@app/components/Row';

type Props = { memo: Memo };

/** Whether the memo is shared online, and who can play it then. */
function ShareStatusCard({ memo }: Props): ReactElement {
  const { t } = useTranslation();
  const { audioPath, keysToRevoke, locked, shareId, tagShareId } = memo;
  const isLinkLockedOut = audioPath !== null && locked && !tagShareId;

  function getStatus(): RowProps {
    if (shareId) {
      return {
        icon: 'tick',
        label: t('share.status.on'),
        detail: tagShareId
          ? t('share.playsByLinkOrTag')
          : t('share.playsByLink'),
      };
    }
    if (keysToRevoke.length > 0) {
      return {
        icon: 'sync',
        label: t('share.status.stopping'),
        detail: t('share.problem.notRevoked'),
      };
    }
    return {
      icon: 'privacy',
      label: t('share.status.off'),
      detail: audioPath ? t('share.onlineDetail') : t('share.onlyRecordings'),
    };
  }

  return (
    <Card footnote={isLinkLockedOut ? t('share.lockedTag') : null}>
      <Row bold {...getStatus()} />
    </Card>
  );
}

export default ShareStatusCard;
