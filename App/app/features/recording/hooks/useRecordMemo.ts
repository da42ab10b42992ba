import { hasChanges, memoIdOf } from '@tapeko/data/memos/draft';

import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/library';
import { silenceOldCopies } from '@app/features/sharing/sendNearby';
import { type AppThunk, useAppDispatch } from '@app/hooks/store';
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
  return async (dispatch, getState, { i18n, screens, speaker }) => {
    const name = memoName(getMemo(getState(), memoId), i18n);
    screens.showScanResult('MemoDetail', { memoId });
    speaker.confirm(i18n.t('record.saved', { name }));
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
