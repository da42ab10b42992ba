import createRuntime, { type Runtime } from '@app/redux/createRuntime';
import type { Screens } from '@app/routes';
import type { DeviceServices } from '@app/services';
import type { Unsubscribe } from '@app/services/subscription';

export type HeadlessApp = Omit<Runtime, 'start'> & { stop: Unsubscribe };

/** Starts the whole app but for its screens, for fault tests and benchmarks. */
export default function startHeadless(
  services: DeviceServices,
  showScanResult: Screens['showScanResult'] = () => {},
): HeadlessApp {
  const { store, tools, start } = createRuntime(services, {
    showScanResult,
    open() {},
    close() {},
    isOnTop: () => false,
    async whenClosed() {},
  });
  return { store, tools, stop: start() };
}
