import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BackgroundTasks } from './BackgroundTasks';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { AppLockGate } from '../features/appLock/components/AppLockGate';
import { BackupProvider } from '../features/backup/components/BackupProvider';
import { DialogLayer } from '../shared/components/DialogLayer';
import { ToastLayer } from '../shared/components/ToastLayer';
import { ServicesContext } from '../shared/hooks/useServices';
import { connectQueryClient, createQueryClient } from '../shared/lib/queryClient';

export function AppProviders({ services, database, children }) {
  const servicesWithDatabase = useMemo(() => ({ ...services, database }), [services, database]);
  const [queryClient] = useState(createQueryClient);
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const navigationTheme = useNavigationTheme();

  useEffect(
    () => connectQueryClient(queryClient, servicesWithDatabase),
    [queryClient, servicesWithDatabase],
  );

  return (
    <ServicesContext value={servicesWithDatabase}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <AppLockGate>
            <NavigationContainer
              theme={navigationTheme}
              documentTitle={{ enabled: false }}
              onReady={() => setIsNavigationReady(true)}
            >
              <BackupProvider>
                <DialogLayer>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                </DialogLayer>
                <ToastLayer />
                {isNavigationReady && <BackgroundTasks />}
              </BackupProvider>
            </NavigationContainer>
          </AppLockGate>
        </KeyboardProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
