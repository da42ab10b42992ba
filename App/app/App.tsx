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

import createScreens from '@app/navigation/createScreens';
import RootNavigator from '@app/navigation/RootNavigator';
import createRuntime from '@app/redux/createRuntime';
import CrashBoundary from '@app/components/CrashBoundary';
import createQueryClient from '@app/api/createQueryClient';
import { ToolsContext } from '@app/hooks/useTools';
import { DARK_THEME, LIGHT_THEME } from '@app/theme/themes';
import type { DeviceServices } from '@app/services';

type Props = { services: DeviceServices };

function App({ services }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [screens] = useState(createScreens);
  const [queryClient] = useState(createQueryClient);
  const [{ store, tools, start }] = useState(() =>
    createRuntime(services, screens),
  );

  useEffect(start, [start]);

  return (
    <StoreProvider store={store}>
      <ToolsContext value={tools}>
        <I18nextProvider i18n={tools.i18n}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
                <StatusBar
                  barStyle={isDark ? 'light-content' : 'dark-content'}
                />
                <CrashBoundary onCrash={services.crashReports.report}>
                  <RootNavigator screens={screens} />
                </CrashBoundary>
              </PaperProvider>
            </SafeAreaProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </ToolsContext>
    </StoreProvider>
  );
}

export default App;
