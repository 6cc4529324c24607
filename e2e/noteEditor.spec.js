const { drawStroke, getCanvas } = require('./support/drawing');
const { test, expect } = require('./support/fixtures');
const {
  expectStoredBody,
  getBody,
  getWebView,
  launchInNote,
  openNote,
  selectText,
} = require('./support/notes');

const LONG_BODY = '<p>Line</p>'.repeat(60);

function buildTaskList(text, isChecked) {
  return `<ul data-type="taskList"><li data-type="taskItem" data-checked="${isChecked}"><p>${text}</p></li></ul>`;
}

function setComposition(session, text) {
  const cursor = { selectionStart: text.length, selectionEnd: text.length };
  return session.send('Input.imeSetComposition', { text, ...cursor });
}

/** Returns the array that collects each address outside the preview that reaches the network. */
async function recordExternalRequests(page) {
  const urls = [];
  await page.context().route(/example\.invalid/, (route) => {
    urls.push(route.request().url());
    return route.abort();
  });
  return urls;
}

test('each format button formats the selection, and undo reverts it', async ({ app }) => {
  const note = await launchInNote(app, '<p>Kyoto</p>');
  await app.pressButton('Format');

  for (const [label, expectedHtml] of [
    ['Bold', '<p><strong>Kyoto</strong></p>'],
    ['Italic', '<p><em>Kyoto</em></p>'],
    ['Underline', '<p><u>Kyoto</u></p>'],
    ['Heading', '<h2>Kyoto</h2>'],
    ['Subheading', '<h3>Kyoto</h3>'],
    ['Bulleted list', '<ul><li><p>Kyoto</p></li></ul>'],
    ['Numbered list', '<ol><li><p>Kyoto</p></li></ol>'],
    ['Checklist', buildTaskList('Kyoto', false)],
  ]) {
    await selectText(app, 'Kyoto');
    await app.getControl('switch', label).click();
    await expect(app.getControl('switch', label)).toBeChecked();
    await expectStoredBody(app, note, expectedHtml);
    await app.pressButton('Undo edit');
    await expect(app.getControl('switch', label)).not.toBeChecked();
  }
  await expectStoredBody(app, note, '<p>Kyoto</p>');
});

test('ticking a checklist item saves it without focusing the body', async ({ app }) => {
  const note = await launchInNote(app, buildTaskList('Camera', false));

  await getBody(app).getByRole('checkbox', { name: 'Camera' }).tap();

  await expectStoredBody(app, note, buildTaskList('Camera', true));
  await expect(getBody(app)).not.toBeFocused();
});

test('typed spaces, asterisks and angle brackets survive reopening', async ({ app, page }) => {
  const note = await launchInNote(app);
  await getBody(app).click();
  await page.keyboard.type('  2 *3* <b>');
  await app.pressButton('Back');

  await openNote(app, 'Trip');
  await selectText(app, '<b>', { isCollapsed: true });
  await page.keyboard.type('!');

  await expectStoredBody(app, note, '<p>  2 *3* &lt;b&gt;!</p>');
});

test('reading a note and moving its cursor leaves its record unchanged', async ({ app, page }) => {
  const note = await launchInNote(app, buildTaskList('Camera', false));

  await getBody(app).getByRole('paragraph').first().click();
  await page.keyboard.press('ArrowDown');
  await app.pressButton('Back');

  await expect(app.getControl('button', 'Trip')).toBeVisible();
  expect(await app.callRepository('getNote', note.id)).toEqual(note);
});

test('an IME composition continues through an autosave and a theme change', async ({
  app,
  page,
}) => {
  const note = await launchInNote(app);
  const session = await page.context().newCDPSession(page);
  await getBody(app).click();

  await setComposition(session, 'きょう');
  await expectStoredBody(app, note, '<p>きょう</p>');
  await app.updateSettings({ theme: 'dark' });
  await expect(getBody(app)).toHaveCSS('color', 'rgb(246, 244, 241)');
  await setComposition(session, 'きょうと');
  await session.send('Input.insertText', { text: '京都' });

  await expectStoredBody(app, note, '<p>京都</p>');
});

test('leaving during an IME composition keeps its text', async ({ app, page }) => {
  const note = await launchInNote(app);
  await getBody(app).click();

  await setComposition(await page.context().newCDPSession(page), 'こうえん');
  await app.pressButton('Back');

  await expect(app.getControl('button', 'Trip')).toContainText('こうえん');
  await expectStoredBody(app, note, '<p>こうえん</p>');
});

test('pasted HTML is reduced to the schema, runs no script and loads nothing', async ({
  app,
  page,
}) => {
  const externalUrls = await recordExternalRequests(page);
  const note = await launchInNote(app);
  await getBody(app).click();

  await getBody(app).evaluate((element) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      `<h1>Menu</h1><script>top.didRunScript = true</script>
      <link rel="stylesheet" href="https://example.invalid/style.css">
      <p style="background: url(https://example.invalid/paper.png)"><b>Tofu</b> <a href="https://example.invalid">and *tea*</a></p>
      <img src="https://example.invalid/pixel.png" onerror="top.didRunScript = true">
      <iframe src="https://example.invalid/frame"></iframe>`,
    );
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  });

  await expectStoredBody(app, note, '<h2>Menu</h2><p><strong>Tofu</strong> and *tea*</p>');
  await expect(getBody(app).locator('a, img, iframe, link, script, [style]')).toHaveCount(0);
  expect(await page.evaluate(() => window.didRunScript)).toBeUndefined();
  expect(externalUrls).toEqual([]);
});

test('the page’s Content-Security-Policy blocks an image from the network', async ({
  app,
  page,
}) => {
  const externalUrls = await recordExternalRequests(page);
  await launchInNote(app);

  const directive = await getBody(app).evaluate(
    () =>
      new Promise((resolve) => {
        document.onsecuritypolicyviolation = (event) => resolve(event.effectiveDirective);
        new Image().src = 'https://example.invalid/pixel.png';
      }),
  );

  expect(directive).toBe('img-src');
  expect(externalUrls).toEqual([]);
});

test('a killed WebView reloads with text that was not saved yet', async ({ app, page }) => {
  const note = await launchInNote(app, '<p>Day one</p>');
  await app.setDatabaseFault('failWrites');
  await selectText(app, 'one', { isCollapsed: true });
  await page.keyboard.insertText(', day two');
  await expect(app.getControl('button', 'Not saved. Try again')).toBeVisible();

  await getWebView(app).dispatchEvent('terminate');

  await expect(app.getControl('button', 'Undo edit')).toBeHidden();
  await expect(getBody(app)).toHaveText('Day one, day two');
  await app.setDatabaseFault(null);
  await selectText(app, 'two', { isCollapsed: true });
  await page.keyboard.type('.');
  await expectStoredBody(app, note, '<p>Day one, day two.</p>');
});

test('a tap in a long note leaves the tapped line in view', async ({ app, page }) => {
  const note = await launchInNote(app, `<p>Top</p>${LONG_BODY}`);

  await getBody(app).getByText('Top').click();
  await page.keyboard.type('!');

  await expectStoredBody(app, note, `<p>Top!</p>${LONG_BODY}`);
  await expect(app.getControl('textbox', 'Title')).toBeInViewport({ ratio: 1 });
});

test('the return key moves from the title to the end of the body, and scrolls there', async ({
  app,
  page,
}) => {
  const note = await launchInNote(app, `${LONG_BODY}<p>End</p>`);

  await app.getControl('textbox', 'Title').press('Enter');
  await expect(getBody(app)).toBeFocused();
  await page.keyboard.type('!');

  await expectStoredBody(app, note, `${LONG_BODY}<p>End!</p>`);
  await expect(getBody(app).getByText('End!')).toBeInViewport({ ratio: 1 });
});

test('handwriting below a long body is still there after a restart', async ({ app }) => {
  const note = await launchInNote(app, LONG_BODY);

  await app.pressButton('Draw');
  await expect(getCanvas(app)).toBeInViewport({ ratio: 0.99 });
  await drawStroke(app, [
    [40, 40],
    [120, 90],
    [200, 40],
  ]);
  await app.pressButton('Done');
  await app.pressButton('Back');
  await expect(app.getControl('button', 'Trip')).toContainText('Handwriting');
  await app.restart();

  const drawing = await app.callRepository('getDrawingByOwnerId', note.id);
  expect(drawing).toMatchObject({ ownerType: 'note', strokes: [expect.anything()] });
  await app.openTab('Notes');
  await openNote(app, 'Trip');
  await expect(app.getControl('button', 'Edit handwriting')).toBeVisible();
});
