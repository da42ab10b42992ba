import {
  audioFilesOf,
  type Memo,
  soundsTheSame,
} from '@tapeko/data/memos/memo';
import { needsAutoName, withAutoNames } from '@tapeko/data/memos/names';

import type { AppThunk, RootState } from '@app/redux/store';
import { AppError } from '@app/errors';
import chunk from '@app/utils/chunk';
import createLock from '@app/utils/createLock';

import { removeAudio } from './audioFiles';
import { loadDrafts } from './drafts';
import { selectUnsavedDrafts } from './draftsSlice';
import {
  BATCH_SIZE,
  readMemos,
  readOwnTokens,
  writeMemos,
} from './memoStorage';
import { isSoundOfMemo } from './playMemo';
import {
  getMemo,
  libraryFailed,
  libraryLoaded,
  memosStored,
  ownTokensAdded,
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
        dispatch(ownTokensAdded(await readOwnTokens(services.storage)));
        const unreadableDrafts = await dispatch(loadDrafts());
        dispatch(libraryLoaded({ unreadable, unreadableDrafts }));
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
      const changed = getChangedMemos(stateBefore);
      if (changed.length === 0) return;
      const memos = withAutoNames(changed, selectAllRecords(stateBefore));

      const written: Memo[] = [];
      try {
        for (const batch of chunk(memos, BATCH_SIZE)) {
          await writeMemos(storage, batch);
          written.push(...batch);
        }
      } finally {
        // The store must match storage, also when a later batch has failed.
        if (written.length > 0) dispatch(memosStored(written));
      }

      const releasedAudio: string[] = [];
      for (const memo of written) {
        const before = selectMemo(stateBefore, memo.id) ?? memo;
        // A scan may have started the old version while this one was being stored.
        if (
          isSoundOfMemo(speaker.getSound(), memo.id) &&
          !soundsTheSame(before, memo)
        )
          speaker.stop();
        const kept = audioFilesOf(memo);
        releasedAudio.push(
          ...audioFilesOf(before).filter(file => !kept.includes(file)),
        );
      }
      await removeAudio(services, unusedOf(getState(), releasedAudio));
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

/** Names the untitled recordings that an older version stored, the oldest first. */
export function nameUntitledMemos(): AppThunk {
  return storeMemos(state =>
    selectAllRecords(state)
      .filter(needsAutoName)
      .sort(
        (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt),
      ),
  );
}

/** Removes these audio files, except those that a memo or a draft holds. */
export function removeUnusedAudio(names: string[]): AppThunk {
  return (_dispatch, getState, services) =>
    withLock(services, () =>
      removeAudio(services, unusedOf(getState(), names)),
    );
}

function unusedOf(state: RootState, audioNames: string[]): string[] {
  if (audioNames.length === 0) return [];
  const used = new Set([
    ...selectAllRecords(state).flatMap(audioFilesOf),
    ...selectUnsavedDrafts(state).map(draft => draft.audioPath),
  ]);
  return audioNames.filter(name => !used.has(name));
}
