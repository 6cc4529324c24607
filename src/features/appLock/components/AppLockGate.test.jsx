import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { advanceTime, renderApp, setAppState } from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';
import { readLockSettings, writeLockSettings } from '../lib/lockSettings';

const SYSTEM_INTERFACE_APP_STATE = Platform.OS === 'ios' ? 'inactive' : 'background';

async function launchApp({ result = 'success', isEnabled = true, timeoutMinutes = 0 } = {}) {
  const services = await createTestServices();
  await writeLockSettings(services.deviceAuthentication, { isEnabled, timeoutMinutes });
  services.deviceAuthentication.setResult(result);
  return { ...services, ...(await renderApp(services)) };
}

/** Launches and unlocks the app. The user cancels every later prompt. */
async function launchUnlockedApp(options) {
  const app = await launchApp(options);
  app.deviceAuthentication.setResult('cancelled');
  return app;
}

async function leaveApp(minutes, appState = 'background') {
  await setAppState(appState);
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await setAppState('active');
  await advanceTime(50);
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

async function toggleLock() {
  await pressControl('tab', 'Settings');
  await pressControl('switch', 'App lock');
}

function isContentVisible() {
  return screen.queryByRole('tab', { name: 'Calendar' }) !== null;
}

describe('at launch', () => {
  test('does not prompt when the lock is off', async () => {
    const { deviceAuthentication, screenPrivacy } = await launchApp({ isEnabled: false });

    expect(isContentVisible()).toBe(true);
    expect(deviceAuthentication.getPromptCount()).toBe(0);
    expect(screenPrivacy.isEnabled).toBe(false);
  });

  test('hides the content until authentication succeeds', async () => {
    const { deviceAuthentication } = await launchApp({ result: 'cancelled' });
    expect(isContentVisible()).toBe(false);

    deviceAuthentication.setResult('success');
    await pressControl('button', 'Unlock');

    expect(isContentVisible()).toBe(true);
  });

  test('stays locked with a message when the device module throws', async () => {
    const { deviceAuthentication } = await launchApp({ result: 'cancelled' });
    jest
      .spyOn(deviceAuthentication, 'authenticateUser')
      .mockRejectedValue(new Error('No activity'));

    await pressControl('button', 'Unlock');

    expect(screen.getByText(/Couldn’t confirm it’s you/)).toBeOnTheScreen();
    expect(isContentVisible()).toBe(false);
  });

  test('unlocks, and says why, when the device has no passcode', async () => {
    await launchApp({ result: 'noPasscode' });

    expect(isContentVisible()).toBe(true);
    expect(screen.getByText(/App lock is paused/)).toBeOnTheScreen();
  });

  test('defers the prompt until the app is in the foreground', async () => {
    AppState.currentState = 'background';
    const { deviceAuthentication } = await launchApp();
    expect(deviceAuthentication.getPromptCount()).toBe(0);

    await setAppState('active');

    expect(deviceAuthentication.getPromptCount()).toBe(1);
  });

  test('treats unreadable settings as an enabled lock', async () => {
    const { deviceAuthentication } = await createTestServices();
    await deviceAuthentication.setLockSettingsJson('{"isEnabled":tr');

    expect(await readLockSettings(deviceAuthentication)).toEqual({
      isEnabled: true,
      timeoutMinutes: 0,
    });
  });
});

describe('on returning to the app', () => {
  test.each([
    { timeoutMinutes: 0, elapsedMinutes: 0, isLocked: true },
    { timeoutMinutes: 5, elapsedMinutes: 4.9, isLocked: false },
    { timeoutMinutes: 5, elapsedMinutes: 5, isLocked: true },
    { timeoutMinutes: 5, elapsedMinutes: -60, isLocked: true },
  ])(
    'isLocked=$isLocked after $elapsedMinutes minutes with a timeout of $timeoutMinutes',
    async ({ timeoutMinutes, elapsedMinutes, isLocked }) => {
      await launchUnlockedApp({ timeoutMinutes });

      await leaveApp(elapsedMinutes);

      expect(isContentVisible()).toBe(!isLocked);
    },
  );

  test('does not lock after the photo picker', async () => {
    await launchUnlockedApp();

    await runWithSystemInterface(() => leaveApp(3, SYSTEM_INTERFACE_APP_STATE));

    expect(isContentVisible()).toBe(true);
  });

  test('locks when the user left the app from the photo picker', async () => {
    await launchUnlockedApp();

    await runWithSystemInterface(() => leaveApp(Platform.OS === 'ios' ? 0 : 10));

    expect(isContentVisible()).toBe(false);
  });

  test('does not reopen a prompt that the user cancelled', async () => {
    let resolvePrompt;
    const result = new Promise((resolve) => {
      resolvePrompt = resolve;
    });
    const { deviceAuthentication } = await launchApp({ result });

    await setAppState(SYSTEM_INTERFACE_APP_STATE);
    await act(async () => resolvePrompt('cancelled'));
    await setAppState('active');

    expect(deviceAuthentication.getPromptCount()).toBe(1);
  });

  test('stays locked after a short absence when it was never unlocked', async () => {
    await launchApp({ result: 'cancelled', timeoutMinutes: 5 });

    await leaveApp(1);

    expect(isContentVisible()).toBe(false);
  });
});

test('hides the content in the app switcher before the timeout', async () => {
  const { screenPrivacy } = await launchUnlockedApp({ timeoutMinutes: 5 });

  await setAppState('inactive');

  expect(isContentVisible()).toBe(false);
  expect(screenPrivacy.isEnabled).toBe(true);
});

test('covers a screen that opens while the app is locked', async () => {
  const { navigation } = await launchApp({ result: 'cancelled' });

  await act(async () => navigation.navigate('DayEntry', { date: '2026-11-17' }));
  await advanceTime(50);

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
});

describe('settings', () => {
  test('stores the lock and its timeout', async () => {
    const { deviceAuthentication } = await launchApp({ isEnabled: false });

    await toggleLock();
    await pressControl('button', 'Lock, Immediately');
    await pressControl('radio', 'After 5 minutes');

    expect(await readLockSettings(deviceAuthentication)).toEqual({
      isEnabled: true,
      timeoutMinutes: 5,
    });
  });

  test('refuses to turn the lock on when the device has no passcode', async () => {
    const { deviceAuthentication } = await launchApp({ isEnabled: false, result: 'noPasscode' });

    await toggleLock();

    expect(screen.getByText('Set a device passcode first')).toBeOnTheScreen();
    expect(await readLockSettings(deviceAuthentication)).toMatchObject({ isEnabled: false });
  });

  test('requires authentication to turn the lock off', async () => {
    const { deviceAuthentication } = await launchUnlockedApp();

    await toggleLock();

    expect(await readLockSettings(deviceAuthentication)).toMatchObject({ isEnabled: true });
  });

  test('turns the lock off after the device passcode was removed', async () => {
    const { deviceAuthentication, screenPrivacy } = await launchApp({ result: 'noPasscode' });

    await toggleLock();

    expect(await readLockSettings(deviceAuthentication)).toMatchObject({ isEnabled: false });
    expect(screenPrivacy.isEnabled).toBe(false);
  });
});
