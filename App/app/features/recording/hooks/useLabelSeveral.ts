import { useState } from 'react';

import { hasContent } from '@tapeko/data/memos/memo';

import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { getMemo } from '@app/features/memos/library';
import { AppError } from '@app/errors';
import useSteadyPress from '@app/hooks/useSteadyPress';
import { useServices } from '@app/services/context';

import { beginDraft } from '../drafts';
import labelOnTouch from '../labelOnTouch';
import { saveToBlankTag } from '../saveDraft';
import { stopTake } from '../takes';
import useDraftEditor, { type DraftEditor } from './useDraftEditor';
import useIgnoreTags from './useIgnoreTags';

type LabelSeveral = {
  editor: DraftEditor;
  savedCount: number;
  /** Why a tag touched during the latest take was not written. */
  skipNotice: string | null;
  record(): void;
  stopAndSave(): void;
  save(): void;
};

/** The tag label carries over, and so does the choice to type. */
function beginDraftAfter(memoId: string): AppThunk<string> {
  return (dispatch, getState) => {
    const { label, text } = getMemo(getState(), memoId);
    return dispatch(beginDraft({ label, text: text === null ? null : '' }));
  };
}

function stopAndAskForTag(draftId: string): AppThunk {
  return async (dispatch, _getState, { nfc, speaker }) => {
    nfc.cancel();
    // A touch or a call may have ended the take just before the press.
    if (!(await dispatch(stopTake(draftId)))) throw new AppError('cancelled');
    speaker.cue('stopped');
    await dispatch(saveToBlankTag(draftId));
  };
}

export default function useLabelSeveral(firstDraftId: string): LabelSeveral {
  const dispatch = useAppDispatch();
  const { i18n, nfc, speaker } = useServices();
  const [draftId, setDraftId] = useState(firstDraftId);
  const [savedCount, setSavedCount] = useState(0);
  const [skipNotice, setSkipNotice] = useState<string | null>(null);
  const editor = useDraftEditor(draftId, hasContent);
  const { action, draft, take } = editor;
  const steadied = useSteadyPress();
  // Between labels, a tag can be touched to check it.
  useIgnoreTags(take.isUnderWay || hasContent(draft));

  function moveOn(): void {
    // Save may have been pressed while a touched tag was being written.
    nfc.cancel();
    setDraftId(dispatch(beginDraftAfter(draftId)));
    setSavedCount(savedCount + 1);
    speaker.announceSuccess(
      i18n.t('several.savedNext', { number: savedCount + 1 }),
    );
  }

  async function record(): Promise<void> {
    setSkipNotice(null);
    const isRecording = await editor.record();
    if (isRecording && nfc.reading === 'always')
      await dispatch(labelOnTouch(draftId, setSkipNotice)).then(
        moveOn,
        action.fail,
      );
  }

  async function saveAndMoveOn(save: AppThunk): Promise<void> {
    if (await editor.saveBy(() => dispatch(save))) moveOn();
  }

  return {
    editor,
    savedCount,
    skipNotice,
    record: steadied(record),
    stopAndSave: steadied(() => saveAndMoveOn(stopAndAskForTag(draftId))),
    save: steadied(() => saveAndMoveOn(saveToBlankTag(draftId))),
  };
}
