import AsyncStorage from '@react-native-async-storage/async-storage';

const LOCK_SETTINGS_KEY = 'appLock';

function askForResult(promptMessage) {
  const isConfirmed = globalThis.confirm?.(`${promptMessage}\n\nOK stands in for Face ID.`);
  return isConfirmed ? 'success' : 'cancelled';
}

/** Answers with the value of `setResult`. Until that is called, a browser asks in a dialog. */
export function createFakeDeviceAuthentication() {
  let result = null;
  let promptCount = 0;
  return {
    getLockSettingsJson: () => AsyncStorage.getItem(LOCK_SETTINGS_KEY),
    setLockSettingsJson: (json) => AsyncStorage.setItem(LOCK_SETTINGS_KEY, json),
    async authenticateUser({ promptMessage }) {
      promptCount += 1;
      return result ?? askForResult(promptMessage);
    },
    /** `nextResult` is 'success', 'cancelled', 'failed' or 'noPasscode', or a promise of one. */
    setResult(nextResult) {
      result = nextResult;
    },
    getPromptCount: () => promptCount,
  };
}
