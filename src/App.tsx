import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { StorageErrorFrame } from '@/components/StorageErrorFrame';
import { ToastHost } from '@/components/ToastHost';
import { SettingsThemeProvider } from '@/features/settings/components/SettingsThemeProvider';
import { BackgroundSync } from '@/lifecycle/BackgroundSync';
import { StartupGate } from '@/lifecycle/StartupGate';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SettingsThemeProvider>
            <StartupGate>
              <ErrorBoundary>
                <BackgroundSync />
                <StorageErrorFrame>
                  <RootNavigator />
                </StorageErrorFrame>
              </ErrorBoundary>
              <ToastHost />
            </StartupGate>
          </SettingsThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
