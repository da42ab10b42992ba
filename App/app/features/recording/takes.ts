import { v4 as uuid } from 'uuid';

import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import type { AppThunk } from '@app/redux/store';
import {
  audioFile,
  audioFolder,
  removeAudio,
} from '@app/features/memos/audioFiles';
import { AppError, failAs } from '@app/errors';
import { formatDuration } from '@app/i18n/formats';
import type { FileService } from '@app/services/files';

import { getDraft, storeDraft } from './drafts';
import {
  draftEdited,
  microphoneChanged,
  selectDraft,
  selectIsMicrophoneInUse,
  selectMicrophone,
} from './slice';

export type Ending = 'stopped' | 'limitReached' | 'interrupted';

/** Twice what the longest take needs. */
const ROOM_FOR_A_TAKE = MAX_UPLOAD_BYTES;

async function checkRoom(files: FileService): Promise<void> {
  if ((await files.freeBytes()) < ROOM_FOR_A_TAKE)
    throw new AppError('diskFull');
}

function releaseMicrophone(): AppThunk<void> {
  return (dispatch, _getState, { speaker }) => {
    speaker.unmute();
    dispatch(microphoneChanged({ phase: 'closed', draftId: null }));
  };
}

function openMicrophone(draftId: string): AppThunk {
  return async (dispatch, getState, { files, i18n, recorder, speaker }) => {
    await checkRoom(files);
    const openTake = `${uuid()}.m4a`;
    await files.makeFolder(audioFolder(files));
    await dispatch(storeDraft(draftId, { openTake }));
    await speaker.muteAfter(i18n.t('record.starting'));
    // Going on would put a moment of silence in place of an earlier take.
    if (selectMicrophone(getState(), draftId) === 'calledOff')
      throw new AppError('recordingFailed');
    await recorder.start(audioFile(files, openTake));
  };
}

export function startTake(draftId: string): AppThunk {
  return async (dispatch, getState, { queues }) => {
    if (selectIsMicrophoneInUse(getState())) return;
    dispatch(microphoneChanged({ phase: 'opening', draftId }));

    await queues.microphone(async () => {
      try {
        await dispatch(openMicrophone(draftId)).catch(
          failAs('recordingFailed'),
        );
        dispatch(microphoneChanged({ phase: 'open', draftId }));
      } catch (error) {
        dispatch(releaseMicrophone());
        throw error;
      }
    });
  };
}

/** Makes the file that is being recorded the draft's take. */
function closeMicrophone(draftId: string, take: string): AppThunk {
  return async (dispatch, _getState, { files, recorder }) => {
    try {
      // A recorder that fails to stop may still have closed its file.
      const durationMs = await recorder
        .stop()
        .catch(() => recorder.measure(audioFile(files, take)));
      if (!durationMs) {
        await checkRoom(files);
        throw new AppError('recordingFailed');
      }
      dispatch(
        draftEdited({
          id: draftId,
          audioPath: take,
          durationMs: Math.round(durationMs),
          openTake: null,
        }),
      );
    } finally {
      dispatch(releaseMicrophone());
    }
  };
}

/**
 * Stops without a sound and keeps the take. An earlier take goes only once the
 * new one is stored. Resolves false if nothing was being recorded.
 */
export function stopTake(draftId: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { files, queues }) =>
    queues.microphone(async () => {
      const before = selectDraft(getState(), draftId);
      const isOpen = selectMicrophone(getState(), draftId) === 'open';
      if (!before?.openTake || !isOpen) return false;

      await dispatch(closeMicrophone(draftId, before.openTake));
      await dispatch(storeDraft(draftId));
      if (before.audioPath) await removeAudio(files, [before.audioPath]);
      return true;
    });
}

/** Stops, keeps the take and tells the user why it ended. */
export function endTake(draftId: string, ending: Ending): AppThunk {
  return async (dispatch, getState, { i18n, nfc, speaker }) => {
    const phase = selectMicrophone(getState(), draftId);
    if (phase === 'closed') return;
    if (phase === 'opening')
      dispatch(microphoneChanged({ phase: 'calledOff', draftId }));

    // Label several listens for a tag as long as the microphone is open.
    const wasRecording = await dispatch(stopTake(draftId)).finally(() =>
      nfc.cancel(),
    );
    if (!wasRecording) return;

    const { durationMs } = getDraft(getState(), draftId);
    const length = formatDuration(durationMs, i18n);
    speaker.cue('stopped');
    speaker.announce(i18n.t(`record.${ending}`, { length }));
  };
}
