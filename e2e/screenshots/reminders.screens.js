const { test, expect } = require('./fixtures');
const { changeSystemSettings, saveReminder } = require('../support/reminders');

const TITLES = {
  ja: [
    '写真を実家に送る',
    '連絡帳を書く',
    '保育園に持っていく着替えとおむつ、お昼寝用のタオルを準備する',
  ],
  en: [
    'Send photos to Grandma',
    'Write to the nursery',
    'Pack spare clothes, nappies and the nap towel for nursery',
  ],
};

test.beforeEach(({ launchApp }) => launchApp());

async function openSheet(app, t) {
  await app.pressButton(t('calendar:writeToday'));
  await app.pressButton(t('buttons.reminder'));
}

test('reminder sheet', async ({ app, page, locale, captureScreen, t }) => {
  const [firstTitle, typedTitle, longTitle] = TITLES[locale];
  await openSheet(app, t);
  await captureScreen('reminders-empty');

  const id = await saveReminder(app, { title: firstTitle });
  await app.getControl('textbox', t('reminders:form.title')).fill(typedTitle);
  await captureScreen('reminders');

  await app.pressButton(new RegExp(`^${t('reminders:form.time')}, `));
  // While the sheet still grows, Playwright would scroll its container to reach a control.
  await expect(app.getControl('button', t('reminders:form.add'))).toBeInViewport({ ratio: 1 });
  await captureScreen('reminders-time-picker');
  await page.getByLabel(t('reminders:form.time'), { exact: true }).fill('08:00');
  await app.pressButton(t('reminders:form.add'));
  await captureScreen('reminders-past-time');
  await app.getControl('textbox', t('reminders:form.title')).fill('');

  await changeSystemSettings(app, { permission: 'denied' });
  await captureScreen('reminders-notifications-off');
  await changeSystemSettings(app, { permission: 'granted', isExact: false });
  await captureScreen('reminders-exact-alarms-off');
  await changeSystemSettings(app, { isExact: true });

  await page.evaluate((value) => window.koyomi.services.notifier.fireNotification(value), id);
  await captureScreen('reminders-notification');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('close') })
    .click();

  await saveReminder(app, { time: '07:00', title: longTitle, state: 'fired' });
  await saveReminder(app, {
    time: '09:30',
    title: typedTitle,
    state: 'snoozed',
    snoozedUntil: '2026-11-17T01:00:00.000Z',
  });
  for (let hour = 11; hour <= 17; hour += 1)
    await saveReminder(app, { time: `${hour}:00`, title: typedTitle });
  await captureScreen('reminders-full');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('reminders-chips');
});

test('reminder sheet without a form', async ({ app, page, captureScreen, t }) => {
  await openSheet(app, t);
  await page.clock.fastForward('24:00:00');
  await captureScreen('reminders-past-date');

  await app.setDatabaseFault('failReads');
  await saveReminder(app);
  await captureScreen('reminders-error');
});

test('reminder sheet loading', async ({ app, page, captureScreen, t }) => {
  // Day Entry must load before its sheet can open, so only the reads of reminders are blocked.
  await page.evaluate(async () => {
    const database = await window.koyomi.services.openDatabase();
    const { getAll } = database;
    database.getAll = (sql, parameters) =>
      sql.includes('FROM reminders') ? new Promise(() => {}) : getAll(sql, parameters);
  });
  await openSheet(app, t);
  await captureScreen('reminders-loading');
});
