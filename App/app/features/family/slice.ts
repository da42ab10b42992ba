import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
  weakMapMemoize,
} from '@reduxjs/toolkit';

import { copyToSend, firstCopyToSend } from '@tapeko/data/family/familyCopy';
import { isSameVersion, type Memo } from '@tapeko/data/memos/memo';

import type { RootState } from '@app/redux/store';
import {
  appResumed,
  networkChanged,
  selectIsOnline,
} from '@app/features/app/slice';
import {
  memosStored,
  selectAllRecords,
  selectMemosById,
} from '@app/features/memos/slice';
import type { ErrorCode } from '@app/errors';

import type { Membership, PulledRecord } from './familyStorage';

/** Trying again does not mend these, so they wait for a change or the next visit. */
export const LASTING_ERRORS: ErrorCode[] = [
  'notSendable',
  'tooManyMemos',
  'familyStorageFull',
];

type StoredFamily = { membership: Membership | null; records: PulledRecord[] };

type FamilyState = {
  isLoaded: boolean;
  membership: Membership | null;
  records: Record<string, PulledRecord>;
  /** Memos that may already hold another phone's change, whose record is not stored yet. */
  mergingIds: string[];
  /** Why each memo could not be sent or fetched. It is not tried while it is listed. */
  failures: Record<string, ErrorCode | undefined>;
  /** How often each memo's transfer has failed since the memo last changed. */
  tries: Record<string, number>;
  /** The uploads and downloads that the sync has stopped waiting for. */
  slowTransfers: string[];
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
  mergingIds: [],
  failures: {},
  tries: {},
  slowTransfers: [],
  syncError: null,
};

function forgetFailure(state: FamilyState, memoId: string): void {
  state.failures[memoId] &&= undefined;
  state.tries[memoId] &&= 0;
}

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    familyStored(state, { payload }: PayloadAction<StoredFamily>) {
      state.isLoaded = true;
      state.membership = payload.membership;
      state.mergingIds = [];
      for (const record of payload.records) {
        state.records[record.id] = record;
        forgetFailure(state, record.id);
      }
    },
    mergeStarted(state, { payload: ids }: PayloadAction<string[]>) {
      state.mergingIds = ids;
    },
    familyLeft: () => ({ ...initialState, isLoaded: true }),
    memoSyncFailed(
      state,
      { payload }: PayloadAction<{ id: string; code: ErrorCode }>,
    ) {
      state.failures[payload.id] = payload.code;
      state.tries[payload.id] = (state.tries[payload.id] ?? 0) + 1;
    },
    memosPostponed(
      state,
      { payload }: PayloadAction<{ ids: string[]; code: ErrorCode }>,
    ) {
      for (const id of payload.ids) state.failures[id] ??= payload.code;
    },
    backoffEnded(state) {
      for (const [id, code] of Object.entries(state.failures)) {
        if (code && !LASTING_ERRORS.includes(code))
          state.failures[id] = undefined;
      }
    },
    transferSlowed(state, { payload: key }: PayloadAction<string>) {
      state.slowTransfers.push(key);
    },
    slowTransferEnded(state, { payload: key }: PayloadAction<string>) {
      state.slowTransfers = state.slowTransfers.filter(other => other !== key);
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
        for (const memo of memos) forgetFailure(state, memo.id);
      })
      .addCase(appResumed, state => {
        state.failures = {};
      })
      .addCase(networkChanged, state => {
        state.failures = {};
        // Their connections are gone, so they start again without waiting for a timeout.
        state.slowTransfers = [];
      }),
  selectors: {
    selectIsFamilyLoaded: state => state.isLoaded,
    /** Null without a family. A phone that is cut off still has one. */
    selectMembership: state => state.membership,
    selectIsFamilyMember: ({ membership }) =>
      membership !== null && !membership.isCutOff,
    selectPulledRecords: state => state.records,
    selectIsMerging: (state, memoId: string) =>
      state.mergingIds.includes(memoId),
    selectSyncFailures: state => state.failures,
    selectSyncTries: state => state.tries,
    selectSlowTransfers: state => state.slowTransfers,
    selectSyncError: state => state.syncError,
  },
});

export const {
  familyStored,
  mergeStarted,
  familyLeft,
  memoSyncFailed,
  memosPostponed,
  backoffEnded,
  transferSlowed,
  slowTransferEnded,
  syncRequested,
  syncEnded,
} = familySlice.actions;
export const {
  selectIsFamilyLoaded,
  selectMembership,
  selectIsFamilyMember,
  selectPulledRecords,
  selectIsMerging,
  selectSyncFailures,
  selectSyncTries,
  selectSlowTransfers,
  selectSyncError,
} = familySlice.selectors;

/** What this phone has yet to push of the memo, given the record that it last pulled. */
export const unsentCopyOf = weakMapMemoize(
  (memo: Memo, record: PulledRecord | undefined, joinedAt: string) =>
    record?.revision && record.memo
      ? copyToSend(memo, record.memo)
      : firstCopyToSend(memo, joinedAt),
);

export const selectUnsentCopies = createSelector(
  [
    selectAllRecords,
    selectPulledRecords,
    (state: RootState) => selectMembership(state)?.joinedAt,
  ],
  (memos, records, joinedAt) =>
    joinedAt
      ? memos.flatMap(
          memo => unsentCopyOf(memo, records[memo.id], joinedAt) ?? [],
        )
      : [],
);

/** The memos whose recording has yet to be fetched. */
export const selectOutdatedMemos = createSelector([selectAllRecords], memos =>
  memos.filter(memo => memo.isOutdated),
);

/** This phone has every change up to this revision, recordings included. */
export const selectHasRevision = createSelector(
  [
    (state: RootState) => selectMembership(state)?.cursor?.number ?? 0,
    selectMemosById,
    selectPulledRecords,
  ],
  (pulled, memosById, records) => {
    let has = pulled;
    for (const { id, memo, revision } of Object.values(records)) {
      const isMissing = !memo || memosById[id]?.isOutdated;
      if (revision && isMissing) has = Math.min(has, revision.number - 1);
    }
    return has;
  },
);

/** Whether the memo's version is the family's too. True without a family. */
export function selectIsAcceptedByFamily(
  state: RootState,
  memo: Memo,
): boolean {
  if (!selectMembership(state)) return true;
  if (!selectIsFamilyMember(state)) return false;
  const record = selectPulledRecords(state)[memo.id];
  if (!record?.revision || !record.memo || memo.isOutdated) return false;
  return isSameVersion(record.memo, memo);
}

export function selectHasReadableRecord(
  state: RootState,
  memoId: string,
): boolean {
  return Boolean(selectPulledRecords(state)[memoId]?.memo);
}

export const selectIsAnyRecordUnreadable = createSelector(
  [selectPulledRecords],
  records =>
    Object.values(records).some(record => record.revision && !record.memo),
);

/** Why an outdated memo cannot be heard. The internet helps only a member. */
export function selectOutdatedReason(
  state: RootState,
): 'memoOutdated' | 'memoOutdatedForGood' {
  return selectIsFamilyMember(state) ? 'memoOutdated' : 'memoOutdatedForGood';
}

/** Whether the memo is outdated, and its new recording is not on its way. */
export function selectIsStuckOutdated(state: RootState, memo: Memo): boolean {
  const isOnItsWay =
    selectIsFamilyMember(state) &&
    selectIsOnline(state) &&
    !selectSyncError(state) &&
    !selectSyncTries(state)[memo.id] &&
    !selectSyncFailures(state)[memo.id];
  return memo.isOutdated && !isOnItsWay;
}
