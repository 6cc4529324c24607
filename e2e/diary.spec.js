const { getDateCell } = require('./support/calendar');
const { createCameraJpeg, inspectStoredPhoto } = require('./support/cameraJpeg');
const { drawStroke, getCanvas } = require('./support/drawing');
const { test, expect } = require('./support/fixtures');
const {
  addLibraryPhotos,
  addPhotoFiles,
  createImageFiles,
  denyPhotoPermission,
} = require('./support/photos');

const LAUNCH_TIME = '2026-11-17T09:00:00+09:00';
const TODAY = 'Tue, November 17, 2026';
const ROKUYO_PATTERN = /Taian|Shakkō|Senshō|Tomobiki|Senbu|Butsumetsu/;
const LONG_TEXT = 'A line\n'.repeat(60);

function getTextInput(app) {
  return app.getControl('textbox', 'Diary text');
}

async function launchAndOpenToday(app) {
  await app.launch({ time: LAUNCH_TIME });
  await getDateCell(app, TODAY).click();
}

test('acceptance check 1: writing today’s entry marks its cell', async ({ app }) => {
  await app.launch({ time: LAUNCH_TIME });
  await expect(getDateCell(app, TODAY)).not.toHaveAccessibleName(/, entry/);

  await getDateCell(app, TODAY).click();
  await expect(getTextInput(app)).toBeFocused();
  await app.page.keyboard.type('Park walk');
  await app.pressButton('Back');

  await expect(getDateCell(app, TODAY)).toHaveAccessibleName(/, entry/);
});

test('acceptance check 2: January 2026 has its holiday and every rokuyō', async ({ app }) => {
  await app.launch({ time: LAUNCH_TIME });

  await app.pressButton(/choose a month/);
  const monthWheel = app.getControl('slider', 'Month');
  await monthWheel.hover();
  await app.page.mouse.wheel(0, -1000);
  await expect(monthWheel).toHaveAttribute('aria-valuetext', 'January');
  await app.pressButton('Done');

  await expect(getDateCell(app, 'Thu, January 1, 2026')).toContainText("New Year's Day");
  await expect(getDateCell(app, '\\w+, January \\d+, 2026')).toHaveText(
    Array(31).fill(ROKUYO_PATTERN),
  );
});

test('acceptance check 3: a denied camera is explained, with Open settings', async ({ app }) => {
  await launchAndOpenToday(app);
  await denyPhotoPermission(app, 'camera');

  await app.pressButton('Camera');

  await expect(app.getControl('alertdialog', 'Camera access is off')).toBeVisible();
  await expect(app.getControl('button', 'Open settings')).toBeVisible();
  await app.pressButton('Close');
  await getTextInput(app).fill('Park walk');
  await expect(app.getText('Saved')).toBeVisible();
});

test('text, a photo and a drawing survive a restart', async ({ app }) => {
  await launchAndOpenToday(app);
  await getTextInput(app).fill('公園を散歩した。\nPark walk 🌳');
  await addLibraryPhotos(app, 1);
  await app.pressButton('Draw');
  await drawStroke(app, [
    [40, 40],
    [120, 90],
    [200, 40],
  ]);
  await app.pressButton('Done');
  await expect(app.getText('Saved')).toBeVisible();
  const inkPath = app.getControl('button', 'Edit handwriting').locator('path').last();
  const expectedPathData = await inkPath.getAttribute('d');

  await app.restart();
  await getDateCell(app, TODAY).click();

  await expect(getTextInput(app)).toHaveValue('公園を散歩した。\nPark walk 🌳');
  const thumbnail = app.getControl('button', 'Photo 1 of 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 480);
  await expect(inkPath).toHaveAttribute('d', expectedPathData);
});

test('an entry is written and read back while offline', async ({ app, context }) => {
  await app.launch({ time: LAUNCH_TIME });
  await context.setOffline(true);

  await getDateCell(app, TODAY).click();
  await getTextInput(app).fill('No signal on the mountain');
  await addLibraryPhotos(app, 1);
  await app.pressButton('Back');

  await expect(getDateCell(app, TODAY)).toHaveAccessibleName(/, entry, photos/);
  await getDateCell(app, TODAY).click();
  await expect(getTextInput(app)).toHaveValue('No signal on the mountain');
});

test('a holiday’s entry shows its name and rokuyō', async ({ app }) => {
  await app.launch({ time: LAUNCH_TIME });

  await getDateCell(app, 'Tue, November 3, 2026').click();

  await expect(app.getControl('heading', 'November 3')).toBeVisible();
  await expect(app.getText('Culture Day')).toBeVisible();
  await expect(app.getText('Tomobiki')).toBeVisible();
});

test('a tap on the blank part of the page starts writing', async ({ app }) => {
  await app.launch({ time: LAUNCH_TIME });
  await getDateCell(app, 'Mon, November 16, 2026').click();
  await expect(getTextInput(app)).not.toBeFocused();

  await app.page.mouse.click(195, 700);

  await expect(getTextInput(app)).toBeFocused();
});

test('the text grows with its content, and the toolbar stays in view', async ({ app }) => {
  await launchAndOpenToday(app);

  await getTextInput(app).fill(LONG_TEXT);

  const { height } = await getTextInput(app).boundingBox();
  expect(height).toBeGreaterThan(app.page.viewportSize().height);
  await expect(app.getControl('button', 'Draw')).toBeInViewport({ ratio: 1 });
});

test('drawing below a long text brings the whole canvas into view', async ({ app }) => {
  await app.launch({ time: LAUNCH_TIME });
  await app.callRepository('saveEntryText', '2026-11-17', LONG_TEXT);
  await getDateCell(app, TODAY).click();

  await app.pressButton('Draw');

  await expect(getCanvas(app)).toBeInViewport({ ratio: 0.99 });
});

test('a camera photo is stored upright, downscaled and without its location', async ({ app }) => {
  await launchAndOpenToday(app);

  await addPhotoFiles(app, [await createCameraJpeg(app.page)], 'Camera');

  const [photo] = await app.callRepository('listPhotos', { type: 'entry', date: '2026-11-17' });
  expect(await inspectStoredPhoto(app.page, photo.id)).toEqual({
    width: 1365,
    height: 2048,
    redCorners: ['topLeft', 'topRight'],
    hasExif: false,
  });
});

test('one unreadable image does not lose the others', async ({ app }) => {
  const [firstFile, lastFile] = createImageFiles(2);
  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await launchAndOpenToday(app);

  await addPhotoFiles(app, [firstFile, damagedFile, lastFile]);

  await expect(app.getControl('alertdialog', '1 photo wasn’t added')).toContainText('damaged');
  await app.pressButton('OK');
  await expect(app.getControl('button', 'Photo 2 of 2')).toBeVisible();
});

test('an entry keeps the first 30 of 31 photos and says why', async ({ app }) => {
  await launchAndOpenToday(app);

  await addLibraryPhotos(app, 31);

  await expect(app.getControl('alertdialog', '1 photo wasn’t added')).toContainText(
    'A day can hold up to 30 photos.',
  );
  await app.pressButton('OK');
  await expect(app.getControl('button', 'Photo 30 of 30')).toBeInViewport();
});

test('text past the limit gets a message, and stays in the editor', async ({ app }) => {
  const oversizedText = 'word '.repeat(20_001);
  await launchAndOpenToday(app);
  await getTextInput(app).fill('Park walk');
  await expect(app.getText('Saved')).toBeVisible();

  await getTextInput(app).fill(oversizedText);
  await app.pressButton('Back');

  await expect(app.page.getByRole('alertdialog')).toContainText('up to 100,000 characters');
  await app.pressButton('Keep editing');
  await expect(getTextInput(app)).toHaveValue(oversizedText);
  expect(await app.callRepository('getEntry', '2026-11-17')).toMatchObject({ text: 'Park walk' });
});

test('a deleted entry leaves the calendar for Trash', async ({ app }) => {
  await launchAndOpenToday(app);
  await getTextInput(app).fill('Park walk');

  await app.pressButton('Delete');

  await expect(getDateCell(app, TODAY)).not.toHaveAccessibleName(/, entry/);
  await app.pressButton('Trash');
  await expect(app.getText('30 days left')).toBeVisible();
});
