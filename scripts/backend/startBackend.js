const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

const { MAILDEV_PATH, buildMaildevArgs, createCodeReader } = require('./mailCatcher');
const { getJson, waitUntil } = require('./polling');
const { PYTHON_PATH, probePorts, runPythonModule, startProcess } = require('./processes');

const STARTUP_TIMEOUT_MS = 90_000;

function waitUntilServing(child, url) {
  return waitUntil(url, STARTUP_TIMEOUT_MS, () => {
    if (child.hasExited()) throw new Error(`The process serving ${url} exited during startup.`);
    return getJson(url).catch(() => false);
  });
}

/**
 * Starts the dev API on gunicorn and a mail catcher, on free loopback ports, with their own
 * database, photo directory and Redis prefix. `environment` overrides the server's settings.
 *
 * No job runs on a schedule; `runFlaskCommand(['cleanup'])` runs them all once.
 */
async function startBackend({ workerCount = 1, environment: overrides = {} } = {}) {
  const cleanups = [];
  async function stop() {
    while (cleanups.length > 0) await cleanups.pop()();
  }

  try {
    const databaseUrl = await runPythonModule(['dev', 'create-temporary-database']);
    cleanups.push(() => runPythonModule(['dev', 'drop-database', databaseUrl]));
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'koyomi-backend-'));
    cleanups.push(() => fs.rm(directory, { recursive: true }));

    const [apiPort, smtpPort, webPort] = await probePorts([0, 0, 0]);
    const apiUrl = `http://127.0.0.1:${apiPort}`;
    const mailUrl = `http://127.0.0.1:${webPort}`;
    const environment = {
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: path.join(directory, 'photos'),
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpPort),
      ...overrides,
    };

    const mailCatcher = startProcess(process.execPath, [
      MAILDEV_PATH,
      ...buildMaildevArgs({ smtpPort, webPort }),
      `--mail-directory=${path.join(directory, 'mail')}`,
    ]);
    cleanups.push(mailCatcher.stop);
    const gunicornArgs = [`--bind=127.0.0.1:${apiPort}`, `--workers=${workerCount}`];
    const api = startProcess(
      PYTHON_PATH,
      ['-m', 'gunicorn', ...gunicornArgs, '--log-level=warning', 'dev.app:create_app()'],
      environment,
    );
    cleanups.push(api.stop);
    await waitUntilServing(mailCatcher, `${mailUrl}/api/email`);
    await waitUntilServing(api, `${apiUrl}/health`);

    return {
      apiUrl,
      mailUrl,
      readSignInCode: createCodeReader(mailUrl),
      runFlaskCommand: (args) => runPythonModule(['flask', '--app=dev.app', ...args], environment),
      runPythonModule: (args) => runPythonModule(args, environment),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

module.exports = { startBackend };
