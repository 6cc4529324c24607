const { expect } = require('@playwright/test');

const { drawLandscape } = require('../../dev/sample/pictures');
const { createRandom } = require('../../dev/sample/random');
const englishTexts = require('../../src/shared/i18n/locales/en/photos.json');
const japaneseTexts = require('../../src/shared/i18n/locales/ja/photos.json');

const PROGRESS_LABEL = new RegExp(
  `${englishTexts.import.progress}|${japaneseTexts.import.progress}`,
);
const IMPORT_TIMEOUT_MILLISECONDS = 120_000;

/** Returns `count` distinct 640 × 480 images, in the form that a file chooser takes. */
function createImageFiles(count) {
  const random = createRandom(count);
  return Array.from({ length: count }, (_, index) => ({
    name: `landscape-${index}.bmp`,
    mimeType: 'image/bmp',
    buffer: Buffer.from(drawLandscape(random, index)),
  }));
}

/** Presses `buttonLabel`, answers the file chooser with `files`, and waits for the import to end. */
async function addPhotoFiles(app, files, buttonLabel = 'Photo library') {
  const progressBar = app.getControl('progressbar', PROGRESS_LABEL);
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonLabel),
  ]);
  await expect(progressBar).toBeVisible();
  await fileChooser.setFiles(files);
  await expect(progressBar).toBeHidden({ timeout: IMPORT_TIMEOUT_MILLISECONDS });
}

function addLibraryPhotos(app, count, buttonLabel) {
  return addPhotoFiles(app, createImageFiles(count), buttonLabel);
}

/** `source` is 'camera' or 'library'. */
function denyPhotoPermission(app, source) {
  return app.page.evaluate((name) => {
    window.koyomi.services.photoPicker.permissions[name] = 'denied';
  }, source);
}

module.exports = { addLibraryPhotos, addPhotoFiles, createImageFiles, denyPhotoPermission };
