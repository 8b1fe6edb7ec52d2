import './global.css';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions } from '@/api/cachePersistence';
import { queryClient } from '@/api/queryClient';
import { CrashBoundary } from '@/components/CrashBoundary';
import { ToastHost } from '@/components/toasts';
import { useStartup } from '@/features/startup/useStartup';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ServicesContext, type Services } from '@/services/services';

export function App({ services }: { services: Services }): ReactNode {
  const isReady = useStartup(services);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}
              onSuccess={() => queryClient.invalidateQueries()}
            >
              <CrashBoundary onRecover={() => queryClient.clear()}>
                <AppNavigator />
              </CrashBoundary>
              <ToastHost />
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
