import { isAnyOf } from '@reduxjs/toolkit';

import { copyToSend } from '@tapeko/data/family/familyCopy';
import { isSameContent, type Memo } from '@tapeko/data/memos/memo';

import type { AppStartListening, AppThunk, RootState } from '@app/redux/store';
import {
  appResumed,
  appStarted,
  networkChanged,
  selectIsOnline,
} from '@app/features/app/slice';
import { storeMemos } from '@app/features/memos/library';
import { getMemo, memosStored } from '@app/features/memos/slice';
import { putRecord } from '@app/api/family';
import { AppError, type ErrorCode, getErrorCode } from '@app/errors';

import { getCredentials, pullChanges } from './pull';
import {
  memoSyncFailed,
  selectHasRevision,
  selectIsFamilyMember,
  selectIsRecordUnreadable,
  selectMembership,
  selectOutdatedMemos,
  selectPulledRecords,
  selectSyncFailures,
  selectUnsentCopies,
  syncEnded,
  syncRequested,
} from './slice';
import { downloadRecording, encryptRecord, uploadRecording } from './transfer';

const CHECK_INTERVAL_MS = 30_000;
/** A long queue pauses for a check this often, so that a correction never waits behind it. */
const ROUND_MS = 5000;

/** These errors are about one memo, so the others go on. */
const MEMO_ERRORS: ErrorCode[] = [
  'staleWrite',
  'recordingMissing',
  'notSendable',
  'tooManyMemos',
  'familyStorageFull',
];

/** Syncs with the family for as long as the app runs. */
export function addFamilySyncListener(startListening: AppStartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_action, listener) {
      const { dispatch, getState, extra: services } = listener;
      const canSync = (): boolean =>
        selectIsFamilyMember(getState()) && selectIsOnline(getState());

      while (!listener.signal.aborted) {
        if (!canSync()) await listener.condition(canSync);
        try {
          await dispatch(syncFamily());
          dispatch(syncEnded(null));
        } catch (error) {
          // The Family screen shows the cause, and the next check tries again.
          services.logger('family').warn('The sync stopped early', error);
          dispatch(syncEnded(getErrorCode(error)));
        }
        await listener.take(
          isAnyOf(memosStored, appResumed, networkChanged, syncRequested),
          CHECK_INTERVAL_MS,
        );
      }
    },
  });
}

/**
 * Pulls and merges, pushes, and fetches recordings, until nothing is left. A pushed
 * memo comes back with the next pull, so a lost response needs no handling.
 */
export function syncFamily(): AppThunk {
  return async (dispatch, getState) => {
    for (;;) {
      const reportedRevision = selectHasRevision(getState());
      await dispatch(pullChanges());
      if (!selectIsFamilyMember(getState())) return;

      const unsent = withoutFailures(
        getState(),
        selectUnsentCopies(getState()),
      );
      const outdated = withoutFailures(
        getState(),
        selectOutdatedMemos(getState()),
      );
      // The last pull also tells the other phones how far this one has got.
      const isReported = reportedRevision === selectHasRevision(getState());
      if (unsent.length === 0 && outdated.length === 0 && isReported) return;

      await dispatch(runForOneRound(unsent, pushCopy));
      const fetched = await dispatch(runForOneRound(outdated, fetchRecording));
      await dispatch(markUpToDate(fetched));
      // A long sync that is moving again must not go on showing why it once stopped.
      dispatch(syncEnded(null));
    }
  };
}

function withoutFailures(state: RootState, memos: Memo[]): Memo[] {
  const failures = selectSyncFailures(state);
  return memos.filter(memo => !failures[memo.id]);
}

/** Runs the step for one memo after another until the round is over. Resolves those done. */
function runForOneRound(
  memos: Memo[],
  step: (memo: Memo) => AppThunk,
): AppThunk<Promise<Memo[]>> {
  return async (dispatch, _getState, { logger }) => {
    const startedAt = Date.now();
    const done: Memo[] = [];
    for (const memo of memos) {
      try {
        await dispatch(step(memo));
        done.push(memo);
      } catch (error) {
        const code = getErrorCode(error);
        if (!MEMO_ERRORS.includes(code)) throw error;
        logger('family').warn('A memo was not synced', error);
        dispatch(memoSyncFailed({ id: memo.id, code }));
      }
      if (Date.now() - startedAt > ROUND_MS) break;
    }
    return done;
  };
}

function pushCopy({ id }: Memo): AppThunk {
  return async (_dispatch, getState, services) => {
    const credentials = await getCredentials(services);
    // A scan may have pulled meanwhile, and the copy must match the revision it names.
    const record = selectPulledRecords(getState())[id];
    const base = record?.revision ? record : undefined;
    const memo = copyToSend(getMemo(getState(), id), base?.memo ?? null);
    if (!memo) return;

    let recordingId = base?.recordingId ?? null;
    let changedBy = base?.changedBy ?? '';
    if (!base?.memo || !isSameContent(base.memo, memo)) {
      recordingId = memo.audioPath
        ? await uploadRecording(services, credentials, memo)
        : null;
      changedBy = selectMembership(getState())?.phoneName ?? '';
    }

    const sentBy = selectMembership(getState())?.phoneId ?? '';
    await putRecord(services, credentials.secret, id, {
      baseRevisionId: base?.revision?.id ?? null,
      data: encryptRecord(credentials.key, { memo, changedBy, sentBy }),
      recordingId,
    });
  };
}

function fetchRecording(memo: Memo): AppThunk {
  return async (_dispatch, getState, services) => {
    if (selectIsRecordUnreadable(getState(), memo.id))
      throw new AppError('recordingMissing');
    await downloadRecording(services, await getCredentials(services), memo);
  };
}

/** Lets these memos play, unless they have changed again since their recordings were fetched. */
function markUpToDate(fetched: Memo[]): AppThunk {
  return storeMemos(state =>
    fetched.flatMap(({ id, audioPath }) => {
      const memo = getMemo(state, id);
      const isCurrent =
        memo.audioPath === audioPath && !selectIsRecordUnreadable(state, id);
      return isCurrent ? { ...memo, isOutdated: false } : [];
    }),
  );
}

/** Fetches an outdated memo's recording ahead of all others, because the user wants to hear it. */
export function fetchRecordingNow(memoId: string): AppThunk {
  return async (dispatch, getState) => {
    const memo = getMemo(getState(), memoId);
    try {
      await dispatch(fetchRecording(memo));
    } catch (cause) {
      throw new AppError('memoOutdated', { cause });
    }
    await dispatch(markUpToDate([memo]));
  };
}
