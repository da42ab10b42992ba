import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Row from '@app/components/Row';
import type { Action } from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';

import useShareStatus from '../hooks/useShareStatus';
import { shareOnline, writeShareLink } from '../shareOnline';
import UploadProgress from './UploadProgress';

type Props = { memo: Memo; run: Action['run'] };

/** Where what others hear differs from the memo, and what to do about it. */
function SharingNotices({ memo, run }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useShareStatus(memo);
  const tagLacksLink =
    memo.shareId !== null && memo.tagShareId !== memo.shareId && !memo.locked;

  useAnnouncement(status);

  return (
    <>
      <Notice
        tone={memo.shareState === 'uploading' ? 'info' : 'warning'}
        message={status}
      />
      {memo.shareState === 'uploading' && (
        <UploadProgress shareKey={memo.shareKey} />
      )}
      <Card>
        {memo.shareState === 'failed' && (
          <Row
            icon="replay"
            label={t('common.tryAgain')}
            onPress={() => run(shareOnline(memo.id))}
          />
        )}
        {tagLacksLink && (
          <Row
            icon="link"
            label={t('share.writeLink')}
            detail={t('share.writeLinkDetail')}
            onPress={() => run(writeShareLink(memo.id))}
          />
        )}
      </Card>
    </>
  );
}

export default SharingNotices;
