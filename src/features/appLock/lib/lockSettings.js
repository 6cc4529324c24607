export const TIMEOUT_MINUTES_OPTIONS = [0, 1, 5, 15, 60];

// These are apart from the settings store, because that store is backed up and restored.
export const DEFAULT_LOCK_SETTINGS = { isEnabled: false, timeoutMinutes: 0 };

/** Unreadable settings count as an enabled lock, which the device's owner can still open. */
export async function readLockSettings(deviceAuthentication) {
  try {
    const json = await deviceAuthentication.getLockSettingsJson();
    return { ...DEFAULT_LOCK_SETTINGS, ...JSON.parse(json ?? '{}') };
  } catch {
    return { ...DEFAULT_LOCK_SETTINGS, isEnabled: true };
  }
}

export function writeLockSettings(deviceAuthentication, settings) {
  return deviceAuthentication.setLockSettingsJson(JSON.stringify(settings));
}
