const { test } = require('./fixtures');
const { setAuthenticationResult } = require('../support/appLock');

test('app lock', async ({ app, launchApp, captureScreen, t }) => {
  await launchApp();
  await app.openTab(t('tabs.Settings'));
  const lockSwitch = app.getControl('switch', t('appLock:title'));
  await setAuthenticationResult(app, 'noPasscode');
  await lockSwitch.click();
  await captureScreen('appLock-no-passcode');
  await app.pressButton(t('ok'));

  await setAuthenticationResult(app, 'success');
  await lockSwitch.click();
  await captureScreen('appLock-settings');
  await app.pressButton(`${t('appLock:timeout')}, ${t('appLock:immediately')}`);
  await captureScreen('appLock-timeout');

  await setAuthenticationResult(app, 'cancelled');
  await app.setAppState('background');
  await captureScreen('appLock-app-switcher');
  await app.setAppState('active');
  await captureScreen('appLock-locked');

  await setAuthenticationResult(app, 'failed');
  await app.pressButton(t('appLock:unlock'));
  await captureScreen('appLock-failed');
});
