const { spawn, spawnSync } = require('node:child_process');
const path = require('node:path');

const { concurrently } = require('concurrently');

const { buildMaildevArgs } = require('./backend/mailCatcher');
const {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  probePorts,
  runPythonModule,
} = require('./backend/processes');

const PORTS = { api: 5050, smtp: 1025, mail: 1080, expo: 8081 };
const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

const SERVICES = [
  {
    name: 'api',
    cwd: SERVER_DIRECTORY,
    // Listens on every interface, so that a phone on the LAN reaches it.
    command: `.venv/bin/flask --app=dev.app run --host=0.0.0.0 --port=${PORTS.api} --reload --no-debugger`,
  },
  {
    name: 'worker',
    cwd: SERVER_DIRECTORY,
    command:
      'mkdir -p instance && .venv/bin/celery --app=dev.worker --quiet worker --pool=solo --beat --schedule=instance/celerybeat-schedule',
  },
  {
    name: 'mail',
    cwd: ROOT_DIRECTORY,
    command: `node_modules/.bin/maildev ${buildMaildevArgs({ smtpPort: PORTS.smtp, webPort: PORTS.mail }).join(' ')}`,
  },
];

async function prepareStack() {
  await runPythonModule(['dev', 'check-services']);
  await probePorts(Object.values(PORTS)).catch((error) => {
    throw new Error(`Port ${error.port} is unavailable (${error.code}). Stop the process on it.`);
  });
  await runPythonModule(['dev', 'prepare-database']);
  const { status } = spawnSync('npm', ['run', '--silent', 'prepare:preview'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`npm run prepare:preview exited with status ${status}.`);
}

function printAddresses() {
  console.log(`
  App (browser preview)  http://localhost:${PORTS.expo}
  API                    http://localhost:${PORTS.api}
  Sign-in emails         http://localhost:${PORTS.mail}

  Ctrl-C stops everything.
`);
}

/** Runs the services and Expo until one of them exits, then stops the rest. */
async function runStack() {
  const services = concurrently(SERVICES, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  });
  // Expo shows its QR code and reads its keyboard shortcuts only when it owns the terminal.
  const expo = spawn(process.execPath, [EXPO_PATH, 'start', `--port=${PORTS.expo}`], {
    // NativeWind loads the Expo config of the working directory, and the root's is production's.
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    stdio: 'inherit',
  });
  expo.once('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    services.commands.forEach((command) => command.kill());
  });
  await services.result.catch(() => {
    process.exitCode ??= 1;
  });
  expo.kill();
}

async function main() {
  await prepareStack();
  printAddresses();
  await runStack();
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
