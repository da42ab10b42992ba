import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { shareJobsOf } from '@tapeko/data/memos/shareJobs';

import { selectRecords } from '@app/features/memos/slice';

type Upload = { key: string; fraction: number };
type SharingState = { upload: Upload | null };

const initialState: SharingState = { upload: null };

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    uploadProgressed(state, { payload }: PayloadAction<Upload>) {
      state.upload = payload;
    },
  },
  selectors: {
    selectUploadFraction: ({ upload }, key: string | null) =>
      upload?.key === key ? upload.fraction : 0,
  },
});

export const { uploadProgressed } = sharingSlice.actions;
export const { selectUploadFraction } = sharingSlice.selectors;

const selectShareJobs = createSelector([selectRecords], memos =>
  memos.flatMap(shareJobsOf),
);

export const selectRevocations = createSelector([selectShareJobs], jobs =>
  jobs.filter(job => job.kind === 'revoke'),
);

/** Correcting what others can already hear comes before any new share. */
export const selectTransfers = createSelector([selectShareJobs], jobs => [
  ...jobs.filter(job => job.kind === 'update'),
  ...jobs.filter(job => job.kind === 'upload'),
]);
