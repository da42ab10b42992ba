import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Memo } from '@tapeko/data/memos/memo';
import {
  SHARE_PROBLEMS,
  type ShareJob,
  shareJobsOf,
  type ShareProblem,
  shareProblemOf,
} from '@tapeko/data/memos/shareJobs';

import type { RootState } from '@app/redux/store';
import {
  appResumed,
  networkChanged,
  selectIsOnline,
} from '@app/features/app/slice';
import {
  selectIsAcceptedByFamily,
  selectIsFamilyLoaded,
  selectIsFamilyMember,
  selectSyncError,
  selectSyncFailures,
} from '@app/features/family/slice';
import {
  getMemo,
  memosStored,
  selectAllRecords,
} from '@app/features/memos/slice';
import { selectNfcAvailability } from '@app/features/tags/slice';
import type { ErrorCode } from '@app/errors';

export type JobOutcome =
  | 'shared'
  | 'updated'
  | 'revoked'
  /** The first upload was given up. */
  | 'failed'
  /** The share is gone or cannot be corrected, so it was ended. */
  | 'ended'
  /** This try failed, and the job stays in the outbox. */
  | 'retry'
  /** The phone went offline or the memo changed meanwhile. It counts as no try. */
  | 'skipped';

type JobResult = {
  job: ShareJob;
  outcome: JobOutcome;
  error?: ErrorCode;
};

type Upload = { key: string; fraction: number };

type SharingState = {
  /** The jobs whose requests are under way. */
  sending: ShareJob[];
  /** How often each share's job has failed, by the share's key. */
  tries: Record<string, number>;
  /** Failures in a row across all jobs, which set the length of the backoff. */
  failureCount: number;
  /** Why each memo's last upload or update failed. */
  errors: Record<string, ErrorCode | undefined>;
  /** Whether each memo has been in the outbox for more than a few seconds. */
  overdue: Record<string, boolean>;
  upload: Upload | null;
};

const initialState: SharingState = {
  sending: [],
  tries: {},
  failureCount: 0,
  errors: {},
  overdue: {},
  upload: null,
};

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    jobStarted(state, { payload: job }: PayloadAction<ShareJob>) {
      state.sending.push(job);
    },
    jobEnded(state, { payload }: PayloadAction<JobResult>) {
      const { job, outcome, error } = payload;
      state.sending = state.sending.filter(other => other.kind !== job.kind);
      if (job.kind === 'upload') state.upload = null;
      if (outcome === 'skipped') return;

      const earlierTries = state.tries[job.key] ?? 0;
      state.tries[job.key] = outcome === 'retry' ? earlierTries + 1 : 0;
      // A share that has ended must be revoked at once, with no backoff.
      const hasFailed = outcome === 'retry' || outcome === 'failed';
      state.failureCount = hasFailed ? state.failureCount + 1 : 0;
      if (job.kind !== 'revoke') state.errors[job.memoId] = error;
    },
    jobsOverdue(state, { payload: memoIds }: PayloadAction<string[]>) {
      for (const id of memoIds) state.overdue[id] = true;
    },
    retryRequested(state) {
      state.failureCount = 0;
    },
    uploadProgressed(state, { payload }: PayloadAction<Upload>) {
      state.upload = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(memosStored, (state, { payload: memos }) => {
        for (const memo of memos) {
          // A new correction must not wait for the backoff of older jobs.
          if (shareJobsOf(memo).length > 0) state.failureCount = 0;
          else state.overdue[memo.id] &&= false;
        }
      })
      .addMatcher(isAnyOf(appResumed, networkChanged), state => {
        state.failureCount = 0;
      }),
  selectors: {
    selectSending: state => state.sending,
    selectTries: (state, job: ShareJob) => state.tries[job.key] ?? 0,
    selectFailureCount: state => state.failureCount,
    selectOverdue: state => state.overdue,
    selectUploadFraction: ({ upload }, key: string | null) =>
      upload?.key === key ? upload.fraction : 0,
  },
});

export const {
  jobStarted,
  jobEnded,
  jobsOverdue,
  retryRequested,
  uploadProgressed,
} = sharingSlice.actions;
export const {
  selectSending,
  selectTries,
  selectFailureCount,
  selectOverdue,
  selectUploadFraction,
} = sharingSlice.selectors;

/** The uploads, updates and revocations that the server has not confirmed yet. */
export const selectOutbox = createSelector([selectAllRecords], memos =>
  memos.flatMap(shareJobsOf),
);

/** False while the phone is offline, or its family may have a newer version of the memo. */
export function selectCanSend(state: RootState, job: ShareJob): boolean {
  if (!selectIsOnline(state)) return false;
  if (job.kind === 'revoke') return true;

  const memo = getMemo(state, job.memoId);
  if (!selectIsFamilyLoaded(state) || memo.shareKey !== job.key) return false;
  return job.kind === 'update'
    ? selectIsAcceptedByFamily(state, memo)
    : !memo.isOutdated;
}

/** Why the memo's upload or update has not gone through, if that is known. */
export function selectShareError(
  state: RootState,
  memo: Memo,
): ErrorCode | null {
  const waitsForFamily =
    shareJobsOf(memo).some(job => job.kind === 'update') &&
    !selectIsAcceptedByFamily(state, memo);
  if (!waitsForFamily) return state.sharing.errors[memo.id] ?? null;
  if (!selectIsFamilyMember(state)) return 'notAMember';
  return selectSyncFailures(state)[memo.id] ?? selectSyncError(state);
}

/** The jobs that can be sent, and wait only for their turn. */
export function selectWaitingJobs(state: RootState): ShareJob[] {
  const sending = selectSending(state);
  return selectOutbox(state).filter(
    job =>
      selectCanSend(state, job) &&
      !sending.some(({ kind, key }) => kind === job.kind && key === job.key),
  );
}

const selectConditions = createSelector(
  [selectIsOnline, selectNfcAvailability, selectOverdue],
  (isOnline, nfc, overdue) => ({ isOnline, hasNfc: nfc !== 'absent', overdue }),
);

function problemForOwner(
  memo: Memo,
  { hasNfc, isOnline, overdue }: ReturnType<typeof selectConditions>,
): ShareProblem | null {
  // Online, most jobs are done within seconds, so until then they need nobody.
  if (isOnline && !overdue[memo.id] && shareJobsOf(memo).length > 0)
    return null;
  const problem = shareProblemOf(memo);
  return problem === 'linkNotOnTag' && !hasNfc ? null : problem;
}

/** Why the memo's share needs its owner, if it does. */
export function selectShareProblem(
  state: RootState,
  memo: Memo,
): ShareProblem | null {
  return problemForOwner(memo, selectConditions(state));
}

/** The most urgent problem that needs the owner, with the memos that have it. */
export const selectWorstShareProblem = createSelector(
  [selectAllRecords, selectConditions],
  (all, conditions) => {
    const affected = all.filter(memo => problemForOwner(memo, conditions));
    for (const problem of SHARE_PROBLEMS) {
      const [memo, ...others] = affected.filter(
        each => shareProblemOf(each) === problem,
      );
      if (memo) return { problem, memo, otherCount: others.length };
    }
    return null;
  },
);
