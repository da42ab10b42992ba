import type { Memo } from '@tapeko/data/memos/memo';

import type { AppStartListening, AppThunk, RootState } from '@app/redux/store';
import { selectMemo } from '@app/features/memos/slice';
import { type ErrorCode, getErrorCode } from '@app/errors';

import endsWithin from './endsWithin';
import {
  backoffEnded,
  memosPostponed,
  memoSyncFailed,
  selectPulledRecords,
  selectSlowTransfers,
  selectSyncFailures,
  selectSyncTries,
  slowTransferEnded,
  transferSlowed,
} from './slice';

/** A long queue pauses for a check this often, so that a correction never waits behind it. */
const ROUND_MS = 5000;
/** Only a correction starts beside a slow transfer, and only up to this many in all. */
const MAX_SLOW_TRANSFERS = 3;
const FIRST_BACKOFF_MS = 10_000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;

/** Pushes a memo, or fetches its recording. */
type Transfer = (memo: Memo) => AppThunk;

/** A new recording of the same memo is another transfer, and does not wait for the old one. */
function transferKey({ id, audioPath }: Memo): string {
  return `${id}/${audioPath}`;
}

/** Whether the memo replaces one that the receiving side already has. */
function isCorrection(state: RootState, memo: Memo): boolean {
  const record = selectPulledRecords(state)[memo.id];
  return Boolean(memo.isOutdated ? record?.isChangeUnheard : record?.revision);
}

/**
 * The memos that can be transferred now. The fewest tries go first, so that a failing
 * memo blocks no other, then corrections, then the latest change.
 */
export function queueOf(state: RootState, memos: Memo[]): Memo[] {
  const failures = selectSyncFailures(state);
  const tries = selectSyncTries(state);
  const slow = selectSlowTransfers(state);
  if (slow.length >= MAX_SLOW_TRANSFERS) return [];

  return memos
    .filter(memo => !failures[memo.id] && !slow.includes(transferKey(memo)))
    .map(memo => ({
      memo,
      tries: tries[memo.id] ?? 0,
      isCorrection: isCorrection(state, memo),
      time: Date.parse(memo.updatedAt),
    }))
    .filter(entry => entry.isCorrection || slow.length === 0)
    .sort(
      (one, other) =>
        one.tries - other.tries ||
        Number(other.isCorrection) - Number(one.isCorrection) ||
        other.time - one.time,
    )
    .map(entry => entry.memo);
}

/** Transfers one memo after another until the round is over. Resolves those that are done. */
export function runForOneRound(
  queue: Memo[],
  transfer: Transfer,
): AppThunk<Promise<Memo[]>> {
  return async (dispatch, getState) => {
    const startedAt = Date.now();
    const done: Memo[] = [];
    for (const memo of queue) {
      if (selectSyncFailures(getState())[memo.id]) continue;

      const attempt = dispatch(tryTransfer(memo, transfer, queue));
      if (!(await endsWithin(attempt, ROUND_MS))) {
        // A recording can take minutes, so the sync goes on without waiting for it.
        dispatch(transferSlowed(transferKey(memo)));
        void attempt.then(() => dispatch(slowTransferEnded(transferKey(memo))));
        break;
      }
      if (await attempt) done.push(memo);
      if (Math.abs(Date.now() - startedAt) > ROUND_MS) break;
    }
    return done;
  };
}

/** Resolves whether the transfer succeeded. A failure is marked on the memo. */
function tryTransfer(
  memo: Memo,
  transfer: Transfer,
  queue: Memo[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { logger }) => {
    const before = getState();
    try {
      await dispatch(transfer(memo));
      return true;
    } catch (error) {
      logger('family').warn('A memo was not synced', error);
      const after = getState();
      // A memo that has changed meanwhile is not marked, so the next round tries it again.
      if (hasChanged(memo.id, before, after)) return false;

      const code = getErrorCode(error);
      const ids = wouldFailToo(after, queue, code)
        .map(({ id }) => id)
        .filter(id => !hasChanged(id, before, after));
      dispatch(memoSyncFailed({ id: memo.id, code }));
      dispatch(memosPostponed({ ids, code }));
      return false;
    }
  };
}

function hasChanged(id: string, before: RootState, after: RootState): boolean {
  return (
    selectMemo(before, id) !== selectMemo(after, id) ||
    selectPulledRecords(before)[id] !== selectPulledRecords(after)[id]
  );
}

/** The memos that are not worth trying once another has failed with this code. */
function wouldFailToo(
  state: RootState,
  memos: Memo[],
  code: ErrorCode,
): Memo[] {
  switch (code) {
    case 'staleWrite':
    case 'recordingMissing':
    case 'notSendable':
      return [];
    case 'tooManyMemos':
    case 'familyStorageFull':
      return memos.filter(memo => !isCorrection(state, memo));
    default:
      return memos;
  }
}

/** Lets failed memos be tried again, after a wait that doubles with each failure. */
export function addBackoffListener(startListening: AppStartListening): void {
  startListening({
    actionCreator: memoSyncFailed,
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      const failureCount = Object.values(
        selectSyncTries(listener.getState()),
      ).reduce((sum, tries) => sum + tries, 0);
      await listener.delay(
        Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS),
      );
      listener.dispatch(backoffEnded());
    },
  });
}
