import { authenticateAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const PROMPT = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

test('allows the device passcode as the fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ ...PROMPT, requireConfirmation: false });
});

test.each([
  [Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' }), 'noPasscode'],
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
])('maps the error %s to %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe(expectedResult);
});

test('keeps the lock settings in secure storage, for this device only', async () => {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  await deviceAuthentication.setLockSettingsJson('{}');
  await deviceAuthentication.getLockSettingsJson();

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('appLock', '{}', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('appLock', options);
});
