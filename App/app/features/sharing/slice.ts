import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Memo } from '@tapeko/data/memos/memo';
import {
  SHARE_PROBLEMS,
  shareJobsOf,
  type ShareProblem,
  shareProblemOf,
} from '@tapeko/data/memos/shareJobs';

import type { RootState } from '@app/redux/store';
import { memosStored, selectAllRecords } from '@app/features/memos/slice';

type Upload = { key: string; fraction: number };
type SharingState = {
  upload: Upload | null;
  /** The ids of memos that have been in the outbox for more than a few seconds. */
  overdue: Record<string, true>;
};

const initialState: SharingState = { upload: null, overdue: {} };

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    uploadProgressed(state, { payload }: PayloadAction<Upload>) {
      state.upload = payload;
    },
    jobsOverdue(state, { payload: memoIds }: PayloadAction<string[]>) {
      for (const id of memoIds) state.overdue[id] = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(memosStored, (state, { payload: memos }) => {
      for (const memo of memos) {
        if (shareJobsOf(memo).length === 0) delete state.overdue[memo.id];
      }
    }),
  selectors: {
    selectOverdue: state => state.overdue,
    selectUploadFraction: ({ upload }, key: string | null) =>
      upload?.key === key ? upload.fraction : 0,
  },
});

export const { jobsOverdue, uploadProgressed } = sharingSlice.actions;
export const { selectOverdue, selectUploadFraction } = sharingSlice.selectors;

/** The uploads, updates and revocations that the server has not confirmed yet. */
export const selectOutbox = createSelector([selectAllRecords], memos =>
  memos.flatMap(shareJobsOf),
);

/** Most jobs are done within seconds, so until then they need nobody. */
function problemForOwner(
  memo: Memo,
  overdue: SharingState['overdue'],
): ShareProblem | null {
  const isJustQueued = shareJobsOf(memo).length > 0 && !overdue[memo.id];
  return isJustQueued ? null : shareProblemOf(memo);
}

/** Why the memo's share needs its owner, if it does. */
export function selectShareProblem(
  state: RootState,
  memo: Memo,
): ShareProblem | null {
  return problemForOwner(memo, selectOverdue(state));
}

/** The most urgent problem that needs the owner, with the memos that have it. */
export const selectWorstShareProblem = createSelector(
  [selectAllRecords, selectOverdue],
  (all, overdue) => {
    const affected = all.filter(memo => problemForOwner(memo, overdue));
    for (const problem of SHARE_PROBLEMS) {
      const [memo, ...others] = affected.filter(
        each => shareProblemOf(each) === problem,
      );
      if (memo) return { problem, memo, otherCount: others.length };
    }
    return null;
  },
);
