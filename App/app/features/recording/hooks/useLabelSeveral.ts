import { useState } from 'react';

import type { Draft } from '@tapeko/data/memos/draft';

import { selectMemo } from '@app/features/memos/slice';
import { type AppThunk, useAppDispatch } from '@app/hooks/store';
import useAction from '@app/hooks/useAction';
import useTools from '@app/hooks/useTools';

import { beginDraft } from '../drafts';
import labelOnTouch from '../labelOnTouch';
import { saveDraft } from '../saveDraft';
import { draftEdited } from '../slice';
import { type RecordStage, stageOf } from '../stage';
import { startTake, stopTake } from '../takes';
import useDraft from './useDraft';
import useDraftOnScreen from './useDraftOnScreen';
import useMicrophoneAccess from './useMicrophoneAccess';
import useTake from './useTake';

type LabelSeveral = {
  draft: Draft;
  stage: RecordStage;
  error: string | null;
  savedCount: number;
  edit(changes: Partial<Draft>): void;
  record(): void;
  stop(): void;
  save(): void;
};

export default function useLabelSeveral(firstDraftId: string): LabelSeveral {
  const dispatch = useAppDispatch();
  const { i18n, nfc, speaker } = useTools();
  const action = useAction();
  const [draftId, setDraftId] = useState(firstDraftId);
  const [savedCount, setSavedCount] = useState(0);
  const draft = useDraft(draftId);
  const take = useTake(draftId, action.fail);
  const access = useMicrophoneAccess(true);
  const isEmpty = draft.audioPath === null;
  const hasUnsavedWork = take.isRecording || !isEmpty;
  useDraftOnScreen({
    draft,
    take,
    hasUnsavedWork,
    ignoresTags: hasUnsavedWork,
  });

  function moveOnIfSaved(): AppThunk<void> {
    return (_dispatch, getState) => {
      const memo = selectMemo(getState(), draftId);
      if (!memo) return;
      setDraftId(dispatch(beginDraft({ label: memo.label })));
      setSavedCount(savedCount + 1);
      speaker.confirm(i18n.t('several.savedNext', { number: savedCount + 1 }));
    };
  }

  async function record(): Promise<void> {
    if (!(await access.request())) return;
    await dispatch(startTake(draftId));
    if (nfc.reading === 'always') {
      // Not awaited, so that Stop can be pressed meanwhile.
      dispatch(labelOnTouch(draftId)).then(
        () => dispatch(moveOnIfSaved()),
        action.fail,
      );
    }
  }

  async function save(): Promise<void> {
    await dispatch(saveDraft(draftId));
    dispatch(moveOnIfSaved());
  }

  async function stopAndSave(): Promise<void> {
    nfc.cancel();
    if (await dispatch(stopTake(draftId))) await save();
  }

  return {
    draft,
    stage: stageOf({
      isRecording: take.isRecording,
      isEmpty,
      isDenied: access.isDenied,
    }),
    error: action.error,
    savedCount,
    edit: changes => dispatch(draftEdited({ ...changes, id: draftId })),
    record: take.steadied(() => action.run(record)),
    stop: take.steadied(() => action.run(stopAndSave)),
    save: take.steadied(() => action.run(save)),
  };
}
