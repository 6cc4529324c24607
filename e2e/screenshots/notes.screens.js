const { test, expect } = require('./fixtures');
const { drawStroke } = require('../support/drawing');
const {
  getBody,
  getInlinePhotos,
  openFolderMenu,
  openNote,
  selectText,
} = require('../support/notes');
const { denyPhotoPermission } = require('../support/photos');

const LONG_NAME = '夏休みに家族みんなで行きたい場所と、そこで食べたいものをまとめておくリスト';
const FORMATTED_BODY = `<p>1日目は<strong>嵐山</strong>。<u>渡月橋</u>のあと、<em>竹林</em>を歩いて湯豆腐。</p>
  <h2>持ち物</h2><ul data-type="taskList">
  <li data-type="taskItem" data-checked="true"><p>抱っこひも</p></li>
  <li data-type="taskItem" data-checked="false"><p>母子手帳</p></li></ul>
  <h3>お土産</h3><ul><li><p>八つ橋</p></li><li><p>ちりめん山椒</p></li></ul>
  <ol><li><p>新幹線を予約する</p></li><li><p>宿に電話する</p></li></ol>`;

async function closeSheet(app) {
  await app.page.keyboard.press('Escape');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

test('lists and folder sheets', async ({ app, launchApp, captureScreen, t }) => {
  await launchApp();
  await app.openTab(t('tabs.Notes'));
  await captureScreen('notes-empty');
  await app.openTab(t('tabs.Folders'));
  await captureScreen('folders-empty');
  await app.pressButton(t('notes:folders.emptyAction'));
  await captureScreen('folders-new');
  await app.pressButton(t('notes:folders.create'));
  await captureScreen('folders-new-invalid');
  await closeSheet(app);

  await app.loadSampleLibrary();
  await captureScreen('folders');
  const folder = await app.callRepository('createFolder', { name: LONG_NAME, color: 'teal' });
  await app.callRepository('updateFolder', folder.id, { pinned: true });
  await app.getControl('button', t('reorder.handle', { name: LONG_NAME })).hover();
  await app.page.mouse.down();
  await captureScreen('folders-dragging');
  await app.page.mouse.up();
  await openFolderMenu(app, LONG_NAME);
  await captureScreen('folders-menu');
  await app.pressButton(t('notes:folders.changeColor'));
  await captureScreen('folders-color');
  await closeSheet(app);

  await app.pressButton(new RegExp(`^${LONG_NAME},`));
  await captureScreen('folder-notes-empty');
  await app.callRepository('createNote', {
    folderId: folder.id,
    title: LONG_NAME,
    bodyHtml: FORMATTED_BODY,
  });
  await captureScreen('folder-notes');
  await app.pressButton(t('more'));
  await app.pressButton(t('notes:folders.rename'));
  await captureScreen('folders-rename');
  await closeSheet(app);
  await app.pressButton(t('back'));
  await app.openTab(t('tabs.Notes'));
  await captureScreen('notes');

  const { records } = await app.dumpLibrary();
  const photoNote = records.note.find(
    ({ folderId, bodyHtml }) => !folderId && /<img.*<ul/.test(bodyHtml),
  );
  await openNote(app, photoNote.title);
  await getInlinePhotos(app).locator('img[src]').waitFor();
  await captureScreen('note-editor');
  await app.pressButton(t('notes:picker.button', { name: t('notes:picker.noFolder') }));
  await captureScreen('note-editor-folder-picker');
});

test('editor states', async ({ app, launchApp, captureScreen, t }) => {
  await launchApp();
  await app.callRepository('createNote', { title: LONG_NAME, bodyHtml: FORMATTED_BODY });
  await app.openTab(t('tabs.Notes'));
  await app.pressButton(t('notes:list.newNote'));
  await getBody(app).waitFor();
  await captureScreen('note-editor-empty');
  await denyPhotoPermission(app, 'camera');
  await app.pressButton(t('buttons.camera'));
  await captureScreen('note-editor-camera-denied');
  await app.page.keyboard.press('Escape');
  await app.getControl('textbox', t('notes:editor.title')).fill(LONG_NAME.repeat(6));
  await app.getControl('button', t('save.failed')).waitFor();
  await captureScreen('note-editor-title-too-long');
  await app.pressButton(t('back'));
  await captureScreen('note-editor-unsaved');
  await app.pressButton(t('save.discard'));
  await expect(app.page.getByRole('status')).toBeHidden();

  await openNote(app, LONG_NAME);
  await selectText(app, '湯豆腐');
  await app.pressButton(t('notes:formats.show'));
  await app.getControl('switch', t('notes:formats.bold')).click();
  await app.getText(t('save.saved')).waitFor();
  await captureScreen('note-editor-format');
  await app.pressButton(t('buttons.draw'));
  await drawStroke(app, [
    [40, 120],
    [90, 40],
    [140, 120],
    [190, 60],
    [240, 120],
  ]);
  await captureScreen('note-editor-drawing');
  await app.pressButton(t('done'));
  await captureScreen('note-editor-handwriting');
  await app.updateSettings({ editorButtons: [{ id: 'delete', visible: false }] });
  await app.pressButton(t('more'));
  await captureScreen('note-editor-menu');
  await app.pressButton(t('buttons.delete'));
  await app.openTab(t('tabs.Calendar'));
  await app.pressButton(t('buttons.trash'));
  await expect(app.page.getByRole('status')).toBeHidden();
  await app.pressButton(new RegExp(LONG_NAME));
  await captureScreen('note-preview');
});

for (const [fault, state] of [
  ['blockReads', 'loading'],
  ['failReads', 'error'],
]) {
  test(`${state} states`, async ({ app, launchApp, captureScreen, t }) => {
    await launchApp();
    await app.setDatabaseFault(fault);
    await app.openTab(t('tabs.Folders'));
    // The fault can also fail a startup task, whose toast would cover the screen.
    await expect(app.page.getByRole('status')).toBeHidden();
    await captureScreen(`folders-${state}`);
    await app.openTab(t('tabs.Notes'));
    await captureScreen(`notes-${state}`);
    await app.setDatabaseFault(null);
    await app.callRepository('createNote', { title: LONG_NAME });
    await app.getControl('button', LONG_NAME).waitFor();
    await app.setDatabaseFault(fault);
    await app.pressButton(LONG_NAME);
    await captureScreen(`note-editor-${state}`);
  });
}
