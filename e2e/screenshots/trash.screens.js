const { test } = require('./fixtures');

const MILLISECONDS_PER_DAY = 86_400_000;

test('trash', async ({ app, page, t, launchApp, captureScreen }) => {
  await launchApp({ time: '2026-10-19T09:41:00+09:00' });
  await app.loadSampleLibrary({ dayCount: 80 });
  await app.setDatabaseFault('failReads');
  await app.pressButton(t('buttons.trash'));
  await captureScreen('trash-error');
  await app.setDatabaseFault('blockReads');
  await app.pressButton(t('retry'));
  await captureScreen('trash-loading');
  await app.setDatabaseFault(null);
  await captureScreen('trash-empty');

  const { records } = await app.dumpLibrary();
  // Their notifications would cover the header as the clock advances.
  for (const { id } of records.reminder) await app.callRepository('deleteRecord', 'reminder', id);
  const deletions = [
    ['note', records.note.find((note) => note.title.startsWith('京都') && !note.folderId).id, 11],
    ['folder', records.note.find((note) => note.folderId).folderId, 9],
    ['photo', records.photo.find((photo) => photo.keywords.length > 0).id, 6],
    ['entry', records.drawing[0].ownerId, 3],
  ];
  for (const [type, id, dayCount] of deletions) {
    await app.callRepository('trashRecord', type, id);
    await page.clock.fastForward(dayCount * MILLISECONDS_PER_DAY);
  }
  await app.pressButton(t('back'));
  await app.pressButton(t('buttons.trash'));
  await captureScreen('trash');
  await app.pressButton(t('trash:emptyTrash'));
  await captureScreen('trash-empty-dialog');
  await app.pressButton(t('cancel'));

  for (const [index, [type]] of [...deletions].reverse().entries()) {
    await app
      .getControl('button', /days? left|あと\d+日/)
      .nth(index)
      .click();
    await captureScreen(`trash-preview-${type}`);
    if (type !== 'note') await app.pressButton(t('back'));
  }
  await app.pressButton(t('trash:deleteForever'));
  await captureScreen('trash-purge-dialog');
});
