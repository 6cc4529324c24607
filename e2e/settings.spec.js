const { getDateCell } = require('./support/calendar');
const { test, expect } = require('./support/fixtures');
const { getBody, launchInNote } = require('./support/notes');
const {
  changeSystemSettings,
  expectPendingTimes,
  saveReminder,
  setNotifierState,
} = require('./support/reminders');
const { dragRow } = require('./support/reorder');

const START_TIME = '2026-11-17T09:00:00+09:00';
const TODAY = 'Tue, November 17, 2026';
const FOREST_BACKGROUND = '#E8EFE2';
const NIGHT_VIEW_TEXT = 'rgb(238, 241, 255)';

/** Holds the clock at `time` on the start date. Timers keep running. */
function setClockTime(page, time) {
  return page.clock.setFixedTime(new Date(`2026-11-17T${time}+09:00`));
}

async function addReminder(app, time, title) {
  await getDateCell(app, TODAY).click();
  await app.pressButton('Reminder');
  await app.pressButton(/^Time, /);
  await app.page.getByLabel('Time', { exact: true }).fill(time);
  await app.getControl('textbox', 'Title').fill(title);
  await app.pressButton('Add reminder');
  await expect(app.page.getByRole('listitem')).toContainText(title);
}

function getGridPaths(page) {
  const locator = page.getByTestId('monthPager').locator('path');
  return locator.evaluateAll((paths) => paths.map((path) => path.getAttribute('d')));
}

async function getLeftEdge(locator) {
  return (await locator.boundingBox()).x;
}

test.describe('reminders', () => {
  test.beforeEach(({ app }) => app.launch({ time: START_TIME }));

  test('acceptance check 8: a snoozed reminder reappears 5 minutes later', async ({
    app,
    page,
  }) => {
    const notification = app.getControl('alertdialog', 'Call the nursery');
    await setClockTime(page, '09:00:00');
    await addReminder(app, '09:02', 'Call the nursery');
    await expectPendingTimes(page, ['2026-11-17T09:02+09:00']);

    await setClockTime(page, '09:02:00');
    await notification.getByRole('button', { name: 'Snooze (5 min)' }).click();
    await expect(page.getByRole('listitem')).toContainText('Snoozed until 9:07 AM');
    await setClockTime(page, '09:06:55');
    await page.clock.runFor(2000);
    await expect(notification).toBeHidden();
    await setClockTime(page, '09:07:00');

    await expect(notification).toBeVisible();
  });

  test('a date with a reminder and no entry has only the reminder marker', async ({
    app,
    page,
  }) => {
    await addReminder(app, '18:00', 'Bath');

    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.pressButton('Back');

    await expect(getDateCell(app, TODAY)).toHaveAccessibleName(/reminder/);
    await expect(getDateCell(app, TODAY)).not.toHaveAccessibleName(/entry/);
  });

  test('the typed title is kept when the sheet closes', async ({ app, page }) => {
    await getDateCell(app, TODAY).click();
    await app.pressButton('Reminder');
    await app.getControl('textbox', 'Title').fill('Bath');

    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.pressButton('Reminder');

    await expect(app.getControl('textbox', 'Title')).toHaveValue('Bath');
  });

  test('a tap on a notification opens its day after a restart', async ({ app, page }) => {
    await app.callRepository('saveEntryText', '2026-11-17', 'Park walk');
    await saveReminder(app);
    await expectPendingTimes(page, ['2026-11-17T18:00+09:00']);
    await app.restart();

    await setClockTime(page, '18:00:00');
    await app.pressButton('Bath');

    await expect(app.getControl('textbox', 'Diary text')).toHaveValue('Park walk');
  });

  test('a reminder saved with notifications off is scheduled once they are on', async ({
    app,
    page,
  }) => {
    await setNotifierState(app, { permission: 'undetermined', promptAnswer: 'denied' });
    await addReminder(app, '18:00', 'Bath');
    await expect(app.getText('Notifications off')).toBeVisible();

    await changeSystemSettings(app, { permission: 'granted' });

    await expect(app.getText('Notifications off')).toBeHidden();
    await expectPendingTimes(page, ['2026-11-17T18:00+09:00']);
  });
});

test.describe('after a time zone change', () => {
  // Chromium allows one time zone override at a time, so the test sets its own.
  test.use({ timezoneId: '' });

  test('a reminder keeps its wall-clock time', async ({ app, page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await app.launch({ time: START_TIME });
    await saveReminder(app);
    await expectPendingTimes(page, ['2026-11-17T18:00+09:00']);

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await app.restart();

    await expectPendingTimes(page, ['2026-11-17T18:00-10:00']);
  });
});

test.describe('button layout', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ time: START_TIME });
    await app.openTab('Settings');
    await app.pressButton('Button layout');
  });

  test('acceptance check 9: hiding the last home button is refused', async ({ app }) => {
    for (const label of ['Today', 'Search', 'Media', 'Trash']) {
      await app.getControl('switch', `Show ${label}`).click();
    }

    await expect(app.getText('At least one button must stay visible.')).toBeVisible();
    await expect(app.getControl('switch', 'Show Trash')).toBeChecked();
  });

  test('a hidden home button is reachable from the overflow menu', async ({ app, page }) => {
    await app.getControl('switch', 'Show Media').click();
    await app.pressButton('Back');
    await app.openTab('Calendar');
    await expect(app.getControl('button', 'Media')).toBeHidden();

    await app.pressButton('More');
    await page.getByRole('dialog').getByRole('button', { name: 'Media' }).click();

    await expect(app.getControl('heading', 'Media')).toBeVisible();
  });

  test('a hidden editor button is reachable from the overflow menu', async ({ app, page }) => {
    await app.getControl('switch', 'Show Reminder').click();
    await app.pressButton('Back');
    await app.openTab('Calendar');
    await getDateCell(app, TODAY).click();
    await expect(page.getByRole('toolbar').getByRole('button')).toHaveCount(4);

    await app.pressButton('More');
    await app.pressButton('Reminder');

    await expect(app.getControl('button', 'Add reminder')).toBeInViewport();
  });

  test('a dragged button moves in the toolbar', async ({ app }) => {
    await dragRow(app, 'Search', 'Trash');

    await app.pressButton('Back');
    await app.openTab('Calendar');

    expect(await getLeftEdge(app.getControl('button', 'Search'))).toBeGreaterThan(
      await getLeftEdge(app.getControl('button', 'Trash')),
    );
  });
});

test('acceptance check 10: the theme and the calendar style survive a restart', async ({
  app,
  page,
}) => {
  await app.launch({ time: START_TIME });
  await getDateCell(app, TODAY).waitFor();
  const standardPaths = await getGridPaths(page);
  await app.openTab('Settings');
  await app.getControl('radio', 'Forest').click();
  await app.pressButton('Calendar style, Standard');
  await app.getControl('radio', 'Ruled grid').click();
  await app.pressButton('Back');
  await app.openTab('Calendar');
  await getDateCell(app, TODAY).waitFor();
  const ruledGridPaths = (await getGridPaths(page)).filter((path) => !standardPaths.includes(path));
  expect(ruledGridPaths).not.toEqual([]);

  await app.restart();

  await expect(getDateCell(app, TODAY)).toHaveCSS('--color-background', FOREST_BACKGROUND);
  await expect.poll(() => getGridPaths(page)).toEqual(expect.arrayContaining(ruledGridPaths));
  await app.openTab('Settings');
  await expect(app.getControl('radio', 'Forest')).toBeChecked();
  await expect(app.getControl('button', 'Calendar style, Ruled grid')).toBeVisible();
});

test('no other theme is rendered at launch', async ({ app, page }) => {
  function recordBackgrounds() {
    window.renderedBackgrounds = new Set();
    new MutationObserver(() => {
      for (const { style } of document.querySelectorAll('[style*="--color-background"]')) {
        window.renderedBackgrounds.add(style.getPropertyValue('--color-background'));
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  }

  await app.launch({
    time: START_TIME,
    settings: { theme: 'forest' },
    beforeLaunch: recordBackgrounds,
  });

  expect(await page.evaluate(() => [...window.renderedBackgrounds])).toEqual([FOREST_BACKGROUND]);
});

test('the first launch takes the dark theme from the system', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await app.launch({ time: START_TIME });
  await app.openTab('Settings');

  await expect(app.getControl('radio', 'Dark')).toBeChecked();
});

test('an open sheet follows a theme change', async ({ app }) => {
  await app.launch({ time: START_TIME });
  await app.openTab('Settings');
  await app.pressButton('Week start, Sunday');

  await app.updateSettings({ theme: 'nightview' });

  await expect(app.getText('Monday')).toHaveCSS('color', NIGHT_VIEW_TEXT);
});

test('an open note editor follows a theme change', async ({ app }) => {
  await launchInNote(app, '<p>Packing list</p>');

  await app.updateSettings({ theme: 'nightview' });

  await expect(getBody(app)).toHaveCSS('color', NIGHT_VIEW_TEXT);
});

test.describe('the calendar follows', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ time: START_TIME });
    await app.openTab('Settings');
  });

  test('the week start', async ({ app }) => {
    await app.pressButton('Week start, Sunday');
    await app.getControl('radio', 'Monday').click();
    await app.openTab('Calendar');

    expect(await getLeftEdge(getDateCell(app, 'Sun, November 22, 2026'))).toBeGreaterThan(
      await getLeftEdge(getDateCell(app, TODAY)),
    );
  });

  test('the holiday country', async ({ app }) => {
    await app.pressButton('Holiday country, Japan');
    await app.getControl('textbox', 'Search countries').fill('united');
    await app.getControl('radio', 'United States').click();
    await app.openTab('Calendar');

    await expect(getDateCell(app, 'Thu, November 26, 2026')).toContainText('Thanksgiving');
  });

  test('the rokuyō switch', async ({ app }) => {
    await app.getControl('switch', 'Show rokuyō').click();
    await app.openTab('Calendar');

    await expect(getDateCell(app, TODAY)).toHaveText('17');
  });

  test('the language', async ({ app }) => {
    await app.pressButton('Language, Device language');
    await app.getControl('radio', '日本語').click();
    await app.openTab('カレンダー');

    await expect(getDateCell(app, '2026年11月17日')).toContainText('赤口');
  });
});
