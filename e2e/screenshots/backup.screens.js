const { test: screenshotTest } = require('./fixtures');
const { callBilling, completeSignIn, createEmail } = require('../support/account');
const { injectServerFault } = require('../support/serverFaults');

const test = screenshotTest.extend({
  steps: async ({ app, backend, launchApp, captureScreen, t }, provideFixture) => {
    // The server checks receipts against the real clock.
    await launchApp({ time: Date.now() });
    await app.loadSampleLibrary({ dayCount: 14 });
    await app.openTab(t('tabs.Settings'));
    await provideFixture({
      pressButton: (key) => app.pressButton(t(key)),
      waitForText: (key) => app.getText(t(key)).first().waitFor(),
      completeSignIn: (email) => completeSignIn({ app, backend, t }, email),
      setNetwork: (state) =>
        app.page.evaluate((value) => window.koyomi.services.network.setState(value), state),
      async captureState(name, textKey = `backup:status.${name}.title`) {
        await app.getText(t(textKey)).first().waitFor();
        // Ends any toast.
        await app.page.clock.fastForward(5000);
        await captureScreen(`backup-${name}`);
      },
    });
  },
});

test('Account & Backup and the banner', async ({ app, captureScreen, steps, t }) => {
  const { pressButton, captureState, setNetwork } = steps;
  await app.setDatabaseFault('blockReads');
  await pressButton('backup:title');
  await captureScreen('backup-loading');
  await app.setDatabaseFault(null);
  await captureState('signedOut');
  await pressButton('account:signIn.title');
  await steps.completeSignIn(createEmail());
  await captureState('free');

  let removeFault = await injectServerFault(app, '/backup/photos', 'hang');
  const photoRequest = app.page.waitForRequest('**/backup/photos/*');
  await callBilling(app, 'setStatus', 'active');
  await photoRequest;
  await captureState('running');
  await removeFault();
  await captureState('backedUp');
  for (const name of ['account:signOut', 'backup:deleteCloudCopy', 'backup:deleteAccount']) {
    await pressButton(`${name}.label`);
    await captureState(`dialog-${name.split(':')[1]}`, `${name}.title`);
    await pressButton('cancel');
  }
  await app.getControl('switch', t('backup:options.isWifiOnly')).click();
  await captureScreen('backup-options');
  await app.getText(t('backup:status.backedUp.title')).scrollIntoViewIfNeeded();

  await setNetwork({ isOnline: false, isWifi: false });
  await app.callRepository('saveEntryText', '2026-01-03', 'Park walk');
  await captureState('offline');
  const [photo] = (await app.dumpLibrary()).records.photo;
  const photoWithoutFile = { ...photo, id: crypto.randomUUID() };
  await app.callRepository('saveRecord', 'photo', photoWithoutFile);
  await Promise.all([app.page.waitForResponse('**/backup/items'), setNetwork({ isOnline: true })]);
  await captureState('waitingForWifi');
  await setNetwork({ isWifi: true });
  await captureState('rejected');
  await app.callRepository('deleteRecord', 'photo', photoWithoutFile.id);

  removeFault = await injectServerFault(app, '/backup', 'drop');
  for (let index = 0; index < 3; index += 1) {
    await Promise.all([app.page.waitForEvent('requestfailed'), pressButton('backup:backUpNow')]);
  }
  await captureState('failed');
  await pressButton('back');
  await app.openTab(t('tabs.Notes'));
  await captureState('banner-failed', 'backup:banner.failed');
  await removeFault();

  removeFault = await injectServerFault(app, '/backup', { status: 413, code: 'quota_exceeded' });
  await pressButton('backup:banner.retry');
  await pressButton('backup:banner.review');
  await captureState('quotaExceeded');
  await removeFault();
  await callBilling(app, 'setStatus', 'grace');
  await steps.waitForText('backup:status.backedUp.title');
  await app.callRepository('saveEntryText', '2026-01-04', 'Zoo');
  await captureState('pending');
  await callBilling(app, 'setStatus', 'expired');
  await captureState('expired');
  await pressButton('back');
  await app.openTab(t('tabs.Calendar'));
  await captureState('banner-expired', 'backup:banner.expired');

  removeFault = await injectServerFault(app, '/account', { status: 401, code: 'session_replaced' });
  await callBilling(app, 'setStatus', 'active');
  await pressButton('backup:banner.review');
  await captureState('moved');
  await removeFault();
  await pressButton('backup:signInAgain');
  await steps.completeSignIn(createEmail());
  await captureState('accountChanged');
  await injectServerFault(app, '/backup', { status: 401, code: 'invalid_token' });
  await pressButton('backup:startNewBackup');
  await captureState('sessionEnded');
});

test('Restore', async ({ app, captureScreen, steps, t }) => {
  const { pressButton, captureState, waitForText } = steps;
  await pressButton('backup:title');
  await pressButton('backup:restoreRow');
  await captureState('restore-signed-out', 'backup:restore.signedOut.title');
  let removeFault = await injectServerFault(app, '/backup', 'drop');
  await pressButton('backup:restore.signedOut.action');
  await steps.completeSignIn(createEmail());
  await captureState('restore-unreachable', 'account:errors.server_unreachable');
  await removeFault();
  removeFault = await injectServerFault(app, '/backup', 'hang');
  await pressButton('retry');
  await captureScreen('backup-restore-loading');
  await removeFault();
  await captureState('restore-empty', 'backup:restore.empty.title');
  await pressButton('back');
  const windowError = { status: 402, code: 'subscription_required' };
  removeFault = await injectServerFault(app, '/backup', windowError);
  await pressButton('backup:restoreRow');
  await captureState('restore-window-ended', 'backup:restore.windowEnded.title');
  await removeFault();
  await pressButton('back');

  // Without its link, the device is in the state of a reinstall that kept the token.
  await callBilling(app, 'setStatus', 'active');
  await waitForText('backup:status.backedUp.title');
  await app.callRepository('setDeviceState', 'backup', null);
  await pressButton('backup:backUpNow');
  await captureState('backupExists');
  await pressButton('backup:choice.replace');
  await captureState('dialog-replace', 'backup:choice.replaceTitle');
  await pressButton('backup:choice.confirmReplace');
  await waitForText('backup:status.backedUp.title');
  await app.getControl('switch', t('backup:options.isEnabled')).click();
  await app.getText(t('backup:status.off.title')).scrollIntoViewIfNeeded();
  await captureState('off');

  const { records } = await app.dumpLibrary();
  await app.callRepository('saveEntryText', records.entry[0].date, 'Edited');
  await app.callRepository('saveEntryText', '2026-01-03', 'Park walk');
  await app.page.evaluate(() => window.koyomi.services.fileStorage.deleteDirectory('photos'));
  await pressButton('backup:restoreRow');
  await captureState('restore', 'backup:restore.start');
  const photoPath = `/backup/photos/${records.photo.at(-1).remoteKey}`;
  removeFault = await injectServerFault(app, photoPath, 'drop');
  await pressButton('backup:restore.start');
  await captureState('restore-confirmation', 'backup:restore.confirmTitle');
  await pressButton('backup:restore.confirm');
  await captureState('restore-failed', 'account:errors.server_unreachable');
  await removeFault();

  removeFault = await injectServerFault(app, photoPath, { status: 404, code: 'photo_not_found' });
  await pressButton('retry');
  await pressButton('backup:restore.confirm');
  await captureState('restore-missing-photos', 'backup:restore.missingPhotosMessage');
  await pressButton('cancel');
  await removeFault();

  removeFault = await injectServerFault(app, photoPath, 'hang');
  await pressButton('backup:restore.start');
  await pressButton('backup:restore.confirm');
  await captureState('restore-progress', 'backup:restore.phases.photos');
  await pressButton('back');
  await captureState('restore-leave', 'backup:restore.leaveTitle');
  await pressButton('backup:restore.continue');
  await removeFault();
  await captureState('restore-complete', 'backup:restore.complete.title');
});
