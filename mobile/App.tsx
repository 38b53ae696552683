import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/common';
import { type Device, DeviceProvider } from './src/device';
import { ServicesContext } from './src/hooks/useServices';
import { usePreferences } from './src/hooks/useStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import { openServices, type Services } from './src/services/services';
import { AppThemeProvider } from './src/theme';

function ThemedApp(): ReactElement {
  const { theme, digits } = usePreferences();
  return (
    <AppThemeProvider mode={theme} digits={digits}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </SafeAreaProvider>
    </AppThemeProvider>
  );
}

export function App({ device, apiUrl }: { device: Device; apiUrl: string }): ReactElement | null {
  const [services, setServices] = useState<Services>();
  useEffect(() => void openServices(device, apiUrl).then(setServices), [device, apiUrl]);
  useEffect(() => services?.start(), [services]);
  if (!services) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <DeviceProvider device={device}>
        <ServicesContext value={services}>
          <Provider store={services.store}>
            <ThemedApp />
          </Provider>
        </ServicesContext>
      </DeviceProvider>
    </GestureHandlerRootView>
  );
}
