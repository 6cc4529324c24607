const { expect } = require('@playwright/test');

/** Finds the cell whose label starts with `fullDate`, such as 'Tue, November 17, 2026'. */
function getDateCell(app, fullDate) {
  return app.getControl('button', new RegExp(`^${fullDate}`));
}

async function movePointerTo(app, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await app.page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
}

/** Presses a cell until its preview card appears, and leaves the pointer down. */
async function startDatePreview(app, cell) {
  await cell.hover();
  await app.page.mouse.down();
  await expect(app.page.getByTestId('datePreviewCard')).toBeVisible();
}

/** Swipes to the next month if `step` is 1, or to the previous month if it is -1. */
async function swipeMonth(app, step) {
  const { x, y, width, height } = await app.page.getByTestId('monthPager').boundingBox();
  await app.page.mouse.move(x + width * (0.5 + 0.35 * step), y + height / 2);
  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([
    app.page.mouse.down(),
    app.page.mouse.move(x + width * (0.5 + 0.25 * step), y + height / 2),
  ]);
  await app.page.mouse.move(x + width * (0.5 - 0.35 * step), y + height / 2, { steps: 5 });
  await app.page.mouse.up();
}

module.exports = { getDateCell, movePointerTo, startDatePreview, swipeMonth };
