import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memo } from '@tapeko/data/memos/memo';

import { useServices } from '@app/services/context';

/** What the server has yet to confirm for this memo. Null when all is settled. */
export default function useShareStatus(memo: Memo): string | null {
  const { t } = useTranslation();
  const { network } = useServices();
  const isOnline = useSyncExternalStore(
    network.onOnlineChange,
    network.isOnline,
  );

  if (memo.shareState === 'uploading')
    return isOnline ? t('share.uploading') : t('share.waitsForNetwork');
  if (memo.shareState === 'failed') return t('share.failed');
  if (memo.keysToRevoke.length > 0) return t('share.revoking');
  return memo.shareUpdate === 'none'
    ? null
    : t(`share.lacks.${memo.shareUpdate}`);
}
