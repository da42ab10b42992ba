import {
  type Draft,
  memoFromDraft,
  replacedByDraft,
} from '@tapeko/data/memos/draft';
import type { Memo } from '@tapeko/data/memos/memo';
import { isTagOfDraft } from '@tapeko/data/tags/intendedTag';

import { commitMemos, getMemo } from '@app/features/memos/library';
import {
  checkWritable,
  claimFor,
  holdTagToWrite,
  writeLink,
} from '@app/features/tags/writeLink';
import { countUsage } from '@app/features/usage/slice';
import type { AppThunk } from '@app/hooks/store';
import { Failure } from '@app/i18n/failure';
import type { HeldTag } from '@app/services/nfc';

import { forgetDraft, getDraft, storeDraft } from './drafts';
import { draftEdited, selectDraft } from './slice';

/** Stores the draft as a memo, if it has not become one while waiting its turn. */
function commitDraft(
  draftId: string,
  toMemo: (draft: Draft) => Memo,
): AppThunk {
  return (dispatch, getState, { queues }) =>
    queues.memos(async () => {
      const draft = selectDraft(getState(), draftId);
      if (!draft) return;
      await dispatch(commitMemos([toMemo(draft)]));
      dispatch(forgetDraft(draftId));
    });
}

/** Makes the memo, once a tag is known to hold the draft's token. */
export function completeSave(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      commitDraft(draftId, draft => memoFromDraft(draft, new Date())),
    );
    const { audioPath } = getMemo(getState(), draftId);
    dispatch(countUsage(audioPath ? 'memo_recorded' : 'memo_typed'));
  };
}

/** The token is stored first, so that a scan can finish the save after a crash. */
export function saveToHeldTag(draftId: string, held: HeldTag): AppThunk {
  return async (dispatch, getState, { build }) => {
    const draft = getDraft(getState(), draftId);
    const target = checkWritable(held.tag, build.linkOrigin);
    if (!isTagOfDraft(target, draft))
      throw new Failure(draft.target ? 'differentTag' : 'notBlank');

    const claim = claimFor(target, draft.claim);
    await dispatch(storeDraft(draftId, { claim }));
    await dispatch(
      writeLink(held, { kind: 'memo', id: claim.tagToken }, draft.title.trim()),
    );
    await dispatch(completeSave(draftId));
  };
}

/** A new memo needs its tag. A replacement writes none, so it works on locked tags. */
export function saveDraft(draftId: string): AppThunk {
  return async (dispatch, getState, { speaker }) => {
    const { replaces, target } = getDraft(getState(), draftId);
    if (replaces) {
      speaker.stop();
      await dispatch(
        commitDraft(draftId, draft =>
          replacedByDraft(getMemo(getState(), replaces), draft, new Date()),
        ),
      );
      dispatch(countUsage('memo_replaced'));
    } else {
      await dispatch(
        holdTagToWrite(target ? 'save' : 'blank', held =>
          dispatch(saveToHeldTag(draftId, held)),
        ),
      );
    }
  };
}

/** For when the tag first scanned is lost, locked or broken. */
export function saveToAnotherTag(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    const { target } = getDraft(getState(), draftId);
    dispatch(draftEdited({ id: draftId, target: null }));
    try {
      await dispatch(saveDraft(draftId));
    } catch (error) {
      // Plain Save must go on refusing every tag but the first.
      await dispatch(storeDraft(draftId, { target }));
      throw error;
    }
  };
}
