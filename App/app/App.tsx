import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { QueryClientProvider } from '@tanstack/react-query';

import createRouter, { type StackRouter } from '@app/navigation/createRouter';
import RootNavigator from '@app/navigation/RootNavigator';
import createRuntime, { type Runtime } from '@app/redux/createRuntime';
import CrashBoundary from '@app/components/CrashBoundary';
import DoubleTapProvider from '@app/components/DoubleTapProvider';
import createQueryClient from '@app/api/createQueryClient';
import { DARK_THEME, LIGHT_THEME } from '@app/theme/themes';
import type { DeviceServices } from '@app/services';
import { ServicesContext } from '@app/services/context';

type Props = { services: DeviceServices };

type AppRuntime = Runtime & { router: StackRouter };

const runtimes = new WeakMap<DeviceServices, AppRuntime>();

/**
 * Android mounts the app again when it rebuilds its activity, as for a new text
 * size. With two stores, an upload that ends in the old one would store a stale memo.
 */
function getRuntime(device: DeviceServices): AppRuntime {
  let runtime = runtimes.get(device);
  if (!runtime) {
    const router = createRouter();
    runtime = { ...createRuntime(device, router), router };
    runtimes.set(device, runtime);
  }
  return runtime;
}

function App({ services: device }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [queryClient] = useState(createQueryClient);
  const { router, services, start, store } = getRuntime(device);

  useEffect(start, [start]);

  return (
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
                <StatusBar
                  barStyle={isDark ? 'light-content' : 'dark-content'}
                />
                <DoubleTapProvider>
                  <CrashBoundary onCrash={services.crashReports.report}>
                    <RootNavigator router={router} />
                  </CrashBoundary>
                </DoubleTapProvider>
              </PaperProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </ServicesContext>
    </StoreProvider>
  );
}

export default App;
