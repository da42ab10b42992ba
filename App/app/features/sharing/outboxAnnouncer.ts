import type { i18n as I18n } from 'i18next';

import type { AppStartListening } from '@app/redux/store';
import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/slice';
import type { ErrorCode } from '@app/errors';

import {
  jobEnded,
  selectFailureCount,
  selectOutbox,
  selectWaitingJobs,
} from './slice';

/** In the order in which a summary says them, bad news first. */
const OUTCOMES = ['ended', 'failed', 'revoked', 'updated', 'shared'] as const;
const FAILURES_UNTIL_STALLED = 3;

type Result = {
  outcome: (typeof OUTCOMES)[number];
  name: string;
  error?: ErrorCode;
};

/** Names the memo of a single result, and counts several. */
function summarize(results: Result[], { t }: I18n): string[] {
  const [first] = results;
  if (first && results.length === 1) {
    const { outcome, name, error } = first;
    const sentence = t(`share.result.${outcome}`, { name });
    return error && error !== 'shareGone'
      ? [sentence, t(`errors.${error}`)]
      : [sentence];
  }

  return OUTCOMES.flatMap(outcome => {
    const count = results.filter(result => result.outcome === outcome).length;
    return count > 0 ? t(`share.summary.${outcome}`, { count }) : [];
  });
}

/** Collects the results of jobs, and announces them together once the outbox is done or stalls. */
export function addOutboxAnnouncer(startListening: AppStartListening): void {
  let results: Result[] = [];

  startListening({
    actionCreator: jobEnded,
    effect({ payload: { job, outcome, error } }, { extra, getState }) {
      const { i18n, speaker } = extra;
      const state = getState();
      const memo = getMemo(state, job.memoId);

      // A revocation is no news if the memo was deleted, lost its share or is shared anew.
      const isCleanUp =
        outcome === 'revoked' && (memo.deletedAt || memo.shareState !== 'none');
      if (outcome !== 'retry' && outcome !== 'skipped' && !isCleanUp)
        results.push({ outcome, name: memoName(memo, i18n), error });

      const isDone = selectWaitingJobs(state).length === 0;
      const hasJustStalled =
        error && selectFailureCount(state) === FAILURES_UNTIL_STALLED;
      if (!isDone && !hasJustStalled) return;

      const sentences = summarize(results, i18n);
      results = [];
      if (!isDone) {
        const memoIds = new Set(selectOutbox(state).map(each => each.memoId));
        sentences.unshift(i18n.t('share.delayed', { count: memoIds.size }));
      }
      if (sentences.length > 0) speaker.announce(sentences.join(' '));
    },
  });
}
