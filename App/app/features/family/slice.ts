import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
  weakMapMemoize,
} from '@reduxjs/toolkit';

import { copyToSend } from '@tapeko/data/family/familyCopy';
import { isSameVersion, type Memo } from '@tapeko/data/memos/memo';

import type { RootState } from '@app/redux/store';
import { appResumed } from '@app/features/app/slice';
import { memosStored, selectAllRecords } from '@app/features/memos/slice';
import type { ErrorCode } from '@app/errors';

import type { Membership, PulledRecord } from './familyStorage';

type StoredFamily = { membership: Membership | null; records: PulledRecord[] };

type FamilyState = {
  isLoaded: boolean;
  membership: Membership | null;
  records: Record<string, PulledRecord>;
  /** Memos that could not be sent or fetched. They wait for a change or the next visit. */
  failures: Record<string, ErrorCode | undefined>;
  /** Why the last sync stopped early. */
  syncError: ErrorCode | null;
};

/** A check has changed the memo that was playing. */
export const playingMemoChanged = createAction<{
  before: Memo;
  soundId: string;
}>('family/playingMemoChanged');

const initialState: FamilyState = {
  isLoaded: false,
  membership: null,
  records: {},
  failures: {},
  syncError: null,
};

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    familyStored(state, { payload }: PayloadAction<StoredFamily>) {
      state.isLoaded = true;
      state.membership = payload.membership;
      for (const record of payload.records) {
        state.records[record.id] = record;
        state.failures[record.id] &&= undefined;
      }
    },
    familyLeft: () => ({ ...initialState, isLoaded: true }),
    memoSyncFailed(
      state,
      { payload }: PayloadAction<{ id: string; code: ErrorCode }>,
    ) {
      state.failures[payload.id] = payload.code;
    },
    syncRequested(state) {
      state.failures = {};
    },
    syncEnded(state, { payload: error }: PayloadAction<ErrorCode | null>) {
      state.syncError = error;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(memosStored, (state, { payload: memos }) => {
        for (const memo of memos) state.failures[memo.id] &&= undefined;
      })
      .addCase(appResumed, state => {
        state.failures = {};
      }),
  selectors: {
    selectIsFamilyLoaded: state => state.isLoaded,
    /** Null without a family. A phone that is cut off still has one. */
    selectMembership: state => state.membership,
    selectIsFamilyMember: ({ membership }) =>
      membership !== null && !membership.isCutOff,
    selectPulledRecords: state => state.records,
    selectSyncFailures: state => state.failures,
    selectSyncError: state => state.syncError,
  },
});

export const {
  familyStored,
  familyLeft,
  memoSyncFailed,
  syncRequested,
  syncEnded,
} = familySlice.actions;
export const {
  selectIsFamilyLoaded,
  selectMembership,
  selectIsFamilyMember,
  selectPulledRecords,
  selectSyncFailures,
  selectSyncError,
} = familySlice.selectors;

const memoizedCopyToSend = weakMapMemoize(copyToSend);

/** The copies that this phone has yet to push, the latest change first. */
export const selectUnsentCopies = createSelector(
  [selectAllRecords, selectPulledRecords],
  (memos, records) =>
    memos
      .flatMap(memo => {
        const record = records[memo.id];
        return (
          memoizedCopyToSend(memo, record?.revision ? record.memo : null) ?? []
        );
      })
      .sort(
        (one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt),
      ),
);

/** The memos whose recording has yet to be fetched, the latest change first. */
export const selectOutdatedMemos = createSelector([selectAllRecords], memos =>
  memos
    .filter(memo => memo.isOutdated)
    .sort(
      (one, other) => Date.parse(other.versionAt) - Date.parse(one.versionAt),
    ),
);

/** This phone has every change up to this revision, recordings included. */
export const selectHasRevision = createSelector(
  [
    (state: RootState) => selectMembership(state)?.cursor?.number ?? 0,
    selectOutdatedMemos,
    selectPulledRecords,
  ],
  (pulled, outdated, records) =>
    outdated.reduce(
      (has, memo) =>
        Math.min(has, (records[memo.id]?.revision?.number ?? Infinity) - 1),
      pulled,
    ),
);

/** Whether the memo's version is the family's too. True without a family. */
export function selectIsAcceptedByFamily(
  state: RootState,
  memo: Memo,
): boolean {
  if (!selectMembership(state)) return true;
  const familyCopy = selectPulledRecords(state)[memo.id]?.memo;
  if (!familyCopy || memo.isOutdated) return false;
  return selectIsFamilyMember(state) && isSameVersion(familyCopy, memo);
}

export function selectIsRecordUnreadable(
  state: RootState,
  memoId: string,
): boolean {
  return selectPulledRecords(state)[memoId]?.memo === null;
}
