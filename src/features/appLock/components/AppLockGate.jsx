import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LockScreen } from './LockScreen';
import { Mascot } from '../../../shared/components/Mascot';
import { useAppStateChange } from '../../../shared/hooks/useAppStateChange';
import { useServices } from '../../../shared/hooks/useServices';
import { AppLockContext } from '../hooks/useAppLock';
import { createAppLockStore } from '../lib/appLockStore';

/** Covers `children` while the app is locked. They stay mounted, so an open editor loses nothing. */
export function AppLockGate({ children }) {
  const { deviceAuthentication, screenPrivacy } = useServices();
  const [store] = useState(() => createAppLockStore(deviceAuthentication));
  const { settings, isLoaded, isLocked, isObscured, loadSettings, handleAppStateChange } =
    useStore(store);
  const isCovered = !isLoaded || isLocked || isObscured;

  useAppStateChange(handleAppStateChange);
  useEffect(() => {
    loadSettings();
  }, [loadSettings]);
  useEffect(() => {
    if (!settings.isEnabled) return undefined;
    screenPrivacy.setEnabled(true);
    return () => void screenPrivacy.setEnabled(false);
  }, [screenPrivacy, settings.isEnabled]);

  return (
    <AppLockContext value={store}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        pointerEvents={isCovered ? 'none' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {isCovered && (
        <View className="absolute inset-0 bg-background">
          {isLocked && <LockScreen />}
          {isObscured && !isLocked && (
            <View className="flex-1 items-center justify-center">
              <Mascot pose="sleeping" />
            </View>
          )}
        </View>
      )}
    </AppLockContext>
  );
}
