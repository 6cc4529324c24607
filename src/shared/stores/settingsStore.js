import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_SETTINGS, pickValidSettings } from './settingsSchema';

function createInitialSettings() {
  return { ...DEFAULT_SETTINGS, theme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light' };
}

export const useSettingsStore = create(
  persist(createInitialSettings, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedSettings, settings) => ({ ...settings, ...pickValidSettings(storedSettings) }),
  }),
);

export function useSetting(key) {
  return useSettingsStore((settings) => settings[key]);
}

export function getSettings() {
  return useSettingsStore.getState();
}

/** Applies the valid `changes` at once. The returned promise resolves when they are stored. */
export function updateSettings(changes) {
  return useSettingsStore.setState(pickValidSettings(changes));
}

export async function loadSettings() {
  await useSettingsStore.persist.rehydrate();
  // Storing now fixes the theme that the first launch took from the system.
  if (useSettingsStore.persist.hasHydrated()) await updateSettings({});
}
