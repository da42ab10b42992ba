import type { AppThunk } from '@app/redux/store';
import { readMemos } from '@app/features/memos/memoStorage';
import {
  libraryFailed,
  libraryLoaded,
  memosStored,
  selectLibraryStatus,
} from '@app/features/memos/slice';
import { AppError } from '@app/errors';

import loadDrafts from './loadDrafts';

/** Resolves once every memo and draft is loaded. It reads them only once. */
export default function loadLibrary(): AppThunk {
  return (dispatch, getState, { queues, storage }) =>
    queues.memos(async () => {
      if (selectLibraryStatus(getState()) === 'loaded') return;
      try {
        const memos = await readMemos(storage);
        dispatch(memosStored(memos.records));
        const unreadableDrafts = await dispatch(loadDrafts());
        dispatch(
          libraryLoaded({
            unreadableIds: [...memos.unreadableIds, ...unreadableDrafts],
          }),
        );
      } catch {
        dispatch(libraryFailed());
        throw new AppError('libraryUnreadable');
      }
    });
}
