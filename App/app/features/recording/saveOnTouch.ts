import {
  type Draft,
  isReplacement,
  memoFromDraft,
  memoIdOf,
} from '@tapeko/data/memos/draft';
import { isTagOfMemo } from '@tapeko/data/tags/intendedTag';
import type { Tag } from '@tapeko/data/tags/tag';

import type { AppThunk } from '@app/redux/store';
import { getDraft } from '@app/features/memos/draftsSlice';
import { getMemo } from '@app/features/memos/slice';
import { tagScanEvent } from '@app/features/tags/scanEvents';
import { AppError } from '@app/errors';
import type { HeldTag } from '@app/services/nfc';

import { saveDraft, saveOverChangedTag, writeToScannedTag } from './saveDraft';
import { selectSessionEndedAt } from './slice';
import {
  isEditingDetails,
  type TouchOutcome,
  waitForTouches,
} from './waitForTouches';

/** Pressing Stop can itself nudge the phone against the tag. */
const AFTER_STOP_MS = 1000;

/** On Record, touching the draft's own tag does what Save does. Resolves the memo's id. */
export default function saveOnTouch(
  draftId: string,
  signal: AbortSignal,
): AppThunk<Promise<string | null>> {
  return (dispatch, getState, services) => {
    const { build, i18n, router, scans, speaker } = services;

    /** For a draft that writes no tag: a replacement, or a new memo on a locked tag. */
    function willPlayDraft(tag: Tag, draft: Draft): boolean {
      const memo = isReplacement(draft)
        ? getMemo(getState(), memoIdOf(draft))
        : memoFromDraft(draft, new Date());
      return isTagOfMemo(tag, memo, build.linkOrigin);
    }

    async function whileHeld(tag: HeldTag): Promise<TouchOutcome> {
      // A bank card in the phone's case is not a touch.
      if (tag.access === 'unsupported') return 'ignored';

      const draft = getDraft(getState(), draftId);
      const { isSilent, memoId, scannedTag } = draft;
      const hasOwnTag = memoId !== null || scannedTag !== null;
      const mayBeAccidental =
        Date.now() - selectSessionEndedAt(getState()) < AFTER_STOP_MS ||
        scans.isDuplicateScan(tagScanEvent(tag)) ||
        isEditingDetails(getState(), router);
      if (!hasOwnTag || mayBeAccidental) {
        // If nothing were said, the user would think that the touch had saved.
        speaker.announce(i18n.t('record.saveFirst'));
        return 'ignored';
      }

      if (memoId && !willPlayDraft(tag, draft))
        throw new AppError('differentTag');
      if (isSilent) throw new AppError('silentTake');
      if (memoId) return 'read';
      const wasWritten = await dispatch(writeToScannedTag(draftId, tag));
      return wasWritten ? 'written' : 'read';
    }

    /** The tag needs no write, or another app has changed it since its scan. */
    async function afterRead(tag: Tag): Promise<string | null> {
      const draft = getDraft(getState(), draftId);
      const isSaved = draft.memoId
        ? await dispatch(saveDraft(draftId))
        : await dispatch(saveOverChangedTag(draftId, tag));
      return isSaved ? memoIdOf(draft) : null;
    }

    return dispatch(waitForTouches(draftId, signal, { whileHeld, afterRead }));
  };
}
