import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { shareJobsOf } from '@tapeko/data/memos/shareJobs';

import { selectAllRecords } from '@app/features/memos/slice';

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

/** The uploads, updates and revocations that the server has not confirmed yet. */
export const selectOutbox = createSelector([selectAllRecords], memos =>
  memos.flatMap(shareJobsOf),
);
