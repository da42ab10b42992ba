import {
  audioFilesOf,
  isSameContent,
  type Memo,
} from '@tapeko/data/memos/memo';

import type { AppThunk, RootState } from '@app/redux/store';
import { AppError } from '@app/errors';
import chunk from '@app/utils/chunk';
import createLock from '@app/utils/createLock';

import { removeAudio } from './audioFiles';
import { loadDrafts } from './drafts';
import { BATCH_SIZE, readMemos, writeMemos } from './memoStorage';
import {
  getMemo,
  libraryFailed,
  libraryLoaded,
  memosStored,
  selectAllRecords,
  selectLibraryStatus,
  selectMemo,
} from './slice';

/** Runs one change to the library at a time, so that none undoes another. */
const withLock = createLock();

/** Loads every memo and draft, unless they are loaded already. */
export function loadLibrary(): AppThunk {
  return (dispatch, getState, services) =>
    withLock(services, async () => {
      if (selectLibraryStatus(getState()) === 'loaded') return;
      try {
        const { records, unreadable } = await readMemos(services.storage);
        dispatch(memosStored(records));
        const unreadableDrafts = await dispatch(loadDrafts());
        dispatch(libraryLoaded([...unreadable, ...unreadableDrafts]));
      } catch (cause) {
        dispatch(libraryFailed());
        throw new AppError('libraryUnreadable', { cause });
      }
    });
}

/**
 * The only writer of memos. `getChangedMemos` runs under the lock, so the state
 * it gets is never stale. A memo is written, then shown, and only then is the
 * audio that it no longer needs removed.
 */
export function storeMemos(
  getChangedMemos: (state: RootState) => Memo[],
): AppThunk {
  return (dispatch, getState, services) =>
    withLock(services, async () => {
      const { speaker, storage } = services;
      const stateBefore = getState();

      const written: Memo[] = [];
      try {
        for (const batch of chunk(getChangedMemos(stateBefore), BATCH_SIZE)) {
          await writeMemos(storage, batch);
          written.push(...batch);
        }
      } finally {
        // The store must match storage, also when a later batch has failed.
        if (written.length > 0) dispatch(memosStored(written));
      }

      const unusedAudio: string[] = [];
      for (const memo of written) {
        const before = selectMemo(stateBefore, memo.id) ?? memo;
        // A scan may have started the old recording while this one was being stored.
        if (speaker.getSound()?.id === memo.id && !isSameContent(before, memo))
          speaker.stop();
        const kept = audioFilesOf(memo);
        unusedAudio.push(
          ...audioFilesOf(before).filter(file => !kept.includes(file)),
        );
      }
      await removeAudio(services, unusedAudio);
    });
}

/** Changes one memo. To store nothing, `change` returns the memo it was given. */
export function updateMemo(
  id: string,
  change: (memo: Memo, now: Date) => Memo,
): AppThunk {
  return storeMemos(state => {
    const memo = getMemo(state, id);
    const changed = change(memo, new Date());
    return changed === memo ? [] : [changed];
  });
}

/** Removes these audio files, except those that a memo has taken meanwhile. */
export function removeUnusedAudio(names: string[]): AppThunk {
  return (_dispatch, getState, services) =>
    withLock(services, async () => {
      const used = new Set(selectAllRecords(getState()).flatMap(audioFilesOf));
      await removeAudio(
        services,
        names.filter(name => !used.has(name)),
      );
    });
}
