const { test } = require('./fixtures');
const { getDateCell, movePointerTo, startDatePreview, swipeMonth } = require('../support/calendar');

const CALENDAR_STYLES = [
  'lightFill',
  'outlined',
  'ruledGrid',
  'highlight',
  'minimal',
  'notebook',
  'photo',
  'standard',
];

function getNovemberCell(app, day) {
  return getDateCell(app, `(2026年11月${day}日|\\w+, November ${day}, 2026)`);
}

async function loadLibrary(app, options) {
  await app.loadSampleLibrary(options);
  await app.callRepository('saveRecord', 'childProfile', {
    id: crypto.randomUUID(),
    name: 'はな',
    birthDate: '2024-11-12',
  });
  await app.callRepository('saveRecord', 'reminder', {
    id: crypto.randomUUID(),
    date: '2026-11-17',
    time: '18:00',
    title: '写真を実家に送る',
    snoozeMinutes: 10,
    state: 'scheduled',
  });
}

test('calendar', async ({ app, page, launchApp, captureScreen, t }) => {
  await launchApp();
  await captureScreen('calendar-empty');

  await loadLibrary(app, { dayCount: 30 });
  await app.callRepository('saveEntryText', '2025-11-17', 'はじめて寝返りができた。');
  for (const calendarStyle of CALENDAR_STYLES) {
    await app.updateSettings({ calendarStyle });
    await captureScreen(`calendar-style-${calendarStyle}`);
  }

  await startDatePreview(app, getNovemberCell(app, 14));
  await captureScreen('calendar-preview');
  await movePointerTo(app, getNovemberCell(app, 3));
  await captureScreen('calendar-preview-first-row');
  await page.mouse.move(1, 1, { steps: 4 });
  await page.mouse.up();

  await app.pressButton(new RegExp(t('calendar:chooseMonth'), 'i'));
  await captureScreen('calendar-month-picker');
  await page.keyboard.press('Escape');

  await app.updateSettings({
    homeButtons: ['media', 'trash'].map((id) => ({ id, visible: false })),
  });
  await app.pressButton(t('more'));
  await captureScreen('calendar-overflow-menu');
});

test('calendar states', async ({ app, page, launchApp, captureScreen }) => {
  await launchApp({ time: '2026-05-20T09:41:00+09:00', settings: { calendarStyle: 'outlined' } });
  await app.loadSampleLibrary({ entryProbability: 0.8 });
  await captureScreen('calendar-six-weeks');
  await app.updateSettings({ calendarStyle: 'photo' });
  await captureScreen('calendar-six-weeks-photo');

  await app.updateSettings({ calendarStyle: 'standard' });
  for (let count = 0; count < 3; count += 1) await swipeMonth(app, -1);
  await captureScreen('calendar-four-weeks');

  await page.route('**/holidays?*', (route) => route.abort());
  await app.updateSettings({ holidayCountry: 'US', weekStart: 1 });
  await captureScreen('calendar-offline');

  await app.setDatabaseFault('failReads');
  for (let count = 0; count < 2; count += 1) await swipeMonth(app, -1);
  await captureScreen('calendar-error');
});

test('on this day', async ({ app, launchApp, captureScreen, t }) => {
  await launchApp();
  await loadLibrary(app, { dayCount: 4, lastDate: '2025-11-17', entryProbability: 1 });
  await app.callRepository('saveEntryText', '2024-11-17', '退院の日。小さな手で指を握ってくれた。');
  await app.pressButton(new RegExp(`^${t('calendar:card.yearsAgo', { count: 1 })}`));
  await captureScreen('on-this-day');
  await app.pressButton(t('calendar:onThisDay.nextDay'));
  await captureScreen('on-this-day-empty');

  for (const [fault, state] of [
    ['blockReads', 'loading'],
    ['failReads', 'error'],
  ]) {
    await app.setDatabaseFault(fault);
    await app.pressButton(t('calendar:onThisDay.nextDay'));
    await captureScreen(`on-this-day-${state}`);
  }
});
