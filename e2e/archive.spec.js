const { buildDayOneFile, downloadFile, pickFile } = require('./support/archives');
const { expect, test } = require('./support/fixtures');

const TIME = '2026-11-17T09:00:00+09:00';

async function openFromSettings(app, rowLabel) {
  await app.openTab('Settings');
  await app.pressButton(rowLabel);
}

async function exportFile(app) {
  await openFromSettings(app, 'Export');
  await app.pressButton('Start export');
  return downloadFile(app, 'Save or share');
}

async function importFile(app, file) {
  await openFromSettings(app, 'Import');
  await pickFile(app, 'Choose a file', file);
  await app.pressButton('Start import');
  await app.getText('Import complete').waitFor();
}

test('an export imports into an empty library with equal records and photo bytes', async ({
  app,
  secondApp,
}) => {
  await app.launch({ time: TIME, settings: { theme: 'forest' } });
  await app.loadSampleLibrary({ dayCount: 14 });
  const note = await app.callRepository('createNote', { title: 'Sketch' });
  const strokes = [{ color: '#282422', width: 3, points: [[10, 20, 0]] }];
  await app.callRepository(
    'saveDrawing',
    { type: 'note', id: note.id },
    { strokes, width: 360, height: 240 },
  );
  await app.callRepository('trashRecord', 'note', note.id);
  await app.callRepository('saveRecord', 'childProfile', {
    id: crypto.randomUUID(),
    name: 'はな',
    birthDate: '2025-07-01',
  });
  const file = await exportFile(app);
  const expectedLibrary = await app.dumpLibrary();

  await secondApp.launch({ time: TIME });
  await importFile(secondApp, file);

  expect(Object.values(expectedLibrary.records).map((records) => records.length)).not.toContain(0);
  expect(await secondApp.dumpLibrary()).toEqual(expectedLibrary);
});

test('an import merges into a written day, and a second one has nothing to add', async ({
  app,
  secondApp,
}) => {
  await app.launch({ time: TIME });
  await app.callRepository('saveEntryText', '2026-11-17', 'Park walk');
  const file = await exportFile(app);
  await secondApp.launch({ time: TIME });
  await secondApp.callRepository('saveEntryText', '2026-11-17', 'Curry for dinner');

  await importFile(secondApp, file);
  await pickFile(secondApp, 'Import another file', file);

  await expect(secondApp.getText('Nothing new to add')).toBeVisible();
  expect(await secondApp.callRepository('getEntry', '2026-11-17')).toMatchObject({
    text: 'Curry for dinner\n\nPark walk',
  });
});

test('a Day One export imports with its local date, plain text and photo', async ({ app }) => {
  await app.launch({ time: TIME });
  const entry = {
    uuid: 'A1',
    creationDate: '2026-11-11T06:00:00Z',
    timeZone: 'Pacific/Honolulu',
    text: '# Beach\n\nFirst **swim**\\!\n\n![](dayone-moment://P1)\n\n![](dayone-moment:/video/V1)',
    photos: [{ identifier: 'P1', md5: 'aa', type: 'png', orderInEntry: 0 }],
  };

  await importFile(app, await buildDayOneFile(app, [entry]));

  await expect(app.getControl('button', 'Videos, 1')).toBeVisible();
  expect((await app.dumpLibrary()).records).toMatchObject({
    entry: [{ date: '2026-11-10', text: 'Beach\n\nFirst swim!' }],
    photo: [{ takenDate: '2026-11-10', width: 120, height: 80 }],
  });
});

test('a file that was cut short is refused with its cause', async ({ app, page }) => {
  await app.launch({ time: TIME });
  const { name, buffer } = await buildDayOneFile(app, []);
  await openFromSettings(app, 'Import');

  await pickFile(app, 'Choose a file', { name, buffer: buffer.subarray(0, 100) });

  await expect(page.getByText('This ZIP file is damaged or cut short.')).toBeVisible();
});
