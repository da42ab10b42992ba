import {
  audioFilesOf,
  isSameContent,
  type Memo,
} from '@tapeko/data/memos/memo';

import type { AppThunk, RootState } from '@app/redux/store';
import { failAs } from '@app/errors';

import { removeAudio } from './audioFiles';
import { readIdByLink, readMemoByLink, writeMemos } from './memoStorage';
import { memosStored, selectMemo } from './slice';

/** A memo's record outlives even its deletion, so a known id always has one. */
export function getMemo(state: RootState, id: string): Memo {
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

/** Once the library has loaded: whether this link's memo is here but damaged. */
export function isMemoUnreadable(link: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { storage }) => {
    const id = await readIdByLink(storage, link);
    return id !== null && !selectMemo(getState(), id);
  };
}

function audioGivenUp(before: Memo, after: Memo): string[] {
  const kept = audioFilesOf(after);
  return audioFilesOf(before).filter(file => !kept.includes(file));
}

/**
 * The one way that memos are stored: all or none, then shown, and only then is
 * the audio they gave up removed. Call it from a task of the `memos` queue.
 */
export function commitMemos(memos: Memo[]): AppThunk {
  return async (dispatch, getState, { files, speaker, storage }) => {
    const changes = memos.map(after => ({
      before: selectMemo(getState(), after.id) ?? after,
      after,
    }));
    await writeMemos(storage, memos).catch(failAs('notStored'));
    dispatch(memosStored(memos));

    // A scan may have started the old version while the change was under way.
    const heard = changes.find(
      ({ after }) => after.id === speaker.getSound()?.id,
    );
    if (heard && !isSameContent(heard.before, heard.after)) speaker.stop();

    await removeAudio(
      files,
      changes.flatMap(({ before, after }) => audioGivenUp(before, after)),
    );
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
