import type { AppStore } from '@app/redux/store';
import type { Services } from '@app/services';
import type { NfcAvailability } from '@app/services/nfc';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { availabilityChanged } from './slice';

export default function watchNfc(
  { dispatch }: AppStore,
  { lifecycle, nfc }: Services,
): Unsubscribe {
  function note(availability: NfcAvailability): void {
    dispatch(availabilityChanged(availability));
  }

  function check(): void {
    // Without an answer the Scan button stays, and a scan reports the cause.
    nfc.getAvailability().then(note, () => {});
  }

  check();
  return combineUnsubscribes(
    nfc.onAvailabilityChange(note),
    lifecycle.onChange(appState => appState === 'active' && check()),
  );
}
