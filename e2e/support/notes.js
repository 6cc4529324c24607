const { expect } = require('@playwright/test');

function getWebView(app) {
  return app.page.getByTitle('WebView').filter({ visible: true });
}

/** Returns the rich-text body of the visible Note Editor. */
function getBody(app) {
  return getWebView(app).contentFrame().getByRole('textbox');
}

function getInlinePhotos(app) {
  return getBody(app).getByRole('button');
}

async function openNote(app, title) {
  await app.pressButton(title);
  await expect(getBody(app)).toBeVisible();
}

/** Launches the app with one stored note, opens it, and returns its record. */
async function launchInNote(app, bodyHtml = '') {
  await app.launch();
  const note = await app.callRepository('createNote', { title: 'Trip', bodyHtml });
  await app.openTab('Notes');
  await openNote(app, note.title);
  return note;
}

function expectStoredBody(app, note, expectedHtml) {
  return expect
    .poll(async () => (await app.callRepository('getNote', note.id))?.bodyHtml)
    .toBe(expectedHtml);
}

/** Selects `text` in the body, or puts the cursor after it if `isCollapsed`. */
async function selectText(app, text, { isCollapsed = false } = {}) {
  await getBody(app).evaluate(
    ({ editor }, options) => {
      editor.view.focus();
      editor.state.doc.descendants((node, position) => {
        if (!node.text?.includes(options.text)) return;
        const from = position + node.text.indexOf(options.text);
        const to = from + options.text.length;
        editor.commands.setTextSelection({ from: options.isCollapsed ? to : from, to });
      });
    },
    { text, isCollapsed },
  );
}

async function openFolderMenu(app, name) {
  await app.getControl('button', new RegExp(`^${name},`)).hover();
  await app.page.mouse.down();
  await app.getControl('dialog', name).waitFor();
  await app.page.mouse.up();
}

module.exports = {
  expectStoredBody,
  getBody,
  getInlinePhotos,
  getWebView,
  launchInNote,
  openFolderMenu,
  openNote,
  selectText,
};
