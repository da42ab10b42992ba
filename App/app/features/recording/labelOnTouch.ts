import { isFreeTag } from '@tapeko/data/tags/intendedTag';
import { targetOf } from '@tapeko/data/tags/target';

import { awaitTag } from '@app/features/tags/holdTag';
import { holdTagToWrite } from '@app/features/tags/writeLink';
import type { AppThunk } from '@app/hooks/store';
import { type FailureReason, reasonOf } from '@app/i18n/failure';
import type { HeldTag } from '@app/services/nfc';

import { saveToHeldTag } from './saveDraft';
import { selectMicrophone } from './slice';
import { stopTake } from './takes';

const WORTH_WAITING_ON: FailureReason[] = ['timeout', 'readFailed'];

function stopAndSaveIfBlank(draftId: string, held: HeldTag): AppThunk {
  return async (dispatch, _getState, { build, speaker }) => {
    const target = targetOf(held.tag, build.linkOrigin);
    // The microphone is open, so this cue is only felt.
    if (target.obstacle || !isFreeTag(target, null))
      return speaker.cue('failed');

    await dispatch(stopTake(draftId));
    await dispatch(saveToHeldTag(draftId, held));
  };
}

/**
 * Listens while the user speaks: touching a blank tag ends the take and saves
 * it. Only for phones that read tags without a sheet. `nfc.cancel()` ends it.
 */
export default function labelOnTouch(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    const isRecording = (): boolean => selectMicrophone(getState()) === 'open';

    while (isRecording()) {
      try {
        await dispatch(
          awaitTag('scan', held => dispatch(stopAndSaveIfBlank(draftId, held))),
        );
      } catch (error) {
        if (reasonOf(error) === 'touchAgain') {
          return dispatch(
            holdTagToWrite('confirm', held =>
              dispatch(saveToHeldTag(draftId, held)),
            ),
          );
        }
        if (!isRecording() || !WORTH_WAITING_ON.includes(reasonOf(error)))
          throw error;
      }
    }
  };
}
