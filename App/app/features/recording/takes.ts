import { v4 as uuid } from 'uuid';

import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import {
  audioFile,
  audioFolder,
  removeAudio,
} from '@app/features/memos/audioFiles';
import type { AppThunk } from '@app/hooks/store';
import { failAs, Failure } from '@app/i18n/failure';

import { getDraft, storeDraft } from './drafts';
import {
  draftEdited,
  microphoneChanged,
  selectDraft,
  selectMicrophone,
} from './slice';

/** Twice what the longest take needs. */
const ROOM_FOR_A_TAKE = MAX_UPLOAD_BYTES;

function releaseMicrophone(): AppThunk<void> {
  return (dispatch, _getState, { keepAwake, speaker }) => {
    keepAwake.set(false);
    speaker.unmute();
    dispatch(microphoneChanged('closed'));
  };
}

function openMicrophone(draftId: string): AppThunk {
  return async (
    dispatch,
    _getState,
    { files, i18n, keepAwake, recorder, speaker },
  ) => {
    if ((await files.freeBytes()) < ROOM_FOR_A_TAKE)
      throw new Failure('diskFull');

    const openTake = `${uuid()}.m4a`;
    await files.makeFolder(audioFolder(files));
    await dispatch(storeDraft(draftId, { openTake }));
    keepAwake.set(true);
    await speaker.muteAfter(i18n.t('record.starting'));
    await recorder.start(audioFile(files, openTake));
  };
}

export function startTake(draftId: string): AppThunk {
  return async (dispatch, getState, { queues }) => {
    if (selectMicrophone(getState()) !== 'closed') return;
    dispatch(microphoneChanged('opening'));

    await queues.microphone(async () => {
      try {
        await dispatch(openMicrophone(draftId)).catch(
          failAs('recordingFailed'),
        );
        dispatch(microphoneChanged('open'));
      } catch (error) {
        dispatch(releaseMicrophone());
        throw error;
      }
    });
  };
}

/**
 * Closes the microphone and keeps the take. An earlier take goes only once the
 * new one is stored. Resolves false if nothing was being recorded.
 */
export function stopTake(draftId: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { files, queues, recorder, speaker }) =>
    queues.microphone(async () => {
      const openTake = selectDraft(getState(), draftId)?.openTake;
      if (!openTake || selectMicrophone(getState()) !== 'open') return false;

      const earlierTake = getDraft(getState(), draftId).audioPath;
      const durationMs = await recorder
        .stop()
        .catch(() => recorder.measure(audioFile(files, openTake)))
        .catch(() => null);
      if (durationMs) {
        dispatch(
          draftEdited({
            id: draftId,
            audioPath: openTake,
            durationMs: Math.round(durationMs),
            openTake: null,
          }),
        );
      }
      dispatch(releaseMicrophone());
      if (!durationMs) throw new Failure('recordingFailed');

      speaker.cue('stopped');
      await dispatch(storeDraft(draftId));
      if (earlierTake) await removeAudio(files, [earlierTake]);
      return true;
    });
}
