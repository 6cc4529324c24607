const { completeSignIn, createEmail } = require('./support/account');
const { test, expect } = require('./support/fixtures');

async function openAccountBackup(app) {
  await app.openTab('Settings');
  await app.pressButton('Account & Backup');
}

async function signIn(app, backend, email) {
  await openAccountBackup(app);
  await app.pressButton('Sign in');
  await completeSignIn({ app, backend }, email);
}

function readDisplayedCounts(app) {
  return app.getControl('group', /^(Entries|Notes|Photos|Folders): \d+$/).allInnerTexts();
}

test('acceptance check 11: Back up now opens Premium for a free user', async ({ app, backend }) => {
  const requestedPaths = new Set();
  app.page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.origin === backend.apiUrl) requestedPaths.add(url.pathname);
  });
  app.page.on('websocket', (socket) => requestedPaths.add(socket.url()));
  await app.launch();
  await openAccountBackup(app);

  await app.pressButton('Back up now');

  await expect(app.getControl('heading', 'Premium')).toBeVisible();
  await expect.poll(() => [...requestedPaths]).toEqual(['/holidays']);
});

test('acceptance check 12: a second device restores the same records and photo bytes', async ({
  app,
  secondApp,
  backend,
}) => {
  const email = createEmail();
  await app.launch({ settings: { theme: 'forest', weekStart: 1 } });
  await app.loadSampleLibrary({ dayCount: 20 });
  const { records } = await app.dumpLibrary();
  await app.callRepository('trashRecord', 'photo', records.photo[0].id);
  await app.openTab('Settings');
  await app.pressButton('Premium');
  await app.pressButton('Sign in to subscribe');
  await completeSignIn({ app, backend }, email);
  await app.pressButton('Subscribe to Premium');
  await expect(app.getText('Backed up')).toBeVisible({ timeout: 60_000 });
  const expectedCounts = await readDisplayedCounts(app);
  expect(expectedCounts).toHaveLength(4);

  await secondApp.launch();
  await signIn(secondApp, backend, email);
  await secondApp.pressButton('Restore to this phone');
  await secondApp.pressButton('Restore this backup');
  await secondApp.pressButton('Restore');
  await expect(secondApp.getText('Welcome back')).toBeVisible({ timeout: 60_000 });
  await secondApp.pressButton('Back');

  await expect(secondApp.getText('Backed up')).toBeVisible();
  expect(await readDisplayedCounts(secondApp)).toEqual(expectedCounts);
  expect(await secondApp.dumpLibrary()).toEqual(await app.dumpLibrary());

  await app.restart();
  await expect(app.getText('Backup has moved to another phone.')).toBeVisible();
});

test('a subscription that the operator grants starts the backup through a live update', async ({
  app,
  backend,
}) => {
  const email = createEmail();
  // Socket.IO acknowledges an authenticated connection with a packet of type 40.
  const socketConnection = new Promise((resolve) => {
    app.page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve()),
    );
  });
  await app.launch();
  await signIn(app, backend, email);
  await socketConnection;

  await backend.runFlaskCommand(['subscriptions', 'grant', email, '--days', '30']);

  await expect(app.getText('Backed up')).toBeVisible();
});

test('an edit that is queued at a restart is uploaded at launch', async ({ app, backend }) => {
  await app.launch();
  await signIn(app, backend, createEmail());
  await app.pressButton('Back up now');
  await app.pressButton('Subscribe to Premium');
  await expect(app.getText('Backed up')).toBeVisible();
  await app.page.evaluate(() => window.koyomi.services.network.setState({ isOnline: false }));
  await app.callRepository('saveEntryText', '2026-11-03', 'Park walk');
  await expect(app.getText('You’re offline')).toBeVisible();

  await app.restart();
  await openAccountBackup(app);
  await expect(app.getText('Backed up')).toBeVisible();
  await app.pressButton('Restore from backup');

  await expect(app.getText('Backup date')).toBeVisible();
  await expect(app.getControl('group', 'Entries: 1')).toBeVisible();
});
