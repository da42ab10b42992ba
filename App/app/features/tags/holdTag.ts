import type { AppThunk } from '@app/hooks/store';
import { describeError, Failure, reasonOf } from '@app/i18n/failure';
import type { HoldPurpose } from '@app/routes';
import type { HeldTag } from '@app/services/nfc';

import { noteTouch, sightingOfTag } from './sighting';

export type TagWork<Result> = (held: HeldTag) => Promise<Result>;

/** Waits for a tag and works on it in one NFC session, with no sheet of ours. */
export function awaitTag<Result>(
  purpose: HoldPurpose,
  work: TagWork<Result>,
): AppThunk<Promise<Result>> {
  // To someone who is saving, a tag that slips while being read is a failed write.
  function forPurpose(error: unknown): unknown {
    const isFailedWrite =
      purpose !== 'scan' && reasonOf(error) === 'readFailed';
    return isFailedWrite ? new Failure('writeFailed') : error;
  }

  return async (dispatch, _getState, { i18n, nfc }) => {
    const texts = {
      prompt: i18n.t(`hold.${purpose}`),
      describeError: (error: unknown) => describeError(forPurpose(error), i18n),
    };
    try {
      return await nfc.withTag(texts, held =>
        work(held).finally(() => dispatch(noteTouch(sightingOfTag(held.tag)))),
      );
    } catch (error) {
      throw forPurpose(error);
    }
  };
}

/** Silences the app and, where the system brings none, shows the scan sheet. */
export function underScanSheet<Result>(
  purpose: HoldPurpose,
  task: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, { i18n, nfc, screens, speaker }) => {
    speaker.silence();
    if (nfc.reading === 'systemSheet') return task();

    screens.open('ScanSheet', { purpose });
    speaker.announce(i18n.t(`hold.${purpose}`));
    try {
      return await task();
    } finally {
      screens.close('ScanSheet');
    }
  };
}

/** Asks the user to hold a tag, and works on it. */
export function holdTag<Result>(
  purpose: HoldPurpose,
  work: TagWork<Result>,
): AppThunk<Promise<Result>> {
  return dispatch =>
    dispatch(underScanSheet(purpose, () => dispatch(awaitTag(purpose, work))));
}
