import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Draft } from '@tapeko/data/memos/draft';
import { hasContent } from '@tapeko/data/memos/memo';

import type { RootState } from '@app/redux/store';

const adapter = createEntityAdapter<Draft>();

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: adapter.getInitialState({ wasTakeLost: false }),
  reducers: {
    draftAdded: adapter.addOne,
    draftEdited: adapter.updateOne,
    draftRemoved: adapter.removeOne,
    takeLostChanged(state, { payload }: PayloadAction<boolean>) {
      state.wasTakeLost = payload;
    },
  },
});

export const { draftAdded, draftEdited, draftRemoved, takeLostChanged } =
  draftsSlice.actions;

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
export const selectUnsavedDrafts = createSelector([selectAll], drafts =>
  drafts.filter(hasContent),
);

/** The app was killed during a take, whose file could not be recovered. */
export function selectWasTakeLost(state: RootState): boolean {
  return state.drafts.wasTakeLost;
}
