const { openSharedBook } = require('./support/book');
const { test, expect } = require('./support/fixtures');
const { addLibraryPhotos } = require('./support/photos');
const { createTestDrawing } = require('../dev/testing/records');

const OWNER = { type: 'entry', date: '2026-11-03' };

test('a month prints as a cover, a calendar and its days', async ({ app }) => {
  await app.launch({ time: '2026-11-17T09:00:00+09:00' });
  await app.callRepository('saveEntryText', OWNER.date, '動物園 <b>lions</b> & tigers');
  await app.callRepository('saveDrawing', OWNER, createTestDrawing());
  await app.pressButton(/November 3,/);
  await addLibraryPhotos(app, 2);
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton('Make a book');
  await app.getControl('textbox', 'Cover title').fill('For Grandma');

  await app.pressButton('Create PDF');
  const bookPage = await openSharedBook(app, 'Share or print');

  const day = bookPage.getByRole('article');
  await expect(bookPage.getByRole('heading')).toHaveText(['For Grandma', 'November', 'Tue, Nov 3']);
  await expect(day).toContainText('Culture Day');
  await expect(day).toContainText('動物園 <b>lions</b> & tigers');
  await expect(day.locator('svg path')).toHaveCount(1);
  expect(
    await day.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth > 0)),
  ).toEqual([true, true]);
  const pdf = await bookPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});
