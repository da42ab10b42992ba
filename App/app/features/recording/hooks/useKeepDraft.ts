import { useEffect } from 'react';

import type { Draft } from '@tapeko/data/memos/draft';

import { useAppDispatch } from '@app/redux/hooks';

import { forgetIfUnused, storeDraft } from '../drafts';

const TYPING_PAUSE_MS = 400;

/** Stores what is typed, and forgets a draft that is left with nothing new in it. */
export default function useKeepDraft({ id, title, label, text }: Draft): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    // If this fails, so does Save, which reports it.
    const timer = setTimeout(
      () => dispatch(storeDraft(id)).catch(() => {}),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, id, title, label, text]);

  useEffect(() => () => dispatch(forgetIfUnused(id)), [dispatch, id]);
}
