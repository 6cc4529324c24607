const { setAuthenticationResult } = require('./support/appLock');
const { test, expect } = require('./support/fixtures');
const { createImageFiles } = require('./support/photos');

function getLockHeading(app) {
  return app.getControl('heading', 'Your diary is locked');
}

async function leaveApp(app, minutes) {
  await app.setAppState('background');
  await app.page.clock.fastForward(minutes * 60_000);
  await app.setAppState('active');
}

async function unlockApp(app) {
  await setAuthenticationResult(app, 'success');
  await app.pressButton('Unlock');
}

test.beforeEach(async ({ app }) => {
  await app.launch({ time: '2026-11-17T09:00:00+09:00' });
  await app.openTab('Settings');
  await setAuthenticationResult(app, 'success');
  await app.getControl('switch', 'App lock').click();
  await expect(app.getControl('switch', 'App lock')).toBeChecked();
  await setAuthenticationResult(app, 'cancelled');
});

test('the app starts locked until the user authenticates', async ({ app }) => {
  await app.restart();

  await expect(getLockHeading(app)).toBeVisible();
  await expect(app.getControl('tab', 'Calendar')).toBeHidden();

  await unlockApp(app);

  await expect(app.getControl('tab', 'Calendar')).toBeVisible();
});

test('the app locks only after the chosen time in the background', async ({ app }) => {
  const timeoutRow = app.getControl('button', 'Lock, After 15 minutes');
  await app.pressButton('Lock, Immediately');
  await app.getControl('radio', 'After 15 minutes').click();
  await expect(timeoutRow).toBeVisible();

  await leaveApp(app, 10);
  await expect(timeoutRow).toBeVisible();

  await leaveApp(app, 15);
  await expect(getLockHeading(app)).toBeVisible();
});

test('a notification tap opens its day only after unlocking', async ({ app, page }) => {
  await app.callRepository('saveRecord', 'reminder', {
    id: '00000000-0000-4000-8000-000000000001',
    date: '2026-11-17',
    time: '10:00',
    title: 'Send photos',
    snoozeMinutes: 5,
    state: 'scheduled',
  });
  await expect
    .poll(() => page.evaluate(() => window.koyomi.services.notifier.listPendingIds()))
    .toHaveLength(1);
  await app.setAppState('background');
  await page.clock.fastForward('01:00:00');

  await app.pressButton('Send photos');
  await app.setAppState('active');

  await expect(getLockHeading(app)).toBeVisible();
  await expect(app.getControl('button', 'Draw')).toBeHidden();
  await unlockApp(app);
  await expect(app.getControl('button', 'Draw')).toBeVisible();
});

test('the photo picker does not lock the app', async ({ app, page }) => {
  await app.openTab('Calendar');
  await app.pressButton(/November 17/);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton('Photo library'),
  ]);

  await leaveApp(app, 2);
  await fileChooser.setFiles(createImageFiles(1));

  await expect(app.getText('1 / 30')).toBeVisible();
  await expect(getLockHeading(app)).toBeHidden();
});

test('removing the device passcode does not lock the user out', async ({ app }) => {
  await setAuthenticationResult(app, 'noPasscode');

  await leaveApp(app, 1);

  await expect(app.getControl('tab', 'Calendar')).toBeVisible();
});
