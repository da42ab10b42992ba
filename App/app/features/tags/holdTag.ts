import type { AppThunk } from '@app/redux/store';
import { AppError, describeError, getErrorCode } from '@app/errors';
import type { ScanPurpose } from '@app/routes';
import type { HeldTag } from '@app/services/nfc';

import { noteTouch, sightingOfTag } from './sighting';

export type TagWork<Result> = (held: HeldTag) => Promise<Result>;

/** Waits for a tag and works on it in one NFC session, with no sheet of ours. */
export function awaitTag<Result>(
  purpose: ScanPurpose,
  work: TagWork<Result>,
): AppThunk<Promise<Result>> {
  // To someone who is saving, a tag that slips while being read is a failed write.
  function forPurpose(error: unknown): unknown {
    const isFailedWrite =
      purpose !== 'scan' && getErrorCode(error) === 'readFailed';
    return isFailedWrite ? new AppError('writeFailed') : error;
  }

  return async (dispatch, _getState, { i18n, nfc }) => {
    const texts = {
      prompt: i18n.t(`scanSheet.${purpose}`),
      describeError: (error: unknown) => describeError(forPurpose(error), i18n),
    };
    try {
      return await nfc.runSession(texts, held =>
        work(held).finally(() => dispatch(noteTouch(sightingOfTag(held)))),
      );
    } catch (error) {
      throw forPurpose(error);
    }
  };
}

/** Silences the app and, where the system brings none, shows the scan sheet. */
export function underScanSheet<Result>(
  purpose: ScanPurpose,
  task: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, { i18n, nfc, router, speaker }) => {
    speaker.silence();
    if (nfc.reading === 'systemSheet') return task();

    router.open('ScanSheet', { purpose });
    speaker.announce(i18n.t(`scanSheet.${purpose}`));
    try {
      return await task();
    } finally {
      router.close('ScanSheet');
    }
  };
}

/** Asks the user to hold a tag, and works on it. */
export function holdTag<Result>(
  purpose: ScanPurpose,
  work: TagWork<Result>,
): AppThunk<Promise<Result>> {
  return dispatch =>
    dispatch(underScanSheet(purpose, () => dispatch(awaitTag(purpose, work))));
}
