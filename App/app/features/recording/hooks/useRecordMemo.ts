import { useState } from 'react';

import type { Draft } from '@tapeko/data/memos/draft';
import { hasContent, isSameContent, NO_CONTENT } from '@tapeko/data/memos/memo';

import { audioFile } from '@app/features/memos/audioFiles';
import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/library';
import { selectMemo } from '@app/features/memos/slice';
import { silenceOldCopies } from '@app/features/sharing/sendNearby';
import {
  type AppThunk,
  useAppDispatch,
  useAppSelector,
} from '@app/hooks/store';
import useAction from '@app/hooks/useAction';
import useSound from '@app/hooks/useSound';
import useTools from '@app/hooks/useTools';
import ask from '@app/i18n/ask';
import { Failure } from '@app/i18n/failure';

import { storeDraft } from '../drafts';
import { saveDraft, saveToAnotherTag } from '../saveDraft';
import { draftEdited } from '../slice';
import { type RecordStage, stageOf } from '../stage';
import { startTake } from '../takes';
import useDraft from './useDraft';
import useDraftOnScreen from './useDraftOnScreen';
import useMicrophoneAccess from './useMicrophoneAccess';
import useTake from './useTake';

type RecordMemo = {
  draft: Draft;
  stage: RecordStage;
  error: string | null;
  isListening: boolean;
  /** The draft was left from earlier, or a save did not go through. */
  isHeldUp: boolean;
  edit(changes: Partial<Draft>): void;
  record(): void;
  stop(): void;
  toggleListening(): void;
  save(): void;
  saveElsewhere(): void;
  keepForLater(): void;
};

/** A shorter take is quicker to say again than to be asked about. */
const LONG_TAKE_MS = 15_000;

const EMPTY = { ...NO_CONTENT, title: '', label: '' };

export default function useRecordMemo(draftId: string): RecordMemo {
  const dispatch = useAppDispatch();
  const { files, i18n, screens, speaker } = useTools();
  const action = useAction();
  const draft = useDraft(draftId);
  const take = useTake(draftId, action.fail);
  const sound = useSound(`draft/${draftId}`, action.fail);
  const isEmpty = draft.audioPath === null && draft.text === null;
  const access = useMicrophoneAccess(isEmpty);

  const memoId = draft.replaces ?? draftId;
  const saved = useAppSelector(state => selectMemo(state, memoId));
  const start = saved && !saved.deletedAt ? saved : EMPTY;
  const hasNewContent = hasContent(draft) && !isSameContent(draft, start);
  const hasNewNames =
    draft.title !== start.title || draft.label !== start.label;
  const hasUnsavedWork = take.isRecording || hasNewContent || hasNewNames;
  const leave = useDraftOnScreen({
    draft,
    take,
    hasUnsavedWork,
    ignoresTags: true,
  });
  const [isHeldUp, setIsHeldUp] = useState(hasNewContent);

  async function record(): Promise<void> {
    if (
      draft.durationMs > LONG_TAKE_MS &&
      !(await dispatch(ask('recordAgain')))
    )
      return;
    if (!(await access.request())) throw new Failure('microphoneDenied');
    await dispatch(startTake(draftId));
  }

  async function saveBy(
    saveThunk: (draftId: string) => AppThunk,
  ): Promise<void> {
    const isSaved = await action.run(async (_dispatch, getState) => {
      if (!hasContent(draft)) throw new Failure('nothingTyped');
      await dispatch(saveThunk(draftId));
      leave();
      screens.showScanResult('MemoDetail', { memoId });
      speaker.confirm(
        i18n.t('record.saved', {
          name: memoName(getMemo(getState(), memoId), i18n),
        }),
      );
    });
    if (isSaved) await dispatch(silenceOldCopies(memoId)).catch(action.fail);
    else setIsHeldUp(true);
  }

  return {
    draft,
    stage: stageOf({
      isRecording: take.isRecording,
      isEmpty,
      isDenied: access.isDenied,
    }),
    error: action.error,
    isListening: sound?.status === 'playing',
    isHeldUp: isHeldUp && hasNewContent && !take.isRecording,
    edit: changes => dispatch(draftEdited({ ...changes, id: draftId })),
    record: take.steadied(() => action.run(record)),
    stop: take.steadied(take.stop),
    toggleListening() {
      if (sound?.status === 'playing' || !draft.audioPath) speaker.stop();
      else
        speaker.play(`draft/${draftId}`, [
          { audio: audioFile(files, draft.audioPath) },
        ]);
    },
    save: take.steadied(() => saveBy(saveDraft)),
    saveElsewhere: () => saveBy(saveToAnotherTag),
    keepForLater: () =>
      action.run(() => dispatch(storeDraft(draftId)).then(leave)),
  };
}
