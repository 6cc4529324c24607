// Copies SQLite's WebAssembly build to where the browser preview serves it.
const fs = require('node:fs');
const path = require('node:path');

const sourceDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
const outputDirectory = path.join(__dirname, '../public/vendor');

fs.mkdirSync(outputDirectory, { recursive: true });
for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  fs.copyFileSync(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
}
