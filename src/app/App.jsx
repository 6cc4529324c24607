import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { AppTheme } from './AppTheme';
import { CrashBoundary } from './CrashBoundary';
import { FailureScreen } from './FailureScreen';
import { RootStack } from './navigation/RootStack';
import { useStartup } from './useStartup';

export function App({ services }) {
  const { database, error, retryStartup } = useStartup(services);
  const isStartupFinished = Boolean(database || error);

  useEffect(() => {
    if (isStartupFinished) SplashScreen.hide();
  }, [isStartupFinished]);

  if (!isStartupFinished) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppTheme>
          {error ? (
            <FailureScreen kind="startup" error={error} onRetry={retryStartup} />
          ) : (
            <CrashBoundary>
              <AppProviders services={services} database={database}>
                <RootStack />
              </AppProviders>
            </CrashBoundary>
          )}
        </AppTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
