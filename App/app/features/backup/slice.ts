import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';

import { selectMemos } from '@app/features/memos/slice';

export const backupStateSchema = z.object({
  lastMadeAt: z.iso.datetime().nullable().catch(null),
  /** Memos not changed since then are in a backup, made here or restored from. */
  coveredUntil: z.string().catch(''),
});

export const backupSlice = createSlice({
  name: 'backup',
  initialState: backupStateSchema.parse({}),
  reducers: {
    backupStateLoaded: (
      _state,
      { payload }: PayloadAction<z.infer<typeof backupStateSchema>>,
    ) => payload,
    backupMade(state, { payload: at }: PayloadAction<string>) {
      state.lastMadeAt = at;
      state.coveredUntil = at;
    },
    wholeLibraryRestored(state, { payload: at }: PayloadAction<string>) {
      state.coveredUntil = at;
    },
  },
  selectors: {
    selectLastBackupAt: state => state.lastMadeAt,
    selectCoveredUntil: state => state.coveredUntil,
  },
});

export const { backupStateLoaded, backupMade, wholeLibraryRestored } =
  backupSlice.actions;
export const { selectLastBackupAt } = backupSlice.selectors;

export const selectCountInNoBackup = createSelector(
  [selectMemos, backupSlice.selectors.selectCoveredUntil],
  (memos, coveredUntil) =>
    memos.filter(memo => memo.updatedAt > coveredUntil).length,
);
