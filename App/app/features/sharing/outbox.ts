import { isAnyOf } from '@reduxjs/toolkit';

import { type ShareJob, shareJobsOf } from '@tapeko/data/memos/shareJobs';

import type { AppListenerApi, AppStartListening } from '@app/redux/store';
import {
  appResumed,
  appStarted,
  networkChanged,
  selectIsOnline,
} from '@app/features/app/slice';
import { getMemo, memosStored } from '@app/features/memos/slice';

import { handleSendError, sendShareJob } from './sendShareJob';
import { jobsOverdue, selectOutbox } from './slice';

const FIRST_BACKOFF_MS = 2000;
const OVERDUE_AFTER_MS = 5000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;

/** Sends the outbox's jobs of one kind, one at a time, for as long as the app runs. */
async function runOutbox(
  kind: ShareJob['kind'],
  listener: AppListenerApi,
): Promise<void> {
  const { dispatch, getState, extra: services } = listener;
  const triesByKey = new Map<string, number>();
  const triesOf = (job: ShareJob): number => triesByKey.get(job.key) ?? 0;

  while (!listener.signal.aborted) {
    // The job with the fewest tries goes first, so a failing one blocks no other.
    const [job] = selectOutbox(getState())
      .filter(waiting => waiting.kind === kind)
      .sort((one, other) => triesOf(one) - triesOf(other));
    if (!job || !selectIsOnline(getState())) {
      await listener.take(isAnyOf(memosStored, networkChanged));
      continue;
    }

    try {
      await dispatch(sendShareJob(job));
      triesByKey.delete(job.key);
    } catch (error) {
      services.logger('outbox').warn(`A share's ${kind} failed`, error);
      // Time offline uses no try.
      if (!selectIsOnline(getState())) continue;

      const tries = triesOf(job) + 1;
      const wasDropped = await dispatch(handleSendError(job, error, tries));
      if (wasDropped) {
        triesByKey.delete(job.key);
        continue;
      }
      triesByKey.set(job.key, tries);
      const backoffMs = Math.min(
        FIRST_BACKOFF_MS * 2 ** (tries - 1),
        MAX_BACKOFF_MS,
      );
      await listener.take(isAnyOf(networkChanged, appResumed), backoffMs);
    }
  }
}

/**
 * The outbox is what the server must still be told: see `selectOutbox`. An upload
 * can take minutes, so each kind of job has its own loop and waits for no other.
 */
export function addOutboxListeners(startListening: AppStartListening): void {
  for (const kind of ['revoke', 'update', 'upload'] as const) {
    startListening({
      actionCreator: appStarted,
      effect: (_action, listener) => runOutbox(kind, listener),
    });
  }

  startListening({
    actionCreator: memosStored,
    async effect({ payload: memos }, { delay, dispatch, getState }) {
      const waiting = memos.filter(memo => shareJobsOf(memo).length > 0);
      if (waiting.length === 0) return;
      await delay(OVERDUE_AFTER_MS);
      const stillWaiting = waiting.filter(
        ({ id }) => shareJobsOf(getMemo(getState(), id)).length > 0,
      );
      dispatch(jobsOverdue(stillWaiting.map(memo => memo.id)));
    },
  });
}
