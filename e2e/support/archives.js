const fs = require('node:fs');

const { strToU8, zipSync } = require('fflate');

/** Presses `buttonLabel` and returns the shared file in the form that `pickFile` takes. */
async function downloadFile(app, buttonLabel) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonLabel),
  ]);
  return { name: download.suggestedFilename(), buffer: fs.readFileSync(await download.path()) };
}

/** Presses `buttonLabel` and answers the file chooser with `{name, buffer}`. */
async function pickFile(app, buttonLabel, file) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonLabel),
  ]);
  await chooser.setFiles({ ...file, mimeType: 'application/zip' });
}

/** Returns a Day One export of `entries`, with one PNG photo whose md5 is 'aa'. */
async function buildDayOneFile(app, entries, name = 'Export.zip') {
  const image = await app.page.screenshot({ clip: { x: 0, y: 0, width: 120, height: 80 } });
  const members = {
    'Journal.json': strToU8(JSON.stringify({ metadata: { version: '1.0' }, entries })),
    'photos/aa.png': image,
  };
  return { name, buffer: Buffer.from(zipSync(members)) };
}

module.exports = { buildDayOneFile, downloadFile, pickFile };
