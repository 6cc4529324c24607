const { test, expect } = require('./support/fixtures');
const { getBody, openFolderMenu, openNote } = require('./support/notes');
const { addLibraryPhotos } = require('./support/photos');
const { dragRow } = require('./support/reorder');

const LAUNCH_TIME = '2026-11-17T09:00:00+09:00';
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

async function createFolder(app, name, buttonLabel = 'New folder') {
  await app.pressButton(buttonLabel);
  await app.getControl('textbox', 'Folder name').fill(name);
  await app.pressButton('Create');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

function expectFolderOrder(app, names) {
  return expect(app.getControl('button', /, \d+ notes?$/)).toContainText(names);
}

async function restartAfterDays(app, dayCount) {
  const currentTime = await app.page.evaluate(() => Date.now());
  await app.page.clock.setSystemTime(currentTime + dayCount * MILLISECONDS_PER_DAY);
  await app.restart();
}

test.beforeEach(({ app }) => app.launch({ time: LAUNCH_TIME }));

test('acceptance check 4: a search for ZOO finds the photo with the keyword zoo', async ({
  app,
}) => {
  await app.pressButton(/November 17, 2026/);
  await addLibraryPhotos(app, 1);
  await app.pressButton('Photo 1 of 1');
  await app.pressButton('Add keyword');
  await app.getControl('textbox', 'Keyword').fill('zoo');
  await app.pressButton('Add');
  await expect(app.getControl('button', 'Remove keyword zoo')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('Search');
  await app.page.getByPlaceholder('Diary, notes and photos').fill('ZOO');

  await expect(app.getText('Photos · 1')).toBeVisible();
  await expect(app.getControl('button', 'Photo from November 17, 2026: zoo')).toBeVisible();
});

test('acceptance check 5: a pinned and a dragged folder keep their order after a restart', async ({
  app,
}) => {
  await app.openTab('Folders');
  await createFolder(app, 'First', 'Create a folder');
  await createFolder(app, 'Second');
  await createFolder(app, 'Third');

  await openFolderMenu(app, 'Third');
  await app.pressButton('Pin');
  await expectFolderOrder(app, ['Third', 'First', 'Second']);
  await dragRow(app, 'First', 'Second');
  await expectFolderOrder(app, ['Third', 'Second', 'First']);
  // This read waits in the database's queue until the new order is committed.
  await app.callRepository('listFolders');
  await app.restart();

  await app.openTab('Folders');
  await expectFolderOrder(app, ['Third', 'Second', 'First']);
});

test('acceptance check 6: a note deleted 29 days ago has 1 day left and returns to its folder', async ({
  app,
}) => {
  const folder = await app.callRepository('createFolder', { name: 'Recipes' });
  const bodyHtml = '<p>Simmer the onions</p>';
  await app.callRepository('createNote', { folderId: folder.id, title: 'Soup', bodyHtml });
  await app.openTab('Folders');
  await app.pressButton('Recipes, 1 note');
  await openNote(app, 'Soup');
  await app.pressButton('Delete');
  await expect(app.getText('This folder is empty')).toBeVisible();
  await restartAfterDays(app, 29);

  await app.pressButton('Trash');
  await expect(app.getText('1 day left')).toBeVisible();
  await app.pressButton('Soup, Note, 1 day left');
  await expect(app.getText('Simmer the onions')).toBeVisible();
  await app.pressButton('Restore');
  await expect(app.getText('Trash is empty')).toBeVisible();

  await app.pressButton('Back');
  await app.openTab('Folders');
  await app.pressButton('Recipes, 1 note');
  await expect(app.getControl('button', 'Soup')).toBeVisible();
});

test('acceptance check 7: an item deleted 31 days ago is gone from Trash at launch', async ({
  app,
}) => {
  const note = await app.callRepository('createNote', { title: 'Old list' });
  await app.callRepository('trashRecord', 'note', note.id);
  await app.pressButton('Trash');
  await expect(app.getText('Old list')).toBeVisible();

  await restartAfterDays(app, 31);

  await expect.poll(() => app.callRepository('getNote', note.id)).toBeNull();
  await app.pressButton('Trash');
  await expect(app.getText('Trash is empty')).toBeVisible();
});

test('a folder that is dragged into the other group stays in its own', async ({ app }) => {
  const pinnedFolder = await app.callRepository('createFolder', { name: 'First' });
  await app.callRepository('updateFolder', pinnedFolder.id, { pinned: true });
  await app.callRepository('createFolder', { name: 'Second' });
  await app.callRepository('createFolder', { name: 'Third' });
  await app.openTab('Folders');

  await dragRow(app, 'Third', 'First');

  await expectFolderOrder(app, ['First', 'Third', 'Second']);
});

test('a note moves into a folder that is created from its picker', async ({ app, page }) => {
  await app.openTab('Notes');
  await app.pressButton('Write a note');
  await getBody(app).click();
  await page.keyboard.type('Book the train');

  await app.pressButton('Move to folder, No folder');
  await createFolder(app, 'Travel');
  await expect(app.getControl('button', 'Move to folder, Travel')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText('No notes yet')).toBeVisible();
  await app.openTab('Folders');
  await app.pressButton('Travel, 1 note');
  await expect(app.getControl('button', 'Book the train')).toBeVisible();
});

test('a long list renders few cards at a time and scrolls to its oldest note', async ({
  app,
  page,
}) => {
  for (let index = 0; index < 45; index += 1) {
    await app.callRepository('createNote', { title: `Note ${index}`, bodyHtml: '<p>Text</p>' });
  }
  await app.openTab('Notes');
  await app.getControl('button', 'Note 44').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getControl('button', 'Note 0')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });

  expect(await app.getControl('button', /^Note \d+$/).count()).toBeLessThan(30);
});
