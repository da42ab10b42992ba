import {
  createEntityAdapter,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';

import type { Draft } from '@tapeko/data/memos/draft';
import { hasContent } from '@tapeko/data/memos/memo';

import type { RootState } from '@app/redux/store';

const adapter = createEntityAdapter<Draft>();

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: adapter.getInitialState({
    wasTakeLost: false,
    isAnyUnreadable: false,
  }),
  reducers: {
    draftAdded: adapter.addOne,
    draftEdited: adapter.updateOne,
    draftRemoved: adapter.removeOne,
    lostTakeFound(state) {
      state.wasTakeLost = true;
    },
    unreadableDraftFound(state) {
      state.isAnyUnreadable = true;
    },
    lossesSeen(state) {
      state.wasTakeLost = false;
      state.isAnyUnreadable = false;
    },
  },
});

export const {
  draftAdded,
  draftEdited,
  draftRemoved,
  lossesSeen,
  lostTakeFound,
  unreadableDraftFound,
} = draftsSlice.actions;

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

export function selectIsAnyDraftUnreadable(state: RootState): boolean {
  return state.drafts.isAnyUnreadable;
}
