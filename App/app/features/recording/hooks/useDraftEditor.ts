import { useEffect, useState } from 'react';

import {
  detailsOf,
  type Draft,
  hasEditedDetails,
  textOf,
} from '@tapeko/data/memos/draft';
import type { Memo, MemoDetails } from '@tapeko/data/memos/memo';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import { autosaveDraft } from '@app/features/memos/drafts';
import { draftEdited, selectDraft } from '@app/features/memos/draftsSlice';
import { selectMemo } from '@app/features/memos/slice';
import useAction, { type Action } from '@app/hooks/useAction';
import useLeaveGuard from '@app/hooks/useLeaveGuard';
import askUser from '@app/utils/askUser';
import { useServices } from '@app/services/context';

import { discardDraft } from '../saveDraft';
import {
  editingEnded,
  editingStarted,
  fieldFocusChanged,
  selectHasTake,
  selectIsHandlingTouch,
  selectRecordingPhase,
} from '../slice';
import useMicrophonePermission from './useMicrophonePermission';
import useRecorder, { type Recorder } from './useRecorder';

export type Stage =
  'denied' | 'ready' | 'starting' | 'recording' | 'recorded' | 'typing';

export type DraftEditor = {
  draft: Draft;
  /** The existing memo that the draft is about. */
  memo: Memo | undefined;
  details: MemoDetails;
  stage: Stage;
  isRecording: boolean;
  hasTake: boolean;
  recorder: Recorder;
  action: Action;
  /** How often Save has failed or been cancelled on this screen. */
  failedSaves: number;
  typeInstead(): void;
  speakInstead(): void;
  setIsFieldFocused(isFocused: boolean): void;
  editText(text: string): void;
  editDetails(changes: Partial<MemoDetails>): void;
  /** Runs a thunk that saves the draft, and resolves its result. */
  save<Result>(thunk: AppThunk<Promise<Result>>): Promise<Result | undefined>;
  /** Closes the screen without asking. */
  leave(): void;
};

const AUTOSAVE_DEBOUNCE_MS = 400;

/** Stores the draft as it is edited, and keeps returning it while its screen is closing. */
function useDraft(id: string): Draft {
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => selectDraft(state, id));
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(autosaveDraft(id)),
      AUTOSAVE_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, id, current?.details, current?.text]);

  const draft = current ?? last;
  if (!draft) throw new Error('No draft has this id');
  return draft;
}

/** The state and the actions that Record and Label several share. */
export default function useDraftEditor(
  id: string,
  { isBatch = false } = {},
): DraftEditor {
  const dispatch = useAppDispatch();
  const services = useServices();
  const action = useAction();
  const recorder = useRecorder(action);
  const draft = useDraft(id);
  const memo = useAppSelector(state => selectMemo(state, draft.memoId ?? ''));
  const phase = useAppSelector(state => selectRecordingPhase(state, id));
  const hasTake = useAppSelector(state => selectHasTake(state, id));
  const isHandlingTouch = useAppSelector(selectIsHandlingTouch);
  const [failedSaves, setFailedSaves] = useState(0);
  const [isTyping, setIsTyping] = useState(textOf(draft, memo) !== null);
  const isAllowed = useMicrophonePermission(!isTyping && !draft.audioPath);

  function getStage(): Stage {
    if (phase !== 'idle') return phase;
    if (draft.audioPath) return 'recorded';
    if (isTyping) return 'typing';
    return isAllowed ? 'ready' : 'denied';
  }

  // In Label several, the tag label and date are settings for the batch, not unsaved work.
  const hasUnsavedWork = hasTake || (!isBatch && hasEditedDetails(draft, memo));
  useEffect(() => {
    if (!hasUnsavedWork) return;
    dispatch(editingStarted());
    return () => void dispatch(editingEnded());
  }, [dispatch, hasUnsavedWork]);

  // A field that closes with its screen reports no blur.
  useEffect(() => () => void dispatch(fieldFocusChanged(false)), [dispatch]);

  const leave = useLeaveGuard(hasUnsavedWork, async () => {
    await recorder.stopAndAnnounce();
    if (!(await askUser(services, 'discardDraft'))) return false;
    await dispatch(discardDraft(id));
    return true;
  });

  return {
    draft,
    memo,
    details: detailsOf(draft, memo),
    stage: getStage(),
    isRecording: phase !== 'idle',
    hasTake,
    recorder,
    action,
    failedSaves,
    leave,
    typeInstead: () => setIsTyping(true),
    speakInstead() {
      setIsTyping(false);
      dispatch(draftEdited({ id, changes: { text: null, textLang: null } }));
    },
    setIsFieldFocused: isFocused => dispatch(fieldFocusChanged(isFocused)),
    editText(text) {
      const textLang = services.i18n.language;
      dispatch(draftEdited({ id, changes: { text, textLang } }));
    },
    editDetails(changes) {
      const details = { ...draft.details, ...changes };
      dispatch(draftEdited({ id, changes: { details } }));
    },
    async save(thunk) {
      if (action.isRunning || isHandlingTouch) return undefined;
      const result = await action.run(thunk);
      if (!result) setFailedSaves(count => count + 1);
      return result;
    },
  };
}
