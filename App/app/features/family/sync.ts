import { isAnyOf } from '@reduxjs/toolkit';

import { isSameContent, type Memo } from '@tapeko/data/memos/memo';

import type { AppStartListening, AppThunk } from '@app/redux/store';
import {
  appResumed,
  appStarted,
  networkChanged,
  selectIsOnline,
} from '@app/features/app/slice';
import { audioFolder } from '@app/features/memos/audioFiles';
import { removeUnusedAudio, storeMemos } from '@app/features/memos/library';
import { getMemo, memosStored, selectMemos } from '@app/features/memos/slice';
import { putRecord } from '@app/api/family';
import { AppError, getErrorCode } from '@app/errors';

import { getCredentials } from './familyStorage';
import { pullChanges, tryPullChanges } from './pull';
import {
  selectHasReadableRecord,
  selectHasRevision,
  selectIsFamilyMember,
  selectMembership,
  selectOutdatedMemos,
  selectOutdatedReason,
  selectPulledRecords,
  selectUnsentCopies,
  slowTransferEnded,
  syncEnded,
  syncRequested,
  unsentCopyOf,
} from './slice';
import { downloadRecording, encryptRecord, uploadRecording } from './transfer';
import { addBackoffListener, queueOf, runForOneRound } from './transferQueue';

const CHECK_INTERVAL_MS = 30_000;

/** Syncs with the family for as long as the app runs. */
export function addFamilySyncListener(startListening: AppStartListening): void {
  let isSyncing = false;

  startListening({
    actionCreator: appStarted,
    async effect(_action, listener) {
      const { dispatch, getState, extra: services } = listener;
      const canSync = (): boolean =>
        selectIsFamilyMember(getState()) && selectIsOnline(getState());

      while (!listener.signal.aborted) {
        if (!canSync()) await listener.condition(canSync);
        const startedAt = Date.now();
        isSyncing = true;
        try {
          await dispatch(syncFamily());
        } catch (error) {
          // The Family screen shows the cause, and the next check tries again.
          services.logger('family').warn('The sync stopped early', error);
          dispatch(syncEnded(getErrorCode(error)));
        }
        isSyncing = false;
        await listener.take(
          isAnyOf(
            appResumed,
            networkChanged,
            syncRequested,
            memosStored,
            slowTransferEnded,
          ),
          Math.max(0, CHECK_INTERVAL_MS - Math.abs(Date.now() - startedAt)),
        );
      }
    },
  });

  // A sync that is under way may be waiting on a dead connection, so check beside it.
  startListening({
    matcher: isAnyOf(appResumed, networkChanged),
    async effect(_action, { dispatch, getState }) {
      if (isSyncing && selectIsOnline(getState()))
        await dispatch(tryPullChanges());
    },
  });

  // Listing every file is slow, so it is done only after a launch's first good check.
  startListening({
    actionCreator: syncEnded,
    async effect({ payload: error }, { dispatch, unsubscribe }) {
      if (error) return;
      unsubscribe();
      await dispatch(markMissingRecordings());
    },
  });

  addBackoffListener(startListening);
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
      dispatch(syncEnded(null));
      if (!selectIsFamilyMember(getState())) return;

      const unsent = queueOf(getState(), selectUnsentCopies(getState()));
      const outdated = queueOf(getState(), selectOutdatedMemos(getState()));
      // The last pull also tells the other phones how far this one has got.
      const isReported = reportedRevision === selectHasRevision(getState());
      if (unsent.length === 0 && outdated.length === 0 && isReported) return;

      await dispatch(runForOneRound(unsent, pushCopy));
      const fetched = await dispatch(runForOneRound(outdated, fetchRecording));
      await dispatch(markUpToDate(fetched));
    }
  };
}

function pushCopy({ id }: Memo): AppThunk {
  return async (_dispatch, getState, services) => {
    const { key, secret } = await getCredentials(services);
    const membership = selectMembership(getState());
    if (!membership) return;
    // A scan may have pulled meanwhile, and the copy must match the revision it names.
    const record = selectPulledRecords(getState())[id];
    const memo = unsentCopyOf(
      getMemo(getState(), id),
      record,
      membership.joinedAt,
    );
    if (!memo) return;

    const base = record?.revision ? record : undefined;
    let recordingId = base?.recordingId ?? null;
    let changedBy = base?.changedBy ?? '';
    if (!base?.memo || !isSameContent(base.memo, memo)) {
      recordingId = memo.audioPath
        ? await uploadRecording(services, memo)
        : null;
      changedBy = membership.phoneName;
    }

    await putRecord(services, secret, id, {
      baseRevisionId: base?.revision?.id ?? null,
      data: encryptRecord(key, { memo, changedBy, sentBy: membership.phoneId }),
      recordingId,
    });
  };
}

function fetchRecording(memo: Memo): AppThunk {
  return async (_dispatch, getState, services) => {
    // Without a readable record, the memo may still name the outdated recording.
    if (!selectHasReadableRecord(getState(), memo.id))
      throw new AppError('recordingMissing');
    await downloadRecording(services, memo);
  };
}

/** Marks the family's recordings whose files are gone as outdated, so that the sync fetches them again. */
function markMissingRecordings(): AppThunk {
  return async (dispatch, getState, { files }) => {
    // The memos are read first, so that one saved during the listing does not count as missing.
    const memos = selectMemos(getState());
    const fileNames = new Set(await files.list(audioFolder(files)));
    const missing = memos.filter(
      ({ audioPath, isOutdated }) =>
        audioPath && !isOutdated && !fileNames.has(audioPath),
    );

    await dispatch(
      storeMemos(state =>
        missing.flatMap(({ id, audioPath }) => {
          const memo = getMemo(state, id);
          const familyCopy = selectPulledRecords(state)[id]?.memo;
          const canFetch =
            memo.audioPath === audioPath && familyCopy?.audioPath === audioPath;
          return canFetch ? { ...memo, isOutdated: true } : [];
        }),
      ),
    );
  };
}

/** Lets these memos play, unless they have changed again since their recordings were fetched. */
function markUpToDate(fetched: Memo[]): AppThunk {
  return async dispatch => {
    await dispatch(
      storeMemos(state =>
        fetched.flatMap(({ id, audioPath, versionAt }) => {
          const memo = getMemo(state, id);
          const isCurrent =
            memo.audioPath === audioPath &&
            memo.versionAt === versionAt &&
            selectHasReadableRecord(state, id);
          return isCurrent ? { ...memo, isOutdated: false } : [];
        }),
      ),
    );
    await dispatch(
      removeUnusedAudio(fetched.flatMap(memo => memo.audioPath ?? [])),
    );
  };
}

/** Fetches an outdated memo's recording ahead of all others, because the user wants to hear it. */
export function fetchRecordingNow(memoId: string): AppThunk {
  return async (dispatch, getState) => {
    // A check can bring yet another version during the download.
    while (getMemo(getState(), memoId).isOutdated) {
      const memo = getMemo(getState(), memoId);
      try {
        await dispatch(fetchRecording(memo));
      } catch (cause) {
        if (isSameContent(memo, getMemo(getState(), memoId)))
          throw new AppError(selectOutdatedReason(getState()), { cause });
        continue;
      }
      await dispatch(markUpToDate([memo]));
    }
  };
}
