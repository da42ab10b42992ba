import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import type { i18n as I18n } from 'i18next';

import { isSameContent, type Memo } from '@tapeko/data/memos/memo';

import type { AppStartListening, AppThunk, RootState } from '@app/redux/store';
import { selectIsOnline } from '@app/features/app/slice';
import { dateWarning } from '@app/features/memos/describeMemo';
import playMemo from '@app/features/memos/playMemo';
import { getMemo } from '@app/features/memos/slice';
import { describeError } from '@app/errors';
import { dayForm, formatDate, formatWeekday } from '@app/i18n/formats';

import endsWithin from './endsWithin';
import { lastUpdatedAt } from './familyStorage';
import { markChangeHeard, tryPullChanges } from './pull';
import {
  playingMemoChanged,
  selectIsFamilyMember,
  selectMembership,
  selectPulledRecords,
} from './slice';
import { fetchRecordingNow } from './sync';

/** How long a scan waits for a check before it plays what the phone has. */
export const SCAN_WAIT_MS = 1500;

/** Whether the last check is under a minute old. A clock that was set back makes it old too. */
function isLastCheckRecent(state: RootState): boolean {
  const checkedAt = selectMembership(state)?.lastCheckedAt;
  if (!checkedAt) return false;
  return Math.abs(Date.now() - Date.parse(checkedAt)) < millisecondsInMinute;
}

export function canCheckFamily(state: RootState): boolean {
  return selectIsFamilyMember(state) && selectIsOnline(state);
}

export function isFamilyCheckDue(state: RootState): boolean {
  return canCheckFamily(state) && !isLastCheckRecent(state);
}

/** Checks for changes, but waits no longer than `waitMs`. The check itself goes on. */
export function checkFamily(waitMs: number): AppThunk {
  return async dispatch => {
    await endsWithin(dispatch(tryPullChanges()), waitMs);
  };
}

/** Says that the memos may be out of date, if the phone is cut off or has not checked for a day. */
export function staleWarning(state: RootState, i18n: I18n): string | null {
  const membership = selectMembership(state);
  if (!membership) return null;

  const checkedAt = lastUpdatedAt(membership);
  const age = Math.abs(Date.now() - Date.parse(checkedAt));
  if (membership.isCutOff)
    return i18n.t('family.notUpdatedSince', {
      date: formatDate(checkedAt, i18n),
    });
  if (age > millisecondsInWeek - millisecondsInDay)
    return i18n.t('family.lastCheckedOnDate', {
      date: formatDate(checkedAt, i18n),
    });
  if (age > millisecondsInDay)
    return i18n.t('family.lastCheckedOnWeekday', {
      weekday: formatWeekday(checkedAt, i18n),
    });
  return null;
}

/** Says who changed the memo, until a scan has played that change. */
export function changeWarning(
  state: RootState,
  memo: Memo,
  i18n: I18n,
): string | null {
  const record = selectPulledRecords(state)[memo.id];
  if (!record?.isChangeUnheard || !record.memo) return null;
  if (!isSameContent(record.memo, memo)) return null;
  return i18n.t(`family.changedBy.${dayForm(memo.versionAt)}`, {
    name: record.changedBy,
    date: formatDate(memo.versionAt, i18n),
  });
}

/** When a check changes the memo that is playing, says so and plays the new version. */
export function addReplayListener(startListening: AppStartListening): void {
  startListening({
    actionCreator: playingMemoChanged,
    async effect(
      { payload: { before, soundId } },
      { dispatch, getState, extra },
    ) {
      const { i18n, logger, speaker } = extra;
      const signal = speaker.getSignal();
      const { id } = before;

      try {
        if (!getMemo(getState(), id).deletedAt)
          await dispatch(fetchRecordingNow(id));
        if (signal.aborted) return;

        const memo = getMemo(getState(), id);
        if (memo.deletedAt)
          return speaker.announceError(i18n.t('family.justDeleted'));
        if (memo.tagToken !== before.tagToken)
          return speaker.announceError(i18n.t('family.justMoved'));
        dispatch(
          playMemo(memo, {
            warnings: [i18n.t('family.justChanged'), dateWarning(memo, i18n)],
            soundId,
          }),
        );
        await dispatch(markChangeHeard(id));
      } catch (error) {
        logger('family').error('A changed memo could not be played', error);
        if (!signal.aborted) speaker.announceError(describeError(error, i18n));
      }
    },
  });
}
