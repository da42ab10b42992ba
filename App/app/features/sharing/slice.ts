import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { shareJobsOf } from '@tapeko/data/memos/shareJobs';

import { selectRecords } from '@app/features/memos/slice';

type Upload = { key: string; fraction: number };
type SharingState = { upload: Upload | null };

declare module '@app/hooks/store' {
  interface AppState {
    sharing: SharingState;
  }
}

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

/** Correcting what others can already hear comes before any new share. */
export const selectShareJobs = createSelector([selectRecords], memos => {
  const jobs = memos.flatMap(shareJobsOf);
  return [
    ...jobs.filter(job => job.kind !== 'upload'),
    ...jobs.filter(job => job.kind === 'upload'),
  ];
});
