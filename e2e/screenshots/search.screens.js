const { test } = require('./fixtures');

test('search', async ({ app, page, t, launchApp, captureScreen }) => {
  async function captureQuery(query, name) {
    await page.getByRole('searchbox').fill(query);
    await page.clock.runFor(300);
    await captureScreen(name);
  }

  await launchApp();
  await app.loadSampleLibrary({ dayCount: 70, seed: 3 });
  await app.pressButton(t('buttons.search'));
  await captureScreen('search-prompt');
  await app.setDatabaseFault('blockReads');
  await captureQuery('動物園', 'search-loading');
  await app.setDatabaseFault(null);
  await captureScreen('search-results');
  await captureQuery('の', 'search-paged');
  await captureQuery('宇宙旅行', 'search-empty');
  await app.setDatabaseFault('failReads');
  await captureQuery('海', 'search-error');
  await captureQuery('あ'.repeat(201), 'search-too-long');
});
