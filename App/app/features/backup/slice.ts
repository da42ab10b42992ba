import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';

import type { Memo } from '@tapeko/data/memos/memo';

import { selectMemos } from '@app/features/memos/slice';

export const backupStateSchema = z.object({
  lastMadeAt: z.iso.datetime().nullable().catch(null),
  /**
   * The `updatedAt` of each memo that is in a backup, made here or restored from.
   * They are compared for equality, so that a wrong clock cannot hide a change.
   */
  savedTimestamps: z.array(z.string()).catch([]),
  savedShareIds: z.array(z.string()).catch([]),
  /** Version 1.0 stored only this: memos not changed since then are in a backup. */
  coveredUntil: z.string().catch(''),
});
type BackupState = z.infer<typeof backupStateSchema>;

const initialState = backupStateSchema.parse({});

function withSavedMemos(state: BackupState, memos: Memo[]): BackupState {
  const timestamps = memos.map(memo => memo.updatedAt);
  const shareIds = memos.flatMap(memo => memo.shareId ?? []);
  return {
    ...state,
    savedTimestamps: [...new Set([...state.savedTimestamps, ...timestamps])],
    savedShareIds: [...new Set([...state.savedShareIds, ...shareIds])],
  };
}

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupStateLoaded: (_state, { payload }: PayloadAction<BackupState>) =>
      payload,
    backupMade(
      _state,
      { payload }: PayloadAction<{ madeAt: string; memos: Memo[] }>,
    ) {
      return withSavedMemos(
        { ...initialState, lastMadeAt: payload.madeAt },
        payload.memos,
      );
    },
    backupRestored(state, { payload: memos }: PayloadAction<Memo[]>) {
      return withSavedMemos(state, memos);
    },
  },
  selectors: {
    selectLastBackupAt: state => state.lastMadeAt,
  },
});

export const { backupStateLoaded, backupMade, backupRestored } =
  backupSlice.actions;
export const { selectLastBackupAt } = backupSlice.selectors;

export const selectCountInNoBackup = createSelector(
  [selectMemos, backupSlice.selectSlice],
  (memos, { savedTimestamps, coveredUntil }) => {
    const saved = new Set(savedTimestamps);
    return memos.filter(
      ({ updatedAt }) => !saved.has(updatedAt) && updatedAt > coveredUntil,
    ).length;
  },
);

/** Only a backup made after sharing holds the key that a new phone needs to end the share. */
export const selectHasShareInNoBackup = createSelector(
  [selectMemos, backupSlice.selectSlice],
  (memos, { savedShareIds }) => {
    const saved = new Set(savedShareIds);
    return memos.some(({ shareId }) => shareId !== null && !saved.has(shareId));
  },
);
