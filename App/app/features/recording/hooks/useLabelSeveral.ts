import { useState } from 'react';

import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { createDraft } from '@app/features/memos/drafts';
import { getMemo } from '@app/features/memos/slice';
import useAction from '@app/hooks/useAction';
import { useServices } from '@app/services/context';

import labelOnTouch from '../labelOnTouch';
import useDraftEditor, { type DraftEditor } from './useDraftEditor';

type LabelSeveral = {
  editor: DraftEditor;
  savedCount: number;
  /** Why a tag touched during the latest take was not written. */
  touchError: string | null;
  record(): void;
  stopAndSave(): void;
  save(): void;
};

/** The tag label carries over, and so does the choice to type. */
function createDraftAfter(memoId: string): AppThunk<string> {
  return (dispatch, getState) => {
    const { label, text } = getMemo(getState(), memoId);
    return dispatch(
      createDraft({ details: { label }, text: text === null ? null : '' }),
    );
  };
}

export default function useLabelSeveral(firstDraftId: string): LabelSeveral {
  const dispatch = useAppDispatch();
  const { i18n, nfc, speaker } = useServices();
  const [draftId, setDraftId] = useState(firstDraftId);
  const [savedCount, setSavedCount] = useState(0);
  const [skipNotice, setSkipNotice] = useState<string | null>(null);
  const editor = useDraftEditor(draftId, { isBatch: true });
  const saveOnTouch = useAction();

  function startNextDraft(): void {
    setDraftId(dispatch(createDraftAfter(draftId)));
    setSavedCount(savedCount + 1);
    speaker.announceSuccess(
      i18n.t('several.savedNext', { number: savedCount + 1 }),
    );
  }

  async function record(): Promise<void> {
    if (saveOnTouch.isRunning) return;
    setSkipNotice(null);
    const session = await editor.recorder.start();
    if (!session || nfc.reading !== 'always') return;
    if (await saveOnTouch.run(labelOnTouch(draftId, session, setSkipNotice)))
      startNextDraft();
  }

  async function save(): Promise<void> {
    if (await editor.save()) startNextDraft();
  }

  async function stopAndSave(): Promise<void> {
    if (!(await editor.recorder.stop())) return;
    speaker.cue('stopped');
    await save();
  }

  return {
    editor,
    savedCount,
    touchError: saveOnTouch.error ?? skipNotice,
    record,
    stopAndSave,
    save: () => !saveOnTouch.isRunning && save(),
  };
}
