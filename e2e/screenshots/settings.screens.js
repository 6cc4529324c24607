const { test } = require('./fixtures');
const { changeSystemSettings, saveReminder } = require('../support/reminders');

test.beforeEach(async ({ app, launchApp, t }) => {
  await launchApp();
  await app.openTab(t('tabs.Settings'));
});

function pressRow(app, label) {
  return app.pressButton(new RegExp(`^${label}(,|$)`));
}

test('settings', async ({ app, page, captureScreen, t }) => {
  await captureScreen('settings');

  await pressRow(app, t('settings:routes.CalendarStyle'));
  await captureScreen('settings-calendar-style');
  await app.getControl('radio', t('settings:calendarStyles.photo.name')).click();
  await captureScreen('settings-calendar-style-end');
  await app.pressButton(t('back'));

  await pressRow(app, t('settings:routes.HolidayCountry'));
  await captureScreen('settings-country');
  await page.getByRole('textbox').fill('zzz');
  await captureScreen('settings-country-empty');
  await page.getByRole('textbox').fill('sandwich');
  await page.getByRole('radio').click();

  await saveReminder(app);
  await changeSystemSettings(app, { permission: 'denied' });
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('settings-notifications-off');

  for (const settingKey of ['weekStart', 'language']) {
    await pressRow(app, t(`settings:${settingKey}.label`));
    await captureScreen(`settings-${settingKey}`);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  await app.getControl('button', t('settings:routes.About')).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
});

test('button layout and about', async ({ app, page, captureScreen, t }) => {
  await pressRow(app, t('settings:routes.ButtonLayout'));
  await captureScreen('settings-buttons');
  for (const index of [0, 1, 2, 3]) await page.getByRole('switch').nth(index).click();
  await captureScreen('settings-buttons-refused');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await app.pressButton(t('back'));

  await pressRow(app, t('settings:routes.About'));
  await captureScreen('settings-about');
  await pressRow(app, t('settings:routes.Licenses'));
  await captureScreen('settings-licenses');
  await pressRow(app, 'axios');
  await captureScreen('settings-license-text');
});
