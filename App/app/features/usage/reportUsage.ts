import type { AppThunk } from '@app/redux/store';
import { sendUsageEvents } from '@app/api/usage';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { eventsCleared, selectUsageEvents } from './slice';

/** Events are sent in batches, so that the server never learns when a tag was scanned. */
const REPORT_INTERVAL_MS = 60_000;

export default function reportUsage(): AppThunk<Unsubscribe> {
  return (dispatch, getState, services) => {
    async function report(): Promise<void> {
      const events = selectUsageEvents(getState());
      if (events.length === 0) return;
      dispatch(eventsCleared());
      try {
        await sendUsageEvents(services, events);
      } catch (error) {
        // Counts are not worth keeping on the phone for another try.
        services.logger('usage').warn('Usage counts were dropped', error);
      }
    }

    const timer = setInterval(report, REPORT_INTERVAL_MS);
    return combineUnsubscribes(
      () => clearInterval(timer),
      services.lifecycle.onChange(appState => {
        if (appState === 'background') void report();
      }),
    );
  };
}
