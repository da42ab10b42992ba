import type { AppStore } from '@app/redux/store';
import type { Services } from '@app/services';
import type { Unsubscribe } from '@app/services/subscription';

import { eventsTaken, selectUsageEvents } from './slice';

/** Batches keep the moment of each scan from the server. */
const REPORT_EVERY_MS = 60_000;

export default function reportUsage(
  store: AppStore,
  { api, lifecycle }: Services,
): Unsubscribe {
  function report(): void {
    const events = selectUsageEvents(store.getState());
    if (events.length === 0) return;
    store.dispatch(eventsTaken());
    // Counts are not worth keeping on the phone for another try.
    api.reportUsage(events).catch(() => {});
  }

  const timer = setInterval(report, REPORT_EVERY_MS);
  const unsubscribe = lifecycle.onChange(
    appState => appState === 'background' && report(),
  );
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
