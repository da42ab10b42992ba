import type { ShareLink } from '../api/shares';
import { isSameVersion, type Memo } from './memo';

export type ShareJob = {
  kind: 'revoke' | 'update' | 'upload';
  memoId: string;
  key: string;
};

/**
 * What the server has yet to do for a memo. Jobs follow from the record itself,
 * so they are stored in the same write as the change that caused them.
 */
export function shareJobsOf(memo: Memo): ShareJob[] {
  const { id: memoId, shareKey: key, shareState, shareUpdate } = memo;
  const jobs: ShareJob[] = memo.keysToRevoke.map(ended => ({
    kind: 'revoke',
    memoId,
    key: ended,
  }));
  if (key && shareState === 'uploading')
    jobs.push({ kind: 'upload', memoId, key });
  if (key && shareState === 'shared' && shareUpdate !== 'none')
    jobs.push({ kind: 'update', memoId, key });
  return jobs;
}

/** The server now has `sent`. A change made while it was on its way is still due. */
export function withSentConfirmed(memo: Memo, sent: Memo): Memo {
  return isSameVersion(memo, sent) ? { ...memo, shareUpdate: 'none' } : memo;
}

/** The server has made the share, from the version in `sent`. */
export function withShareCreated(
  memo: Memo,
  sent: Memo,
  { shareId, url }: ShareLink,
): Memo {
  return {
    ...withSentConfirmed(memo, sent),
    shareState: 'shared',
    shareId,
    shareUrl: url,
    shareCount: memo.shareCount + 1,
  };
}
