const { test } = require('./fixtures');

const KEYWORDS = {
  ja: '秋、はじめての動物園でライオンを見た日のいちばんお気に入りの写真、家族、おでかけ',
  en: 'autumn, the day she saw a real lion for the first time, family, outing',
};

test('Media states', async ({ app, launchApp, captureScreen, t }) => {
  await launchApp();
  await app.pressButton(t('buttons.media'));
  await app.getText(t('photos:media.emptyTitle')).waitFor();
  await captureScreen('media-empty');
  await app.pressButton(t('back'));

  await app.setDatabaseFault('failReads');
  await app.pressButton(t('buttons.media'));
  await captureScreen('media-error');
  await app.setDatabaseFault('blockReads');
  await app.pressButton(t('retry'));
  await captureScreen('media-loading');
});

test('Media and Photo detail', async ({ app, page, launchApp, captureScreen, t, locale }) => {
  const thumbnails = app.getControl('button', /^Photo from|日の写真$/);
  await launchApp();
  await app.loadSampleLibrary({ dayCount: 60, entryProbability: 0.35 });
  await app.pressButton(t('buttons.media'));
  await thumbnails.first().waitFor();
  await captureScreen('media');

  await app.setDatabaseFault('failReads');
  await thumbnails.nth(2).click();
  await captureScreen('photo-error');
  await app.setDatabaseFault('blockReads');
  await app.pressButton(t('retry'));
  await captureScreen('photo-loading');
  await app.setDatabaseFault(null);
  await captureScreen('photo');

  const keywordField = app.getControl('textbox', t('photos:keywords.field'));
  await app.pressButton(t('photos:keywords.addTitle'));
  await captureScreen('photo-keyword-sheet');
  await keywordField.press('Enter');
  await captureScreen('photo-keyword-error');
  await keywordField.fill(KEYWORDS[locale]);
  await keywordField.press('Enter');
  await keywordField.waitFor({ state: 'hidden' });
  await page.mouse.dblclick(160, 220);
  await captureScreen('photo-zoomed-long-keywords');
  await app.pressButton(t('photos:detail.delete'));
  await app.getText(t('movedToTrash')).waitFor();
  await captureScreen('photo-deleted');

  await page.getByRole('status').waitFor({ state: 'hidden' });
  await app.pressButton(t('back'));
  await page.evaluate(() => window.koyomi.services.fileStorage.deleteDirectory('photos'));
  await thumbnails.nth(7).click();
  await captureScreen('photo-file-missing');
});
