import { useEffect } from 'react';

import { type Draft, isSavedAs } from '@tapeko/data/memos/draft';
import { hasContent } from '@tapeko/data/memos/memo';

import { selectMemo } from '@app/features/memos/slice';
import { type AppThunk, useAppDispatch } from '@app/hooks/store';
import useLeaveGuard from '@app/hooks/useLeaveGuard';
import ask from '@app/i18n/ask';

import { discardDraft, forgetDraft, storeDraft } from '../drafts';
import { draftShown, selectDraft } from '../slice';
import type { Take } from './useTake';

type Options = {
  draft: Draft;
  take: Take;
  hasUnsavedWork: boolean;
  ignoresTags: boolean;
};

const TYPING_PAUSE_MS = 400;

function forgetIfUnused(id: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    if (!draft) return;
    const isUnchanged =
      draft.replaces &&
      isSavedAs(draft, selectMemo(getState(), draft.replaces));
    if (isUnchanged || (!hasContent(draft) && !draft.openTake))
      dispatch(forgetDraft(id));
  };
}

/**
 * Keeps a draft safe while it is shown: stores what is typed, keeps scans away
 * and asks before leaving. Returns a function that leaves without asking.
 */
export default function useDraftOnScreen({
  draft,
  take,
  hasUnsavedWork,
  ignoresTags,
}: Options): () => void {
  const dispatch = useAppDispatch();
  const { id, title, label, text } = draft;

  useEffect(() => {
    if (!ignoresTags) return;
    dispatch(draftShown(true));
    return () => void dispatch(draftShown(false));
  }, [dispatch, ignoresTags]);

  useEffect(() => {
    if (!hasUnsavedWork) return;
    // Save stores the draft again, and reports a failure then.
    const timer = setTimeout(
      () => dispatch(storeDraft(id)).catch(() => {}),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, hasUnsavedWork, id, title, label, text]);

  useEffect(() => () => dispatch(forgetIfUnused(id)), [dispatch, id]);

  return useLeaveGuard(hasUnsavedWork, async () => {
    await take.stop();
    if (!(await dispatch(ask('discardDraft')))) return false;
    await dispatch(discardDraft(id));
    return true;
  });
}
