import { hasChanges, memoIdOf } from '@tapeko/data/memos/draft';

import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/library';
import { silenceOldCopies } from '@app/features/sharing/sendNearby';
import useSteadyPress from '@app/hooks/useSteadyPress';

import { saveDraft, saveToBlankTag } from '../saveDraft';
import useDraftEditor, { type DraftEditor } from './useDraftEditor';
import useIgnoreTags from './useIgnoreTags';

type RecordMemo = {
  editor: DraftEditor;
  record(): void;
  stop(): void;
  save(): void;
  saveToAnotherTag(): void;
};

function showSavedMemo(memoId: string): AppThunk {
  return async (dispatch, getState, { i18n, router, speaker }) => {
    const name = memoName(getMemo(getState(), memoId), i18n);
    router.showScanResult('MemoDetail', { memoId });
    speaker.announceSuccess(i18n.t('record.saved', { name }));
    await dispatch(silenceOldCopies(memoId));
  };
}

export default function useRecordMemo(draftId: string): RecordMemo {
  const dispatch = useAppDispatch();
  const editor = useDraftEditor(draftId, hasChanges);
  const { action, draft, take } = editor;
  const steadied = useSteadyPress();
  useIgnoreTags(true);

  async function saveAndLeave(save: AppThunk): Promise<void> {
    if (!(await editor.saveBy(() => dispatch(save)))) return;
    editor.leave();
    await dispatch(showSavedMemo(memoIdOf(draft))).catch(action.fail);
  }

  return {
    editor,
    record: steadied(editor.record),
    stop: steadied(take.stop),
    save: steadied(() => saveAndLeave(saveDraft(draft))),
    saveToAnotherTag: steadied(() => saveAndLeave(saveToBlankTag(draftId))),
  };
}
