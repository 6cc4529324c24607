import { authenticateAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const NO_PASSCODE_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
const LOCK_SETTINGS_KEY = 'appLock';
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceAuthentication = {
  // The iOS keychain keeps the session token across a reinstall. The lock must last as long, or
  // reinstalling and restoring would open the diary.
  getLockSettingsJson: () => SecureStore.getItemAsync(LOCK_SETTINGS_KEY, STORE_OPTIONS),
  setLockSettingsJson: (json) => SecureStore.setItemAsync(LOCK_SETTINGS_KEY, json, STORE_OPTIONS),

  /**
   * Prompts for biometrics, with the device passcode as the fallback.
   * Resolves to 'success', 'cancelled', 'failed' or 'noPasscode'.
   */
  async authenticateUser({ promptMessage, cancelLabel }) {
    const { success, error } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      requireConfirmation: false,
    });
    if (success) return 'success';
    if (error === NO_PASSCODE_ERROR) return 'noPasscode';
    return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
  },
};
