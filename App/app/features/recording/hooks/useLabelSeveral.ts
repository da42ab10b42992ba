import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { createDraft, storeDraft } from '@app/features/memos/drafts';
import { useServices } from '@app/services/context';

import announceSaved from '../announceSaved';
import labelOnTouch, { labelOnSave } from '../labelOnTouch';
import { createDraftFor } from '../openRecord';
import { selectHasTake } from '../slice';
import useDraftEditor, { type DraftEditor } from './useDraftEditor';
import useTouchToSave from './useTouchToSave';

type LabelSeveral = {
  editor: DraftEditor;
  /** The memos saved in this batch, the latest first. */
  savedIds: string[];
  save(): void;
  stopAndSave(): void;
  redo(memoId: string): void;
  keepForLater(): void;
};

export default function useLabelSeveral(firstDraftId: string): LabelSeveral {
  const dispatch = useAppDispatch();
  const { i18n, speaker } = useServices();
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [nextBoxDraftId, setNextBoxDraftId] = useState(firstDraftId);
  const [redoDraftId, setRedoDraftId] = useState('');
  // A redo lasts only as long as its take, so that Record never redoes a box unnoticed.
  const isRedo = useAppSelector(state => selectHasTake(state, redoDraftId));
  const draftId = isRedo ? redoDraftId : nextBoxDraftId;
  const editor = useDraftEditor(draftId, { isBatch: true });

  function goToNextBox(): void {
    if (isRedo) return setRedoDraftId('');
    const { details } = editor.draft;
    setNextBoxDraftId(dispatch(createDraft({ details })));
  }

  function handleSaved(memoId: string): void {
    goToNextBox();
    setSavedIds(ids => [memoId, ...ids.filter(id => id !== memoId)]);
    dispatch(announceSaved(memoId));
  }

  useTouchToSave(editor, {
    isEnabled: editor.hasTake,
    waitAndSave: signal => labelOnTouch(draftId, editor.recorder, signal),
    onSaved: handleSaved,
  });

  async function save(): Promise<void> {
    const memoId = await editor.save(labelOnSave(draftId));
    if (memoId) handleSaved(memoId);
  }

  async function stopAndSave(): Promise<void> {
    if (!(await editor.recorder.stop())) return;
    speaker.cue('stopped');
    await save();
  }

  function redo(memoId: string): void {
    const id = dispatch(createDraftFor(memoId, 'replace', { isRedo: true }));
    setRedoDraftId(id);
    editor.recorder.start(id);
  }

  function keepForLater(): void {
    void editor.action.run(async () => {
      await dispatch(storeDraft(draftId));
      goToNextBox();
      speaker.announce(i18n.t('several.kept'));
    });
  }

  return { editor, savedIds, save, stopAndSave, redo, keepForLater };
}
