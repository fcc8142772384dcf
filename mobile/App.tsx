import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashScreen } from './src/components/Feedback/CrashScreen';
import { ToastOverlay } from './src/components/Feedback/ToastOverlay';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services/deviceServices';
import { ServicesContext } from './src/services/servicesContext';
import { createAppStore } from './src/store/createAppStore';
import { startApp } from './src/store/lifecycle';
import { ThemeProvider } from './src/theme/ThemeProvider';

interface AppProps {
  services: DeviceServices;
  apiUrl: string;
}

export function App({ services, apiUrl }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services, apiUrl));
  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={services.crashReports.reportError}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastOverlay />
            </ThemeProvider>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
