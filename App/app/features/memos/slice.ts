import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { hasContent, type Memo } from '@tapeko/data/memos/memo';
import {
  isCreatedAfter,
  knownLinks,
  tokenLink,
} from '@tapeko/data/memos/memoLinks';
import { labelsOf } from '@tapeko/data/memos/search';

import type { RootState } from '@app/redux/store';

import type { UnreadableRecord } from './memoStorage';

type MemosState = {
  status: 'loading' | 'loaded' | 'failed';
  /** Holds the tombstones of deleted memos too. */
  byId: Record<string, Memo>;
  idByLink: Record<string, string>;
  unreadable: UnreadableRecord[];
  /** A tag may already hold the token of one of these. */
  unreadableDrafts: UnreadableRecord[];
  /** Each token that this phone has tried to write, with the id of the memo it was for. */
  ownTokens: Record<string, string>;
  lastDeletedId: string | null;
  speed: number;
};

const initialState: MemosState = {
  status: 'loading',
  byId: {},
  idByLink: {},
  unreadable: [],
  unreadableDrafts: [],
  ownTokens: {},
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
        for (const link of knownLinks(memo)) {
          const owner = byId[idByLink[link] ?? ''];
          if (!owner || isCreatedAfter(memo, owner)) idByLink[link] = memo.id;
        }
      }
    },
    libraryLoaded(
      state,
      {
        payload,
      }: PayloadAction<Pick<MemosState, 'unreadable' | 'unreadableDrafts'>>,
    ) {
      state.status = 'loaded';
      state.unreadable = payload.unreadable;
      state.unreadableDrafts = payload.unreadableDrafts;
    },
    ownTokensAdded(state, { payload }: PayloadAction<Record<string, string>>) {
      state.ownTokens = { ...state.ownTokens, ...payload };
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
      state.unreadable.filter(({ id }) => !state.byId[id]).length,
    selectUnreadableRecords: state => state.unreadable,
    /** Takes a token or a share id. */
    selectIsDamagedLink: (state, linkId: string) =>
      [...state.unreadable, ...state.unreadableDrafts].some(
        ({ id, text }) =>
          !state.byId[id] &&
          (text.includes(linkId) || state.ownTokens[linkId] === id),
      ),
    selectIsOwnToken: (state, token: string) =>
      Object.hasOwn(state.ownTokens, token),
    selectMemosById: state => state.byId,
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
    selectAllRecords: selectAll,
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
  ownTokensAdded,
  memoDeleted,
  speedChosen,
} = memosSlice.actions;
export const {
  selectLibraryStatus,
  selectSpeed,
  selectUnreadableCount,
  selectUnreadableRecords,
  selectIsDamagedLink,
  selectIsOwnToken,
  selectMemosById,
  selectMemo,
  selectMemoByLink,
  selectLastDeleted,
  selectAllRecords,
  selectMemos,
  selectRecentlyDeleted,
} = memosSlice.selectors;

/** Tag labels, the most recently used first. */
export const selectLabels = createSelector([selectMemos], labelsOf);

/** A memo's record outlives even its deletion, so a known id always has one. */
export function getMemo(state: RootState, id: string): Memo {
  const memo = selectMemo(state, id);
  if (!memo) throw new Error('No memo has this id');
  return memo;
}

/** False once the memo's tag has been given to another memo. */
export function selectHasTag(state: RootState, memo: Memo): boolean {
  const link = tokenLink(memo.tagToken);
  return (
    !memo.retiredLinks.includes(link) &&
    selectMemoByLink(state, link)?.id === memo.id
  );
}
