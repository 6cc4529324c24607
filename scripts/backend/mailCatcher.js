const path = require('node:path');

const { getJson, waitUntil } = require('./polling');
const { ROOT_DIRECTORY } = require('./processes');

const MAILDEV_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/maildev');
const EMAIL_TIMEOUT_MS = 15_000;

function buildMaildevArgs({ smtpPort, webPort }) {
  return [
    '--silent',
    '--ip=127.0.0.1',
    `--smtp=${smtpPort}`,
    '--web-ip=127.0.0.1',
    `--web=${webPort}`,
  ];
}

/** Returns a function that waits for an email newer than the last one read, and resolves its code. */
function createCodeReader(mailUrl) {
  const readMessageIds = new Set();

  async function takeNewestMessage(address) {
    const messages = await getJson(`${mailUrl}/api/email`);
    const unreadMessages = messages.filter(
      ({ id, to }) => !readMessageIds.has(id) && to[0].address === address,
    );
    unreadMessages.forEach(({ id }) => readMessageIds.add(id));
    return unreadMessages.at(-1);
  }

  return async function readSignInCode(email) {
    const address = email.trim().toLowerCase();
    const message = await waitUntil(`an email to ${address}`, EMAIL_TIMEOUT_MS, () =>
      takeNewestMessage(address),
    );
    return message.text.match(/\b\d{6}\b/)[0];
  };
}

module.exports = { MAILDEV_PATH, buildMaildevArgs, createCodeReader };
