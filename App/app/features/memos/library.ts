import { audioFilesOf, type Memo } from '@tapeko/data/memos/memo';

import type { AppState, AppThunk } from '@app/hooks/store';
import { failAs } from '@app/i18n/failure';

import { removeAudio } from './audioFiles';
import { readMemoByLink, writeMemos } from './memoStorage';
import { memosStored, selectMemo } from './slice';

/** A memo's record outlives even its deletion, so a known id always has one. */
export function getMemo(state: AppState, id: string): Memo {
  const memo = selectMemo(state, id);
  if (!memo) throw new Error('No memo has this id');
  return memo;
}

/** Loads the one memo that a link plays, ahead of the library. */
export function loadMemoFor(link: string): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const memo = await readMemoByLink(storage, link);
    if (memo && !selectMemo(getState(), memo.id)) dispatch(memosStored([memo]));
  };
}

/**
 * The one way that memos are stored: all or none, then shown, and only then is
 * the audio they gave up removed. Call it from a task of the `memos` queue.
 */
export function commitMemos(memos: Memo[]): AppThunk {
  return async (dispatch, getState, { files, storage }) => {
    const givenUp = memos.flatMap(memo => {
      const before = selectMemo(getState(), memo.id) ?? memo;
      return audioFilesOf(before).filter(
        file => !audioFilesOf(memo).includes(file),
      );
    });
    await writeMemos(storage, memos).catch(failAs('notStored'));
    dispatch(memosStored(memos));
    await removeAudio(files, givenUp);
  };
}

/** `change` gets the memo as it is when its turn comes, so no change undoes another. */
export function changeMemo(
  id: string,
  change: (memo: Memo, now: Date) => Memo,
): AppThunk<Promise<Memo>> {
  return (dispatch, getState, { queues }) =>
    queues.memos(async () => {
      const memo = getMemo(getState(), id);
      const changed = change(memo, new Date());
      if (changed !== memo) await dispatch(commitMemos([changed]));
      return changed;
    });
}
