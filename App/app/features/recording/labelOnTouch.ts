import { isFreeTag } from '@tapeko/data/tags/intendedTag';
import { type TagTarget, targetOf } from '@tapeko/data/tags/target';

import type { AppThunk } from '@app/redux/store';
import { awaitTag } from '@app/features/tags/holdTag';
import { withSecondHold } from '@app/features/tags/writeLink';
import { AppError, type ErrorCode, getErrorCode } from '@app/errors';
import type { HeldTag } from '@app/services/nfc';

import { writeIfBlank } from './saveDraft';
import { selectMicrophone } from './slice';
import { stopTake } from './takes';

/** Gets the words for why a touched tag was not written. */
type OnSkip = (explanation: string) => void;

const WORTH_WAITING_ON: ErrorCode[] = ['timeout', 'readFailed', 'notBlank'];

function reasonToSkip(target: TagTarget): 'used' | 'unusable' | null {
  if (!isFreeTag(target, null)) return 'used';
  return target.obstacle ? 'unusable' : null;
}

function stopAndSave(draftId: string, held: HeldTag, onSkip: OnSkip): AppThunk {
  return async (dispatch, _getState, { build, i18n, speaker }) => {
    const reason = reasonToSkip(targetOf(held, build.linkOrigin));
    if (reason) {
      // The microphone is open, so this cue is only felt.
      speaker.cue('failed');
      onSkip(i18n.t(`several.skipped.${reason}`));
      throw new AppError('notBlank');
    }
    // No cue yet: it would make the user lift the phone before the write.
    await dispatch(stopTake(draftId));
    await dispatch(writeIfBlank(draftId, held));
  };
}

function saveToFirstBlankTag(draftId: string, onSkip: OnSkip): AppThunk {
  return async (dispatch, getState) => {
    const isRecording = (): boolean =>
      selectMicrophone(getState(), draftId) === 'open';

    while (isRecording()) {
      try {
        return await dispatch(
          awaitTag('scan', held =>
            dispatch(stopAndSave(draftId, held, onSkip)),
          ),
        );
      } catch (error) {
        if (!isRecording() || !WORTH_WAITING_ON.includes(getErrorCode(error)))
          throw error;
      }
    }
    throw new AppError('cancelled');
  };
}

/**
 * Listens while the user speaks: touching a blank tag ends the take and saves
 * it. Rejects as `cancelled` if the take ends another way. Only for phones that
 * read tags without a sheet.
 */
export default function labelOnTouch(
  draftId: string,
  onSkip: OnSkip,
): AppThunk {
  return async (dispatch, _getState, { speaker }) => {
    const explanations = new Set<string>();

    function noteSkip(explanation: string): void {
      explanations.add(explanation);
      onSkip(explanation);
    }

    try {
      await dispatch(
        withSecondHold(saveToFirstBlankTag(draftId, noteSkip), held =>
          dispatch(writeIfBlank(draftId, held)),
        ),
      );
    } finally {
      // Said any sooner, it would be in the take or come during the write.
      for (const explanation of explanations) speaker.announce(explanation);
    }
  };
}
