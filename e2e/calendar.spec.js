const { getDateCell, movePointerTo, startDatePreview, swipeMonth } = require('./support/calendar');
const { test, expect } = require('./support/fixtures');

const LAUNCH_TIME = '2026-11-17T09:00:00+09:00';

test.beforeEach(({ app }) => app.launch({ time: LAUNCH_TIME }));

test('swipes between months and returns with Today', async ({ app }) => {
  await swipeMonth(app, 1);
  await expect(getDateCell(app, 'Tue, December 1, 2026')).toBeInViewport();
  await swipeMonth(app, 1);
  await expect(getDateCell(app, 'Fri, January 1, 2027')).toContainText("New Year's Day");

  await app.pressButton('Today');

  await expect(getDateCell(app, 'Tue, November 17, 2026')).toBeInViewport();
});

test('previews dates during a long press and opens the last one', async ({ app, page }) => {
  await app.callRepository('saveEntryText', '2026-11-14', 'A fine sunset');
  await startDatePreview(app, getDateCell(app, 'Tue, November 3, 2026'));

  await movePointerTo(app, getDateCell(app, 'Sat, November 14, 2026'));
  await expect(page.getByTestId('datePreviewCard')).toContainText('A fine sunset');
  await page.mouse.up();

  await expect(app.getControl('textbox', 'Diary text')).toHaveValue('A fine sunset');
});

test('opens nothing when a long press is released outside the grid', async ({ app, page }) => {
  await startDatePreview(app, getDateCell(app, 'Tue, November 3, 2026'));

  await movePointerTo(app, app.getControl('button', 'Today'));
  await expect(page.getByTestId('datePreviewCard')).toBeHidden();
  await page.mouse.up();

  await swipeMonth(app, -1);
  await expect(getDateCell(app, 'Thu, October 1, 2026')).toBeInViewport();
});

test('shows cached holidays without the server, and a note for others', async ({ app, page }) => {
  const holidayCell = getDateCell(app, 'Tue, November 3, 2026');
  await expect(holidayCell).toContainText('Culture Day');
  await page.context().route('**/holidays?*', (route) => route.abort());

  await app.restart();
  await expect(holidayCell).toContainText('Culture Day');

  await app.updateSettings({ holidayCountry: 'US' });
  await expect(app.getText('Holidays unavailable')).toBeVisible();
  await expect(holidayCell).not.toContainText('Culture Day');
});

test('looks back on this day across the years', async ({ app }) => {
  await app.callRepository('saveEntryText', '2025-11-17', 'She rolled over');
  await app.callRepository('saveEntryText', '2023-11-17', 'We moved house');
  await app.callRepository('saveEntryText', '2023-11-18', 'We unpacked');

  await app.pressButton('1 year ago today, She rolled over');
  await expect(app.getText('We moved house')).toBeVisible();
  await app.pressButton('Next day');
  await app.pressButton(/^3 years ago.*We unpacked/);

  await expect(app.getControl('textbox', 'Diary text')).toHaveValue('We unpacked');
});

test('shows a child’s milestones on the calendar and their age in an entry', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Children/);
  await app.pressButton('Add a child');
  await app.getControl('textbox', 'Name').fill('Hana');
  await app.pressButton(/^Birth date/);
  await app.pressButton('Done');
  await app.pressButton('Save');
  await expect(app.getControl('button', 'Hana, 0 days old')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Calendar');

  const milestoneCell = getDateCell(app, 'Mon, November 23, 2026');
  await expect(milestoneCell).toContainText('Oshichiya');
  await milestoneCell.click();

  await expect(app.getText('6 days old')).toBeVisible();
});
