const { test } = require('./fixtures');
const { callBilling, createEmail } = require('../support/account');
const { injectServerFault } = require('../support/serverFaults');

test('Premium and sign-in', async ({ app, backend, launchApp, captureScreen, t }) => {
  const email = `a.rather.long.address.${createEmail()}`;
  const pressButton = (key) => app.pressButton(t(key));
  async function captureState(name, textKey) {
    await app.getText(t(textKey)).first().waitFor();
    await captureScreen(`account-${name}`);
  }

  // The server checks receipts against the real clock.
  await launchApp({ time: null });
  await app.openTab(t('tabs.Settings'));
  await pressButton('settings:routes.Premium');
  await captureState('premium-signed-out', 'account:premium.signInToSubscribe');

  await pressButton('account:premium.signInToSubscribe');
  await captureState('email', 'account:signIn.emailTitle');
  await pressButton('account:signIn.sendCode');
  await captureState('email-invalid', 'account:errors.invalid_email');
  await app.getControl('textbox', t('account:signIn.emailLabel')).fill(email);
  let removeFault = await injectServerFault(app, '/auth', 'drop');
  await pressButton('account:signIn.sendCode');
  await captureState('email-unreachable', 'account:errors.server_unreachable');
  await removeFault();
  await pressButton('retry');
  await captureState('code', 'account:signIn.codeTitle');

  const code = await backend.readSignInCode(email);
  const codeField = app.getControl('textbox', t('account:signIn.codeLabel'));
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await captureState('code-incorrect', 'account:errors.invalid_code');
  removeFault = await injectServerFault(app, '/auth', { status: 401, code: 'too_many_attempts' });
  await pressButton('account:signIn.title');
  await captureState('code-too-many-attempts', 'account:errors.too_many_attempts');
  await removeFault();
  await codeField.fill(code);
  await app.getText(t('account:premium.subscribe')).waitFor();
  await app.getText(t('account:signIn.signedIn')).waitFor({ state: 'hidden' });
  await captureScreen('account-premium');

  await callBilling(app, 'setErrorCode', 'store_unreachable');
  await pressButton('account:premium.subscribe');
  await captureState('premium-store-unreachable', 'account:errors.store_unreachable');
  await callBilling(app, 'setErrorCode', null);
  removeFault = await injectServerFault(app, '/subscription', 'hang');
  await pressButton('account:premium.subscribe');
  await captureScreen('account-premium-purchasing');
  await removeFault();
  await app.getText(t('backup:status.backedUp.title')).waitFor();
  await app.getText(t('account:premium.activated')).waitFor({ state: 'hidden' });
  await app.pressButton(new RegExp(`^${t('account:premium.title')}, `));
  await captureState('premium-active', 'account:premium.openBackup');
  await callBilling(app, 'setStatus', 'grace');
  await captureScreen('account-premium-grace');
  await callBilling(app, 'setStatus', 'expired');
  await captureState('premium-expired', 'account:premium.subscribe');
});
