import {
  type Draft,
  memoFromDraft,
  replacedByDraft,
} from '@tapeko/data/memos/draft';
import type { Memo } from '@tapeko/data/memos/memo';
import { isFreeTag, isTagOfDraft } from '@tapeko/data/tags/intendedTag';
import type { TagTarget } from '@tapeko/data/tags/target';

import type { AppThunk } from '@app/redux/store';
import { commitMemos, getMemo } from '@app/features/memos/library';
import {
  checkWritable,
  claimFor,
  holdTagToWrite,
  writeLink,
} from '@app/features/tags/writeLink';
import { countUsage } from '@app/features/usage/slice';
import { AppError } from '@app/errors';
import type { HeldTag } from '@app/services/nfc';

import { forgetDraft, getDraft, storeDraft } from './drafts';
import { selectDraft } from './slice';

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
function writeDraft(draft: Draft, held: HeldTag, target: TagTarget): AppThunk {
  return async dispatch => {
    const claim = claimFor(target, draft.claim);
    await dispatch(storeDraft(draft.id, { claim }));
    await dispatch(
      writeLink(held, { kind: 'memo', id: claim.tagToken }, draft.title.trim()),
    );
    await dispatch(completeSave(draft.id));
  };
}

function writeIfIntended(draftId: string, held: HeldTag): AppThunk {
  return async (dispatch, getState, { build }) => {
    const draft = getDraft(getState(), draftId);
    const target = checkWritable(held, build.linkOrigin);
    if (!isTagOfDraft(target, draft)) throw new AppError('differentTag');
    await dispatch(writeDraft(draft, held, target));
  };
}

export function writeIfBlank(draftId: string, held: HeldTag): AppThunk {
  return async (dispatch, getState, { build }) => {
    const draft = getDraft(getState(), draftId);
    const target = checkWritable(held, build.linkOrigin);
    if (!isFreeTag(target, draft.claim)) throw new AppError('notBlank');
    await dispatch(writeDraft(draft, held, target));
  };
}

function saveToScannedTag(draftId: string): AppThunk {
  return dispatch =>
    dispatch(
      holdTagToWrite('save', held => dispatch(writeIfIntended(draftId, held))),
    );
}

/** For a draft that has no tag yet, or whose tag is lost, locked or broken. */
export function saveToBlankTag(draftId: string): AppThunk {
  return dispatch =>
    dispatch(
      holdTagToWrite('blank', held => dispatch(writeIfBlank(draftId, held))),
    );
}

/** Writes no tag, so it works on locked ones. */
function saveReplacement(draftId: string, memoId: string): AppThunk {
  return async (dispatch, getState, { speaker }) => {
    speaker.stop();
    await dispatch(
      commitDraft(draftId, draft =>
        replacedByDraft(getMemo(getState(), memoId), draft, new Date()),
      ),
    );
    dispatch(countUsage('memo_replaced'));
  };
}

export function saveDraft({ id, replaces, target }: Draft): AppThunk {
  if (replaces) return saveReplacement(id, replaces);
  return target ? saveToScannedTag(id) : saveToBlankTag(id);
}
