import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { hasContent, type Memo } from '@tapeko/data/memos/memo';
import { knownLinks } from '@tapeko/data/memos/memoLinks';
import { labelsOf } from '@tapeko/data/memos/search';

type MemosState = {
  status: 'loading' | 'loaded' | 'failed';
  /** Deleted memos too. */
  byId: Record<string, Memo>;
  idByLink: Record<string, string>;
  unreadableIds: string[];
  lastDeletedId: string | null;
  speed: number;
};

const initialState: MemosState = {
  status: 'loading',
  byId: {},
  idByLink: {},
  unreadableIds: [],
  lastDeletedId: null,
  speed: 1,
};

function newestFirst(memos: Memo[], timeOf: (memo: Memo) => string): Memo[] {
  return memos
    .map(memo => ({ memo, time: Date.parse(timeOf(memo)) }))
    .sort((one, other) => other.time - one.time)
    .map(({ memo }) => memo);
}

const selectAll = createSelector([(state: MemosState) => state.byId], byId =>
  Object.values(byId),
);

export const memosSlice = createSlice({
  name: 'memos',
  initialState,
  reducers: {
    memosStored(state, { payload: memos }: PayloadAction<Memo[]>) {
      const { byId, idByLink } = state;
      for (const memo of memos) {
        byId[memo.id] = memo;
        for (const link of knownLinks(memo)) idByLink[link] = memo.id;
      }
    },
    libraryLoaded(
      state,
      { payload }: PayloadAction<{ unreadableIds: string[] }>,
    ) {
      state.status = 'loaded';
      state.unreadableIds = payload.unreadableIds;
    },
    libraryFailed(state) {
      state.status = 'failed';
    },
    memoDeleted(state, { payload: id }: PayloadAction<string>) {
      state.lastDeletedId = id;
    },
    speedChosen(state, { payload }: PayloadAction<number>) {
      state.speed = payload;
    },
  },
  selectors: {
    selectLibraryStatus: state => state.status,
    selectSpeed: state => state.speed,
    selectUnreadableCount: state =>
      state.unreadableIds.filter(id => !state.byId[id]).length,
    selectMemo: (state, id: string): Memo | undefined => state.byId[id],
    selectMemoByLink(state, link: string): Memo | undefined {
      const memo = state.byId[state.idByLink[link] ?? ''];
      // The index still lists tokens that a memo gave up after a failed write.
      return memo && knownLinks(memo).includes(link) ? memo : undefined;
    },
    selectLastDeleted(state): Memo | undefined {
      const memo = state.byId[state.lastDeletedId ?? ''];
      return memo?.deletedAt && hasContent(memo) ? memo : undefined;
    },
    selectRecords: selectAll,
    selectMemos: createSelector([selectAll], all =>
      newestFirst(
        all.filter(memo => !memo.deletedAt),
        memo => memo.updatedAt,
      ),
    ),
    selectRecentlyDeleted: createSelector([selectAll], all =>
      newestFirst(
        all.filter(memo => memo.deletedAt && hasContent(memo)),
        memo => memo.deletedAt ?? '',
      ),
    ),
  },
});

export const {
  memosStored,
  libraryLoaded,
  libraryFailed,
  memoDeleted,
  speedChosen,
} = memosSlice.actions;
export const {
  selectLibraryStatus,
  selectSpeed,
  selectUnreadableCount,
  selectMemo,
  selectMemoByLink,
  selectLastDeleted,
  selectRecords,
  selectMemos,
  selectRecentlyDeleted,
} = memosSlice.selectors;

/** Tag labels, the most recently used first. */
export const selectLabels = createSelector([selectMemos], labelsOf);
