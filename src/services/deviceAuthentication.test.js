import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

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
