import { isAnyOf } from '@reduxjs/toolkit';

import type { Memo } from '@tapeko/data/memos/memo';
import {
  SHARE_JOB_KINDS,
  type ShareJob,
  shareJobsOf,
} from '@tapeko/data/memos/shareJobs';

import type {
  AppListenerApi,
  AppStartListening,
  RootState,
} from '@app/redux/store';
import { appStarted, networkChanged } from '@app/features/app/slice';
import { familyLeft, familyStored } from '@app/features/family/slice';
import { getMemo, memosStored } from '@app/features/memos/slice';

import { addOutboxAnnouncer } from './outboxAnnouncer';
import { sendShareJob } from './sendShareJob';
import {
  jobEnded,
  jobsOverdue,
  selectFailureCount,
  selectSending,
  selectTries,
  selectWaitingJobs,
} from './slice';

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;
const OVERDUE_AFTER_MS = 5000;

/**
 * One job of each kind is sent at a time, so that a correction never waits for a
 * slow upload. The one with the fewest tries is next, so that a failing job blocks no other.
 */
function selectNextJobs(state: RootState): ShareJob[] {
  const busyKinds = selectSending(state).map(job => job.kind);
  const freeKinds = SHARE_JOB_KINDS.filter(kind => !busyKinds.includes(kind));
  const waiting = selectWaitingJobs(state).sort(
    (one, other) => selectTries(state, one) - selectTries(state, other),
  );
  return freeKinds.flatMap(
    kind => waiting.find(job => job.kind === kind) ?? [],
  );
}

/** Sends what the server must still be told, for as long as the app runs. */
async function runOutbox(listener: AppListenerApi): Promise<void> {
  const { condition, dispatch, getState, signal, take } = listener;

  while (!signal.aborted) {
    // The whole outbox backs off. The slice resets the count when waiting no longer makes sense.
    const failureCount = selectFailureCount(getState());
    if (failureCount > 0) {
      await condition(
        () => selectFailureCount(getState()) === 0,
        Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS),
      );
    }

    for (const job of selectNextJobs(getState()))
      void dispatch(sendShareJob(job));

    await take(
      isAnyOf(jobEnded, memosStored, networkChanged, familyStored, familyLeft),
    );
  }
}

/** Marks those of these memos that are still in the outbox a few seconds from now. */
async function markWhenOverdue(
  memos: Memo[],
  { delay, dispatch, getState }: AppListenerApi,
): Promise<void> {
  function isInOutbox(memoId: string): boolean {
    return shareJobsOf(getMemo(getState(), memoId)).length > 0;
  }

  const memoIds = memos.map(memo => memo.id).filter(isInOutbox);
  if (memoIds.length === 0) return;
  await delay(OVERDUE_AFTER_MS);
  dispatch(jobsOverdue(memoIds.filter(isInOutbox)));
}

export function addOutboxListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, listener) => runOutbox(listener),
  });
  startListening({
    actionCreator: memosStored,
    effect: ({ payload }, listener) => markWhenOverdue(payload, listener),
  });
  addOutboxAnnouncer(startListening);
}
