import AsyncStorage from '@react-native-async-storage/async-storage';

// These are apart from the settings store, because that store is backed up and restored.
const STORAGE_KEY = 'appLock';

export const TIMEOUT_MINUTES_OPTIONS = [0, 1, 5, 15, 60];
export const DEFAULT_LOCK_SETTINGS = { isEnabled: false, timeoutMinutes: 0 };

/** Unreadable settings count as an enabled lock, which the device's owner can still open. */
export async function readLockSettings() {
  try {
    return { ...DEFAULT_LOCK_SETTINGS, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) };
  } catch {
    return { ...DEFAULT_LOCK_SETTINGS, isEnabled: true };
  }
}

export function writeLockSettings(settings) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
