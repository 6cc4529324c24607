const { test, expect } = require('./support/fixtures');
const {
  expectStoredBody,
  getBody,
  getInlinePhotos,
  launchInNote,
  openNote,
  selectText,
} = require('./support/notes');
const { addLibraryPhotos } = require('./support/photos');

function formatPhotoTag({ id }) {
  return `<img data-photo-id="${id}">`;
}

function listPhotos(app, note) {
  return app.callRepository('listPhotos', { type: 'note', id: note.id });
}

function getPhoto(app, { id }) {
  return app.callRepository('getRecord', 'photo', id);
}

/** Opens a note whose body is "Before", a photo and "After". */
async function launchInPhotoNote(app) {
  const note = await launchInNote(app, '<p>Before</p><p>After</p>');
  await selectText(app, 'Before', { isCollapsed: true });
  await addLibraryPhotos(app, 1);
  const [photo] = await listPhotos(app, note);
  const bodyHtml = `<p>Before</p>${formatPhotoTag(photo)}<p>After</p>`;
  await expectStoredBody(app, note, bodyHtml);
  return { note, photo, bodyHtml };
}

function selectFirstPhoto(app) {
  return getBody(app).evaluate(({ editor }) => {
    editor.view.focus();
    editor.commands.setNodeSelection(editor.state.doc.firstChild.nodeSize);
  });
}

test('photos go in at the cursor, in the order picked', async ({ app }) => {
  const note = await launchInNote(app, '<p>MorningEvening</p>');
  await selectText(app, 'Morning', { isCollapsed: true });

  await addLibraryPhotos(app, 3);

  const tags = (await listPhotos(app, note)).map(formatPhotoTag).join('');
  await expectStoredBody(app, note, `<p>Morning</p>${tags}<p>Evening</p>`);
  await expect(getInlinePhotos(app)).toHaveCount(3);
  await expect(getInlinePhotos(app).locator('img').last()).toHaveJSProperty('naturalWidth', 640);
});

test('a photo goes inside the list item that holds the cursor', async ({ app }) => {
  const note = await launchInNote(app, '<ol><li><p>Chop</p></li><li><p>Boil</p></li></ol>');
  await selectText(app, 'Chop');

  await addLibraryPhotos(app, 1);

  const [tag] = (await listPhotos(app, note)).map(formatPhotoTag);
  await expectStoredBody(
    app,
    note,
    `<ol><li><p>Chop</p>${tag}<p></p></li><li><p>Boil</p></li></ol>`,
  );
});

test('a photo that is removed from the body goes to the trash, and undo brings it back', async ({
  app,
  page,
}) => {
  const { note, photo, bodyHtml } = await launchInPhotoNote(app);

  await selectFirstPhoto(app);
  await page.keyboard.press('Backspace');
  await expectStoredBody(app, note, '<p>Before</p><p>After</p>');
  expect(await getPhoto(app, photo)).toMatchObject({ deletedAt: expect.any(String) });

  await app.pressButton('Undo edit');
  await expectStoredBody(app, note, bodyHtml);
  expect(await getPhoto(app, photo)).toMatchObject({ deletedAt: null });
});

test('a photo that is cut from one note and pasted into another leaves the trash', async ({
  app,
  page,
}) => {
  const { photo } = await launchInPhotoNote(app);
  const otherNote = await app.callRepository('createNote', { title: 'Album' });
  await selectFirstPhoto(app);
  await page.keyboard.press('ControlOrMeta+x');
  await app.pressButton('Back');
  await openNote(app, 'Album');
  expect(await getPhoto(app, photo)).toMatchObject({ deletedAt: expect.any(String) });

  await getBody(app).click();
  await page.keyboard.press('ControlOrMeta+v');
  await page.keyboard.type('Caption');

  await expectStoredBody(app, otherNote, `${formatPhotoTag(photo)}<p>Caption</p>`);
  expect(await getPhoto(app, photo)).toMatchObject({ ownerId: otherNote.id, deletedAt: null });
});

test('a photo that is deleted in Photo detail stays deleted after the next edit', async ({
  app,
  page,
}) => {
  const { note, photo } = await launchInPhotoNote(app);

  await getInlinePhotos(app).tap();
  await app.pressButton('Delete photo');
  await expect(getBody(app)).toBeVisible();
  await expect(getInlinePhotos(app)).toHaveCount(0);
  await selectText(app, 'After', { isCollapsed: true });
  await page.keyboard.type('!');

  await expectStoredBody(app, note, '<p>Before</p><p>After!</p>');
  expect(await getPhoto(app, photo)).toMatchObject({ deletedAt: expect.any(String) });
});

test('Undo of a deletion in Photo detail returns the photo to its position', async ({ app }) => {
  const { note, bodyHtml } = await launchInPhotoNote(app);
  await selectText(app, 'After', { isCollapsed: true });
  await getInlinePhotos(app).tap();
  await app.pressButton('Delete photo');

  await app.pressButton('Undo');

  await expect(getInlinePhotos(app)).toHaveCount(1);
  await expectStoredBody(app, note, bodyHtml);
});

test('Undo returns a photo that was the note’s only content to the open note and its folder', async ({
  app,
}) => {
  await app.launch();
  const folder = await app.callRepository('createFolder', { name: 'Travel' });
  await app.openTab('Folders');
  await app.pressButton('Travel, 0 notes');
  await app.pressButton('Write a note');
  await addLibraryPhotos(app, 1);
  await getInlinePhotos(app).tap();
  await app.pressButton('Delete photo');

  await app.pressButton('Undo');

  await expect(getInlinePhotos(app)).toHaveCount(1);
  await expect
    .poll(async () => (await app.dumpLibrary()).records.note)
    .toMatchObject([{ folderId: folder.id }]);
});

test('a photo change waits for an IME composition to end', async ({ app, page }) => {
  const { note, photo } = await launchInPhotoNote(app);
  const session = await page.context().newCDPSession(page);
  await selectText(app, 'After', { isCollapsed: true });
  await session.send('Input.imeSetComposition', {
    text: 'あめ',
    selectionStart: 2,
    selectionEnd: 2,
  });

  await app.callRepository('trashRecord', 'photo', photo.id);
  await expectStoredBody(app, note, '<p>Before</p><p>Afterあめ</p>');
  await expect(getInlinePhotos(app)).toHaveCount(1);
  await session.send('Input.insertText', { text: '雨' });

  await expect(getInlinePhotos(app)).toHaveCount(0);
  await expectStoredBody(app, note, '<p>Before</p><p>After雨</p>');
});
