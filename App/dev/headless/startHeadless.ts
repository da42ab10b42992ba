import createRuntime, { type Runtime } from '@app/redux/createRuntime';
import type { Router } from '@app/routes';
import type { DeviceServices } from '@app/services';
import type { Unsubscribe } from '@app/services/subscription';

export type HeadlessApp = Omit<Runtime, 'start'> & { stop: Unsubscribe };

/** Starts the whole app but for its screens, for fault tests and benchmarks. */
export default function startHeadless(
  device: DeviceServices,
  showScanResult: Router['showScanResult'] = () => {},
): HeadlessApp {
  const { store, services, start } = createRuntime(device, {
    showScanResult,
    open() {},
    close() {},
    isOnTop: () => false,
    async whenClosed() {},
  });
  return { store, services, stop: start() };
}
