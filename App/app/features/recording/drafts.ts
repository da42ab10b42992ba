import { v4 as uuid } from 'uuid';

import { type Draft, hasNewContent, memoIdOf } from '@tapeko/data/memos/draft';
import { NO_CONTENT } from '@tapeko/data/memos/memo';

import type { AppThunk, RootState } from '@app/redux/store';
import { removeAudio } from '@app/features/memos/audioFiles';
import { selectMemo } from '@app/features/memos/slice';
import { failAs } from '@app/errors';

import { draftAdded, draftEdited, draftRemoved, selectDraft } from './slice';

export const DRAFT_KEY_PREFIX = 'draft/';

export function getDraft(state: RootState, id: string): Draft {
  const draft = selectDraft(state, id);
  if (!draft) throw new Error('No draft has this id');
  return draft;
}

/** Starts an empty draft, in memory only, and returns its id. */
export function beginDraft(start: Partial<Draft>): AppThunk<string> {
  return dispatch => {
    const draft: Draft = {
      id: uuid(),
      replaces: null,
      target: null,
      claim: null,
      ...NO_CONTENT,
      openTake: null,
      title: '',
      label: '',
      createdAt: new Date().toISOString(),
      ...start,
    };
    dispatch(draftAdded(draft));
    return draft.id;
  };
}

/** The draft changes in memory first, so a full disk cannot take it away. */
export function storeDraft(id: string, changes: Partial<Draft> = {}): AppThunk {
  return async (dispatch, getState, { storage }) => {
    dispatch(draftEdited({ ...changes, id }));
    const draft = selectDraft(getState(), id);
    if (!draft) return;
    await storage
      .set({ [DRAFT_KEY_PREFIX + id]: JSON.stringify(draft) })
      .catch(failAs('notStored'));
  };
}

/** Leaves the audio alone. A record that stays behind goes at the next launch. */
export function forgetDraft(id: string): AppThunk<void> {
  return (dispatch, _getState, { storage }) => {
    dispatch(draftRemoved(id));
    storage.remove([DRAFT_KEY_PREFIX + id]).catch(() => {});
  };
}

/** A take that is still being closed counts as something to keep. */
export function forgetIfUnused(id: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    if (!draft || draft.openTake) return;
    const memo = selectMemo(getState(), memoIdOf(draft));
    if (!hasNewContent(draft, memo)) dispatch(forgetDraft(id));
  };
}

export function discardDraft(id: string): AppThunk {
  // In turn with saves, so that audio which has just become a memo's is never removed.
  return (dispatch, getState, { files, queues }) =>
    queues.memos(async () => {
      const draft = selectDraft(getState(), id);
      if (!draft) return;
      dispatch(forgetDraft(id));
      const takes = [draft.audioPath, draft.openTake];
      await removeAudio(
        files,
        takes.filter(take => take !== null),
      );
    });
}
