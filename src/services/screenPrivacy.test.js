import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

// The app switcher functions exist only on iOS.
const [enableProtection, disableProtection] = Platform.select({
  ios: [
    ScreenCapture.enableAppSwitcherProtectionAsync,
    ScreenCapture.disableAppSwitcherProtectionAsync,
  ],
  android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
});

test('enables the protection of the platform', async () => {
  await screenPrivacy.setEnabled(true);

  expect(enableProtection).toHaveBeenCalledTimes(1);
});

test('disables the protection of the platform', async () => {
  await screenPrivacy.setEnabled(false);

  expect(disableProtection).toHaveBeenCalledTimes(1);
});
