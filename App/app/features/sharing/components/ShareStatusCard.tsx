import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import Card from '@app/components/Card';
import Row from '@app/components/Row';

type Props = { memo: Memo };

/** Whether the memo is shared online, and who can play it then. */
function ShareStatusCard({ memo }: Props): ReactElement {
  const { t } = useTranslation();
  const { audioPath, keysToRevoke, locked, shareId, tagShareId } = memo;
  const isLinkLockedOut = audioPath !== null && locked && !tagShareId;

  return (
    <Card footnote={isLinkLockedOut ? t('share.lockedTag') : null}>
      {shareId ? (
        <Row
          bold
          icon="tick"
          label={t('share.status.on')}
          detail={
            tagShareId ? t('share.playsByLinkOrTag') : t('share.playsByLink')
          }
        />
      ) : (
        <Row
          bold
          icon="privacy"
          label={
            keysToRevoke.length > 0
              ? t('share.status.stopping')
              : t('share.status.off')
          }
          detail={
            audioPath ? t('share.onlineDetail') : t('share.onlyRecordings')
          }
        />
      )}
    </Card>
  );
}

export default ShareStatusCard;
