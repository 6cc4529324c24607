import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

const NO_PASSCODE_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const deviceAuthentication = {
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
