const fs = require('node:fs/promises');

/** Presses the share button, and opens the HTML that the preview downloads in a new page. */
async function openSharedBook(app, shareLabel) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(shareLabel),
  ]);
  const bookPage = await app.page.context().newPage();
  await bookPage.setContent(await fs.readFile(await download.path(), 'utf8'));
  return bookPage;
}

module.exports = { openSharedBook };
