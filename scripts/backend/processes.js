const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { promisify } = require('node:util');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const MISSING_PACKAGES_MESSAGE =
  "The server's packages are missing. Run: python3 -m venv server/.venv && " +
  'server/.venv/bin/pip install -r server/requirements.lock';

/** Runs `python -m ...args` in server/ and resolves its standard output. */
async function runPythonModule(args, environment = {}) {
  try {
    const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', ...args], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
    });
    return stdout.trim();
  } catch (error) {
    const isMissing = error.code === 'ENOENT' || error.stderr?.includes('ModuleNotFoundError');
    const message = isMissing ? MISSING_PACKAGES_MESSAGE : error.stderr?.trim() || error.message;
    throw new Error(message, { cause: error });
  }
}

/** Starts a long-running process in server/, which ends with this one at the latest. */
function startProcess(command, args, environment = {}) {
  const child = spawn(command, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const interruptChild = () => child.kill('SIGINT');
  process.once('exit', interruptChild);

  return {
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    async stop() {
      process.off('exit', interruptChild);
      interruptChild();
      await exited;
    },
  };
}

/** Binds each of `ports` at once, releases them and resolves their numbers. 0 selects a free port. */
async function probePorts(ports) {
  const servers = ports.map((port) => net.createServer().listen(port, '127.0.0.1'));
  try {
    await Promise.all(servers.map((server) => once(server, 'listening')));
    return servers.map((server) => server.address().port);
  } finally {
    await Promise.all(servers.map((server) => new Promise((resolve) => server.close(resolve))));
  }
}

module.exports = {
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  probePorts,
  runPythonModule,
  startProcess,
};
