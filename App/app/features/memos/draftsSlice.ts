import {
  createEntityAdapter,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';

import { type Draft, hasNewContent, memoIdOf } from '@tapeko/data/memos/draft';

import type { RootState } from '@app/redux/store';

import { selectMemosById } from './slice';

const adapter = createEntityAdapter<Draft>();

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: adapter.getInitialState(),
  reducers: {
    draftAdded: adapter.addOne,
    draftEdited: adapter.updateOne,
    draftRemoved: adapter.removeOne,
  },
});

export const { draftAdded, draftEdited, draftRemoved } = draftsSlice.actions;

const { selectAll, selectById } = adapter.getSelectors(
  (state: RootState) => state.drafts,
);

export const selectDraft = selectById;

export function getDraft(state: RootState, id: string): Draft {
  const draft = selectDraft(state, id);
  if (!draft) throw new Error('No draft has this id');
  return draft;
}

/** The drafts that hold something to lose. */
export const selectUnsavedDrafts = createSelector(
  [selectAll, selectMemosById],
  (drafts, memos) =>
    drafts.filter(draft => hasNewContent(draft, memos[memoIdOf(draft)])),
);
