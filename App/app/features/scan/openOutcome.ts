import { v4 as uuid } from 'uuid';

import { withNextTag, withTagAsFound } from '@tapeko/data/memos/changes';
import type { Memo } from '@tapeko/data/memos/memo';
import { tokenLink } from '@tapeko/data/memos/memoLinks';
import type { ScanOutcome } from '@tapeko/data/tags/classify';
import type { TagTarget } from '@tapeko/data/tags/target';

import type { AppThunk } from '@app/redux/store';
import { dateWarning, memoName } from '@app/features/memos/describeMemo';
import {
  changeMemo,
  getMemo,
  isMemoUnreadable,
} from '@app/features/memos/library';
import playMemo from '@app/features/memos/playMemo';
import { recordForTag } from '@app/features/recording/openRecord';
import { completeSave } from '@app/features/recording/saveDraft';
import { selectSettings } from '@app/features/settings/slice';
import speakText from '@app/features/text-reader/speakText';
import { countUsage } from '@app/features/usage/slice';
import type { TagNotice } from '@app/routes';

/** The sound starts first. It waits for no screen and no storage. */
function openMemo(memo: Memo, target: TagTarget | null): AppThunk<void> {
  return (dispatch, getState, { i18n, router, speaker }) => {
    const warning = dateWarning(memo, i18n);
    if (selectSettings(getState()).autoPlay) dispatch(playMemo(memo, warning));
    else
      speaker.announce(
        [warning, memoName(memo, i18n)].filter(Boolean).join('. '),
      );

    router.showScanResult('MemoDetail', { memoId: memo.id });
    // If this is not stored now, the next scan finds the same.
    if (target)
      dispatch(
        changeMemo(memo.id, current => withTagAsFound(current, target)),
      ).catch(() => {});
  };
}

/** For a tag whose write went through although the app never learned of it. */
function finishThenOpen(
  finish: AppThunk<Promise<unknown>>,
  memoId: string,
): AppThunk {
  return async (dispatch, getState, { i18n, speaker }) => {
    const isCurrent = speaker.reserve();
    await dispatch(finish);
    if (!isCurrent()) return;
    dispatch(openMemo(getMemo(getState(), memoId), null));
    speaker.announce(i18n.t('common.saved'));
  };
}

function showNotice(
  notice: TagNotice,
  target: TagTarget | null,
): AppThunk<void> {
  return (_dispatch, _getState, { router }) =>
    router.showScanResult('TagNotice', { scanId: uuid(), target, notice });
}

export function showFailure(
  message: string,
  { backupMayHelp = false } = {},
): AppThunk<void> {
  return (dispatch, _getState, { speaker }) => {
    speaker.cue('failed');
    dispatch(showNotice({ kind: 'failed', message, backupMayHelp }, null));
  };
}

/** A damaged memo's tag must not pass for another phone's, which offers Replace. */
function explainUnknownToken(
  tagToken: string,
  target: TagTarget | null,
): AppThunk {
  return async (dispatch, _getState, { i18n, speaker }) => {
    const isCurrent = speaker.reserve();
    const isOwn = await dispatch(isMemoUnreadable(tokenLink(tagToken)));
    if (!isCurrent()) return;
    const damage = i18n.t('home.unreadable', { count: 1 });
    if (isOwn) dispatch(showFailure(damage, { backupMayHelp: true }));
    else dispatch(showNotice({ kind: 'otherPhone' }, target));
  };
}

export function openOutcome(
  outcome: ScanOutcome,
  target: TagTarget | null,
): AppThunk {
  return async (dispatch, _getState, { router }) => {
    switch (outcome.kind) {
      case 'memo':
        return dispatch(openMemo(outcome.memo, target));
      case 'unfinishedSave':
        return dispatch(
          finishThenOpen(completeSave(outcome.draft.id), outcome.draft.id),
        );
      case 'unfinishedTagChange':
        return dispatch(
          finishThenOpen(
            changeMemo(outcome.memo.id, withNextTag),
            outcome.memo.id,
          ),
        );
      case 'deletedMemo':
        return dispatch(
          showNotice({ kind: 'deletedMemo', memoId: outcome.memo.id }, target),
        );
      case 'formerTag':
        return dispatch(showNotice(outcome, target));
      case 'otherPhone':
        return dispatch(explainUnknownToken(outcome.tagToken, target));
      case 'share':
        return router.showScanResult('SharedPlayer', {
          scanId: uuid(),
          target,
          shareId: outcome.shareId,
        });
      case 'place':
        return router.showScanResult('PlacePlayer', {
          scanId: uuid(),
          placeId: outcome.placeId,
        });
      case 'text': {
        const reading = {
          scanId: uuid(),
          target,
          text: outcome.text,
          lang: outcome.lang,
        };
        dispatch(speakText(reading.scanId, reading));
        dispatch(countUsage('text_tag_read'));
        return router.showScanResult('TextReader', reading);
      }
      case 'nothingToPlay':
        if (target && !target.obstacle) return dispatch(recordForTag(target));
        return dispatch(
          showNotice({ kind: target?.obstacle ?? 'unsupported' }, target),
        );
    }
  };
}
