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

import createRouter from '@app/navigation/createRouter';
import RootNavigator from '@app/navigation/RootNavigator';
import createRuntime from '@app/redux/createRuntime';
import CrashBoundary from '@app/components/CrashBoundary';
import DoubleTapProvider from '@app/components/DoubleTapProvider';
import createQueryClient from '@app/api/createQueryClient';
import { DARK_THEME, LIGHT_THEME } from '@app/theme/themes';
import type { DeviceServices } from '@app/services';
import { ServicesContext } from '@app/services/context';

type Props = { services: DeviceServices };

function App({ services: device }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [router] = useState(createRouter);
  const [queryClient] = useState(createQueryClient);
  const [{ store, services, start }] = useState(() =>
    createRuntime(device, router),
  );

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
