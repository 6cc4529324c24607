const { test, expect } = require('./fixtures');
const { createSampleDrawing } = require('../../dev/sample/drawings');
const { createRandom } = require('../../dev/sample/random');
const { getDateCell } = require('../support/calendar');
const {
  addLibraryPhotos,
  addPhotoFiles,
  createImageFiles,
  denyPhotoPermission,
} = require('../support/photos');

const DATE = '2026-11-03';
const TEXTS = {
  ja: '朝から動物園へ。ライオンを見て「にゃんにゃん」と大よろこび。\n帰りの電車では、どんぐりを握ったままぐっすり眠っていた。',
  en: 'Off to the zoo first thing. She saw the lion and shouted “Kitty!”\nOn the train home she fell asleep, still holding an acorn.',
};

function openNovemberDay(app, day) {
  return getDateCell(app, `(2026年11月${day}日|\\w+, November ${day}, 2026)`).click();
}

test('Day Entry with content', async ({ app, page, launchApp, captureScreen, t, locale }) => {
  await launchApp();
  await app.callRepository('saveEntryText', DATE, TEXTS[locale]);
  const drawing = createSampleDrawing(createRandom(1));
  await app.callRepository('saveDrawing', { type: 'entry', date: DATE }, drawing);
  await app.callRepository('saveRecord', 'childProfile', {
    id: 'child',
    name: locale === 'ja' ? 'はな' : 'Hana',
    birthDate: '2025-06-20',
  });
  await app.callRepository('saveRecord', 'reminder', {
    id: 'reminder',
    date: DATE,
    time: '18:00',
    title: 'Zoo',
    snoozeMinutes: 5,
    state: 'fired',
  });
  await openNovemberDay(app, 3);
  await addLibraryPhotos(app, 2, t('buttons.library'));
  await app.getControl('textbox', t('diary:text')).fill(`${TEXTS[locale]} `);
  await app.getText(t('save.saved')).waitFor();
  await captureScreen('diary-entry');

  await app.pressButton(t('buttons.draw'));
  await captureScreen('diary-drawing');
  await app.pressButton(t('done'));

  await app.updateSettings({
    editorButtons: [
      { id: 'reminder', visible: false },
      { id: 'delete', visible: false },
    ],
  });
  await app.pressButton(t('more'));
  await captureScreen('diary-menu');
  await app.pressButton(t('diary:move.title'));
  await expect(app.getControl('button', t('diary:move.confirm'))).toBeInViewport({ ratio: 1 });
  await captureScreen('diary-move');
  await page.keyboard.press('Escape');

  await app.pressButton(t('more'));
  await app.pressButton(t('buttons.delete'));
  await app.getText(t('movedToTrash')).waitFor();
  await captureScreen('diary-deleted');
});

test('Day Entry states', async ({ app, page, launchApp, captureScreen, t, locale }) => {
  await launchApp();
  await app.setDatabaseFault('blockReads');
  await openNovemberDay(app, 23);
  await captureScreen('diary-loading');
  await app.setDatabaseFault('failReads');
  await captureScreen('diary-error');
  await app.setDatabaseFault(null);
  await app.pressButton(t('retry'));
  await captureScreen('diary-empty');

  await denyPhotoPermission(app, 'camera');
  await app.pressButton(t('photos:strip.add'));
  await captureScreen('diary-photo-source');
  await page.getByRole('dialog').getByLabel(t('buttons.camera')).click();
  await captureScreen('diary-camera-denied');
  await page.keyboard.press('Escape');

  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(8) };
  await addPhotoFiles(app, [damagedFile, ...createImageFiles(4)], t('buttons.library'));
  await captureScreen('diary-photo-unreadable');
  await app.pressButton(t('ok'));

  // The third photo's hash never resolves, which holds the import at 2 of 5.
  await page.evaluate(() => {
    const computeDigest = crypto.subtle.digest.bind(crypto.subtle);
    let callCount = 0;
    crypto.subtle.digest = (...parameters) =>
      ++callCount <= 2 ? computeDigest(...parameters) : new Promise(() => {});
  });
  page.once('filechooser', (fileChooser) => fileChooser.setFiles(createImageFiles(5)));
  await app.pressButton(t('buttons.library'));
  await app.getText('2 / 5').waitFor();
  await captureScreen('diary-photo-progress');

  await app.pressButton(t('back'));
  await openNovemberDay(app, 23);
  await app.setDatabaseFault('failWrites');
  await app.getControl('textbox', t('diary:text')).fill(`${TEXTS[locale]}\n`.repeat(8));
  await app.getText(t('save.failed')).waitFor();
  await captureScreen('diary-save-failed');
  await app.pressButton(t('back'));
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('diary-unsaved-dialog');
});
