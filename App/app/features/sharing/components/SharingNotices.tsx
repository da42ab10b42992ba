import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';

import useShareNotice from '../hooks/useShareNotice';
import { leaveUnshared } from '../shareOnline';

type Props = { memo: Memo; run: Action['run'] };

/** For a memo's screen: the one thing that its share needs most, with the remedy. */
function SharingNotices({ memo, run }: Props): ReactElement | null {
  const { t } = useTranslation();
  const notice = useShareNotice(memo, run);
  useAnnouncement(notice?.announcement ?? null);
  if (!notice) return null;

  return (
    <>
      <Notice message={notice.message} />
      <Card>
        {notice.remedy && <Row {...notice.remedy} />}
        {notice.canDismiss && (
          <Row
            icon="clear"
            label={t('share.dismiss')}
            onPress={() => run(leaveUnshared(memo.id))}
          />
        )}
      </Card>
    </>
  );
}

export default SharingNotices;
