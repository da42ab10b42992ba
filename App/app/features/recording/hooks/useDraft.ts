import { useState } from 'react';

import type { Draft } from '@tapeko/data/memos/draft';

import { useAppSelector } from '@app/redux/hooks';

import { selectDraft } from '../slice';

/** Once the draft is saved or discarded, gives its last state while the screen moves on. */
export default function useDraft(id: string): Draft {
  const current = useAppSelector(state => selectDraft(state, id));
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);

  const draft = current ?? last;
  if (!draft) throw new Error('No draft has this id');
  return draft;
}
