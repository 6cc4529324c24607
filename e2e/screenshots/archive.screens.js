const { test } = require('./fixtures');
const { buildDayOneFile, downloadFile, pickFile } = require('../support/archives');

/** Makes `fileStorage[method]` wait, after `allowedCallCount` calls, until `resumeStorage`. */
function pauseStorage(page, method, allowedCallCount) {
  return page.evaluate(
    (options) => {
      const { fileStorage } = window.koyomi.services;
      const originalMethod = fileStorage[options.method];
      const { promise, resolve } = Promise.withResolvers();
      let callCount = 0;
      window.resumeStorage = resolve;
      fileStorage[options.method] = async (...parameters) => {
        callCount += 1;
        if (callCount > options.allowedCallCount) await promise;
        return originalMethod(...parameters);
      };
    },
    { method, allowedCallCount },
  );
}

function resumeStorage(page) {
  return page.evaluate(() => window.resumeStorage());
}

function buildDayOneEntries() {
  return Array.from({ length: 24 }, (_, index) => ({
    uuid: `ENTRY${index}`,
    creationDate: new Date(Date.UTC(2026, 10, 17 - index * 90)).toISOString(),
    timeZone: 'Asia/Tokyo',
    text: '公園で散歩',
    photos: index % 2 === 0 ? [{ md5: index % 12 === 0 ? 'missing' : 'aa' }] : [],
    videos: index % 5 === 0 ? Array(1 + (index % 3)).fill({}) : [],
  }));
}

test('first steps and export', async ({ app, page, launchApp, captureScreen, t }) => {
  await launchApp();
  await app.openTab(t('tabs.Settings'));
  await app.pressButton(t('archive:import.title'));
  await captureScreen('import');
  await app.pressButton(t('back'));
  await app.setDatabaseFault('failReads');
  await app.pressButton(t('archive:export.title'));
  await captureScreen('export-load-error');
  await app.setDatabaseFault('blockReads');
  await app.pressButton(t('retry'));
  await captureScreen('export-loading');
  await app.setDatabaseFault(null);
  await captureScreen('export-empty');
  await app.loadSampleLibrary();
  await captureScreen('export');

  await pauseStorage(page, 'readBytes', 15);
  await app.pressButton(t('archive:export.start'));
  await captureScreen('export-running');
  await app.pressButton(t('back'));
  await captureScreen('export-stop-dialog');
  await app.pressButton(t('archive:leave.cancel'));
  await resumeStorage(page);
  await app.getText(t('archive:export.ready')).waitFor();
  await captureScreen('export-ready');
  await app.pressButton(t('back'));
  await captureScreen('export-unsaved-dialog');
  await app.pressButton(t('archive:leave.confirm'));

  // A part ends by its photos' recorded sizes, so a large one splits the export.
  const photos = await app.callRepository('findRecords', 'photo', 'TRUE ORDER BY takenDate', []);
  await app.callRepository('saveRecord', 'photo', { ...photos[5], byteCount: 1.9e9 });
  await app.callRepository('saveRecord', 'photo', { ...photos[0], id: crypto.randomUUID() });
  await page.evaluate(() => {
    const availableByteCounts = [1.2e9, 1e10];
    window.koyomi.services.fileStorage.getAvailableByteCount = async () =>
      availableByteCounts.shift();
  });
  await app.pressButton(t('archive:export.title'));
  await app.pressButton(t('archive:export.start'));
  await captureScreen('export-storage-full');
  await app.pressButton(t('archive:export.start'));
  await downloadFile(app, t('archive:export.sharePart', { number: 1, total: 2 }));
  await captureScreen('export-parts');
});

test('import', async ({ app, page, launchApp, captureScreen, t }) => {
  async function captureStep(titleKey, name) {
    await app.getText(t(`archive:import.${titleKey}`)).waitFor();
    await captureScreen(name);
  }

  await launchApp();
  await app.callRepository('saveEntryText', '2026-11-17', '今日の日記');
  const fileName = '2026-11-17_9-41-AM-Family journal and childcare diary.zip';
  const file = await buildDayOneFile(app, buildDayOneEntries(), fileName);
  await app.openTab(t('tabs.Settings'));
  await app.pressButton(t('archive:import.title'));
  await pickFile(app, t('archive:import.choose'), { ...file, buffer: file.buffer.subarray(0, 99) });
  await captureStep('unreadable', 'import-damaged');

  await pauseStorage(page, 'openReader', 0);
  await pickFile(app, t('archive:import.chooseAnother'), file);
  await captureStep('checking', 'import-checking');
  await resumeStorage(page);
  await captureStep('previewTitle', 'import-preview');
  await app.pressButton(new RegExp(`^${t('archive:skipped.reasons.video.label')}`));
  await captureScreen('import-skipped-sheet');
  await page.keyboard.press('Escape');
  await app.getText(t('archive:import.dayOneHint')).scrollIntoViewIfNeeded();
  await captureScreen('import-preview-end');

  await app.setDatabaseFault('failWrites');
  await app.pressButton(t('archive:import.start'));
  await captureStep('stopped', 'import-failed');
  await app.setDatabaseFault(null);
  await app.pressButton(t('archive:import.resume'));
  await pauseStorage(page, 'getAvailableByteCount', 6);
  await app.pressButton(t('archive:import.start'));
  await captureStep('running', 'import-running');
  await app.pressButton(t('back'));
  await captureScreen('import-stop-dialog');
  await app.pressButton(t('archive:leave.cancel'));
  await resumeStorage(page);
  await captureStep('finished', 'import-finished');
  await pickFile(app, t('archive:import.importAnother'), file);
  await captureStep('nothingNew', 'import-nothing-new');
});
