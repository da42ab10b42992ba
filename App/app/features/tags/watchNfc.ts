import type { AppThunk } from '@app/redux/store';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { availabilityChanged } from './slice';

/** Keeps the store told whether NFC is on. */
export default function watchNfc(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { lifecycle, logger, nfc }) => {
    async function checkAvailability(): Promise<void> {
      try {
        dispatch(availabilityChanged(await nfc.getAvailability()));
      } catch (error) {
        // The Scan button stays, and a scan reports the cause.
        logger('nfc').warn('Whether NFC is on is unknown', error);
      }
    }

    void checkAvailability();
    return combineUnsubscribes(
      nfc.onAvailabilityChange(availability =>
        dispatch(availabilityChanged(availability)),
      ),
      lifecycle.onChange(appState => {
        if (appState === 'active') void checkAvailability();
      }),
    );
  };
}
