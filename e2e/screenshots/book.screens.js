const path = require('node:path');

const { test } = require('./fixtures');
const { createSampleDrawing } = require('../../dev/sample/drawings');
const { createRandom } = require('../../dev/sample/random');
const { openSharedBook } = require('../support/book');

const CREATION_TIMEOUT_MILLISECONDS = 120_000;

async function openBookScreen(app, t) {
  await app.openTab(t('tabs.Settings'));
  await app.pressButton(t('book:title'));
}

/** Adds text and a drawing that each span pages, and a child with a milestone in the period. */
async function addLongContent(app) {
  const { strokes, width } = createSampleDrawing(createRandom(1));
  const tallStrokes = Array.from({ length: 8 }, (_, index) =>
    strokes.map((stroke) => ({
      ...stroke,
      points: stroke.points.map(([x, y, time]) => [x, y + index * 200, time]),
    })),
  ).flat();
  const owner = { type: 'entry', date: '2026-11-03' };
  await app.callRepository(
    'saveEntryText',
    owner.date,
    `${'朝から動物園へ。'.repeat(60)}\n\n`.repeat(3),
  );
  await app.callRepository('saveDrawing', owner, { strokes: tallStrokes, width, height: 1600 });
  await app.callRepository('saveRecord', 'childProfile', {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'ひなた',
    birthDate: '2026-05-03',
  });
}

async function createBook(app, t) {
  await app.pressButton(t('book:create'));
  await app.getText(t('book:finished')).waitFor({ timeout: CREATION_TIMEOUT_MILLISECONDS });
}

test('book', async ({ app, page, launchApp, captureScreen, t }, { project }) => {
  await launchApp();
  await app.setDatabaseFault('blockReads');
  await openBookScreen(app, t);
  await captureScreen('book-loading');
  await app.setDatabaseFault(null);
  await captureScreen('book-empty');

  await app.setDatabaseFault('failReads');
  await app.getControl('radio', t('book:kinds.year')).click();
  await captureScreen('book-load-error');
  await app.setDatabaseFault(null);
  await app.loadSampleLibrary({ dayCount: 48 });
  await addLongContent(app);
  await app.pressButton(new RegExp(`^${t('book:fields.year')},`));
  await captureScreen('book-year-sheet');
  await page.keyboard.press('Escape');

  await app.getControl('radio', t('book:kinds.range')).click();
  const titleField = app.getControl('textbox', t('book:coverTitle'));
  await titleField.fill(t('book:defaultTitle').repeat(9));
  await captureScreen('book-range-long-title');
  await titleField.clear();
  await app.pressButton(new RegExp(`^${t('book:fields.startDate')},`));
  await captureScreen('book-date-sheet');
  await page.keyboard.press('Escape');

  await app.getControl('radio', t('book:kinds.year')).click();
  await captureScreen('book-populated');
  await app.setDatabaseFault('failReads');
  await app.pressButton(t('book:create'));
  await captureScreen('book-failed');
  await app.setDatabaseFault('blockReads');
  await app.pressButton(t('book:create'));
  await captureScreen('book-progress');
  await app.pressButton(t('cancel'));
  await app.setDatabaseFault(null);

  await createBook(app, t);
  await captureScreen('book-finished');
  const bookPage = await openSharedBook(app, t('book:share'));
  await bookPage.pdf({
    path: path.join(__dirname, '../../screenshots', project.name, 'book.pdf'),
    preferCSSPageSize: true,
  });
});

test('book in volumes, offline', async ({ app, page, launchApp, captureScreen, t }) => {
  await page.context().route('**/holidays?*', (route) => route.abort());
  await launchApp();
  await app.loadSampleLibrary({ dayCount: 10 });
  // The first photo is unreadable, and the others are large enough to need several volumes.
  await page.evaluate(() => {
    let callCount = 0;
    window.koyomi.services.imageProcessor.encodeJpeg = async () => {
      callCount += 1;
      if (callCount === 1) throw new Error('Cannot decode the image');
      return { bytes: new Uint8Array(1_000_000) };
    };
  });
  await openBookScreen(app, t);
  await createBook(app, t);
  await app.getControl('button', t('book:makeAnother')).scrollIntoViewIfNeeded();
  await captureScreen('book-volumes-offline');
});
