import type { Unsubscribe } from '@app/services/subscription';
import type { LifecycleService } from '@app/services/system';

/**
 * Calls the listener when the app returns from the background. An iPhone's app
 * also turns active after each scan sheet, which does not count.
 */
export default function onAppResume(
  lifecycle: LifecycleService,
  listener: () => void,
): Unsubscribe {
  let wasInBackground = false;
  return lifecycle.onChange(appState => {
    if (appState === 'inactive') return;
    if (appState === 'active' && wasInBackground) listener();
    wasInBackground = appState === 'background';
  });
}
