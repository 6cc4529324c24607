const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

const DEV_DIRECTORY = path.join(__dirname, '..');

/** Exports the browser preview, on production React, to dev/dist. */
function buildPreview() {
  require('./preparePreview');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
}

/** Serves dev/dist on a free loopback port. */
async function servePreview() {
  const server = http.createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}

module.exports = { buildPreview, servePreview };
