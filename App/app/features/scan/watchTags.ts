import { createAction } from '@reduxjs/toolkit';

import type { AppStartListening, AppThunk } from '@app/redux/store';
import { appReady, selectIsAppReady } from '@app/features/app/slice';
import { selectShouldIgnoreTags } from '@app/features/recording/slice';
import { linkScanEvent, tagScanEvent } from '@app/features/tags/scanEvents';
import type { ScanEvent } from '@app/services/scans';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { handleScan } from './scanTag';

/** A tag or link reached the app without the user pressing Scan. */
const scanArrived = createAction<ScanEvent>('scan/arrived');

export function watchTags(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { links, nfc }) =>
    combineUnsubscribes(
      nfc.onTag(tag => dispatch(scanArrived(tagScanEvent(tag)))),
      links.onUrl(url => dispatch(scanArrived(linkScanEvent(url)))),
    );
}

/** Handles the tag or link that launched the app. Android reports a tag as both. */
export function openLaunchTag(): AppThunk {
  return async (dispatch, _getState, { links, nfc }) => {
    const url = await links.takeLaunchUrl();
    if (url) dispatch(scanArrived(linkScanEvent(url)));
    const tag = await nfc.takeLaunchTag();
    if (tag) dispatch(scanArrived(tagScanEvent(tag)));
    void nfc.start();
  };
}

export function addScanListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: scanArrived,
    async effect({ payload: scan }, listener) {
      const { scans } = listener.extra;
      // A bank card in the phone's case is not a scan.
      if (scan.tag?.access === 'unsupported') return;
      if (scans.isPaused() || selectShouldIgnoreTags(listener.getState()))
        return;

      // While the app launches, only the latest scan waits to be handled.
      listener.cancelActiveListeners();
      if (!selectIsAppReady(listener.getState()))
        await listener.take(appReady.match);

      const isDuplicate = scans.isDuplicateScan(scan);
      scans.rememberScan(scan);
      if (!isDuplicate) await listener.dispatch(handleScan(scan));
    },
  });
}
