import type { ShareLink } from '../api/shares';
import { withShareEnded } from './changes';
import { isSameVersion, type Memo } from './memo';
import { tokenLink } from './memoLinks';

/** The most urgent first. */
export const SHARE_JOB_KINDS = ['revoke', 'update', 'upload'] as const;

export type ShareJob = {
  kind: (typeof SHARE_JOB_KINDS)[number];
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

/** The ways in which a share can differ from what its owner wants, the most urgent first. */
export const SHARE_PROBLEMS = [
  'oldRecording',
  'oldDetails',
  'notRevoked',
  'ended',
  'failed',
  'notUploaded',
  'linkNotOnTag',
] as const;
export type ShareProblem = (typeof SHARE_PROBLEMS)[number];

export function shareProblemOf(memo: Memo): ShareProblem | null {
  const { shareId, shareState, shareUpdate } = memo;
  if (shareId && shareUpdate === 'audio') return 'oldRecording';
  if (shareId && shareUpdate === 'title') return 'oldDetails';
  if (memo.keysToRevoke.length > 0) return 'notRevoked';
  if (shareState === 'ended' || shareState === 'failed') return shareState;
  if (shareState === 'uploading') return 'notUploaded';
  return needsLinkOnTag(memo) ? 'linkNotOnTag' : null;
}

/** Whether the memo is shared, and has a tag that could hold the link but does not. */
export function needsLinkOnTag(memo: Memo): boolean {
  const { locked, retiredLinks, shareId, tagShareId, tagToken } = memo;
  const hasWritableTag = !locked && !retiredLinks.includes(tokenLink(tagToken));
  return hasWritableTag && shareId !== null && tagShareId !== shareId;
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

/** Ends a share that its owner did not ask to end, and marks it so that they are told. */
export function withShareLost(memo: Memo): Memo {
  return { ...withShareEnded(memo), shareState: 'ended' };
}

/** Adopts a share that was found on the memo's tag, so that its link plays the memo on this phone. */
export function withFormerShare(memo: Memo, shareId: string): Memo {
  return {
    ...memo,
    tagShareId: null,
    formerShareIds: [...memo.formerShareIds, shareId],
  };
}
