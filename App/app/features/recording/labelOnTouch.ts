import { isFreeTag } from '@tapeko/data/tags/intendedTag';
import { targetOf } from '@tapeko/data/tags/target';

import { awaitTag } from '@app/features/tags/holdTag';
import { withSecondHold } from '@app/features/tags/writeLink';
import type { AppThunk } from '@app/hooks/store';
import { Failure, type FailureReason, reasonOf } from '@app/i18n/failure';
import type { HeldTag } from '@app/services/nfc';

import { writeIfBlank } from './saveDraft';
import { selectMicrophone } from './slice';
import { stopTake } from './takes';

const WORTH_WAITING_ON: FailureReason[] = ['timeout', 'readFailed', 'notBlank'];

function stopAndSave(draftId: string, held: HeldTag): AppThunk {
  return async (dispatch, _getState, { build, speaker }) => {
    const target = targetOf(held.tag, build.linkOrigin);
    if (target.obstacle || !isFreeTag(target, null)) {
      // The microphone is open, so this cue is only felt.
      speaker.cue('failed');
      throw new Failure('notBlank');
    }
    // No cue yet: it would make the user lift the phone before the write.
    await dispatch(stopTake(draftId));
    await dispatch(writeIfBlank(draftId, held));
  };
}

function saveToFirstBlankTag(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    const isRecording = (): boolean =>
      selectMicrophone(getState(), draftId) === 'open';

    while (isRecording()) {
      try {
        return await dispatch(
          awaitTag('scan', held => dispatch(stopAndSave(draftId, held))),
        );
      } catch (error) {
        if (!isRecording() || !WORTH_WAITING_ON.includes(reasonOf(error)))
          throw error;
      }
    }
    throw new Failure('cancelled');
  };
}

/**
 * Listens while the user speaks: touching a blank tag ends the take and saves
 * it. Rejects as `cancelled` if the take ends another way. Only for phones that
 * read tags without a sheet.
 */
export default function labelOnTouch(draftId: string): AppThunk {
  return dispatch =>
    dispatch(
      withSecondHold(saveToFirstBlankTag(draftId), held =>
        dispatch(writeIfBlank(draftId, held)),
      ),
    );
}
