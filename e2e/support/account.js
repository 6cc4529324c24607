const { randomBytes } = require('node:crypto');

const account = require('../../src/shared/i18n/locales/en/account.json');

function createEmail() {
  return `user${randomBytes(3).toString('hex')}@example.com`;
}

function translateToEnglish(key) {
  return account.signIn[key.replace('account:signIn.', '')];
}

/** Completes the open sign-in screen with the code from the mail catcher. */
async function completeSignIn({ app, backend, t = translateToEnglish }, email) {
  await app.getControl('textbox', t('account:signIn.emailLabel')).fill(email);
  await app.pressButton(t('account:signIn.sendCode'));
  const codeField = app.getControl('textbox', t('account:signIn.codeLabel'));
  await codeField.fill(await backend.readSignInCode(email));
  await codeField.waitFor({ state: 'hidden' });
}

/** Calls a method of the billing fake. */
function callBilling(app, methodName, parameter) {
  return app.page.evaluate(
    ([name, value]) => window.koyomi.services.billing[name](value),
    [methodName, parameter],
  );
}

module.exports = { callBilling, completeSignIn, createEmail };
