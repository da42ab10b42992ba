import { useEffect, useState } from 'react';

import { detailsOf, type Draft } from '@tapeko/data/memos/draft';
import { hasContent, type MemoDetails } from '@tapeko/data/memos/memo';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { storeDraft } from '@app/features/memos/drafts';
import { draftEdited, selectDraft } from '@app/features/memos/draftsSlice';
import { selectMemo } from '@app/features/memos/slice';
import useAction, { type Action } from '@app/hooks/useAction';
import useLeaveGuard from '@app/hooks/useLeaveGuard';
import askUser from '@app/utils/askUser';
import { useServices } from '@app/services/context';

import { discardDraft, saveDraft } from '../saveDraft';
import { editingChanged } from '../slice';
import useRecorder, { type Recorder } from './useRecorder';

export type DraftEditor = {
  draft: Draft;
  details: MemoDetails;
  recorder: Recorder;
  action: Action;
  /** Saving failed or was cancelled, now or on an earlier visit. */
  saveFailed: boolean;
  edit(changes: Partial<Draft>): void;
  editDetails(changes: Partial<MemoDetails>): void;
  /** Resolves whether the draft was saved. */
  save(options?: { toAnotherTag: boolean }): Promise<boolean>;
  keepForLater(): void;
  /** Closes the screen without asking. */
  leave(): void;
};

const AUTOSAVE_DEBOUNCE_MS = 400;

/** Keeps returning a saved or discarded draft while its screen is closing. */
function useDraft(id: string): Draft {
  const current = useAppSelector(state => selectDraft(state, id));
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);

  const draft = current ?? last;
  if (!draft) throw new Error('No draft has this id');
  return draft;
}

/** What Record and Label several share. In a batch, an empty draft is nothing to lose. */
export default function useDraftEditor(
  id: string,
  { isBatch = false } = {},
): DraftEditor {
  const dispatch = useAppDispatch();
  const services = useServices();
  const action = useAction();
  const draft = useDraft(id);
  const memo = useAppSelector(state => selectMemo(state, draft.memoId ?? ''));
  const recorder = useRecorder(draft, action);

  const hasTake = recorder.isRecording || hasContent(draft);
  const isReadyToSave = hasTake && !recorder.isRecording;
  const [failedDraftId, setFailedDraftId] = useState(isReadyToSave ? id : null);

  useEffect(() => {
    const timer = setTimeout(async () => {
      try {
        await dispatch(storeDraft(id));
      } catch (error) {
        // Save will fail too, and tell the user.
        services.logger('drafts').warn('Typed text was not stored', error);
      }
    }, AUTOSAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, services, id, draft.details, draft.text]);

  const shouldIgnoreTags = hasTake || !isBatch;
  useEffect(() => {
    if (!shouldIgnoreTags) return;
    dispatch(editingChanged(true));
    return () => void dispatch(editingChanged(false));
  }, [dispatch, shouldIgnoreTags]);

  // A tag touched before Save is ignored, and silence would pass for success.
  useEffect(() => {
    if (!isReadyToSave) return;
    const { i18n, nfc, speaker } = services;
    return nfc.onTag(() => speaker.announce(i18n.t('record.saveFirst')));
  }, [isReadyToSave, services]);

  const hasUnsavedWork =
    hasTake || (!isBatch && Object.keys(draft.details).length > 0);
  const leave = useLeaveGuard(hasUnsavedWork, async () => {
    await recorder.stopAndAnnounce();
    if (!(await askUser(services, 'discardDraft'))) return false;
    await dispatch(discardDraft(id));
    return true;
  });

  return {
    draft,
    details: detailsOf(draft, memo),
    editDetails: changes =>
      dispatch(
        draftEdited({
          id,
          changes: { details: { ...draft.details, ...changes } },
        }),
      ),
    recorder,
    action,
    leave,
    saveFailed: isReadyToSave && failedDraftId === id,
    edit: changes => dispatch(draftEdited({ id, changes })),
    async save(options) {
      if (await action.run(saveDraft(id, options))) return true;
      setFailedDraftId(id);
      return false;
    },
    keepForLater: () =>
      action.run(async () => {
        await dispatch(storeDraft(id));
        leave();
      }),
  };
}
