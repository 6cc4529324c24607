const { test } = require('./fixtures');

const CHILD_PROFILES = [
  { name: 'はな', birthDate: '2023-07-01' },
  { name: 'A name of exactly thirty chars', birthDate: '2026-11-05' },
];

async function openChildren(app, t) {
  await app.openTab(t('tabs.Settings'));
  await app.pressButton(new RegExp(`^${t('childProfiles:title')}`));
}

test('children', async ({ app, page, launchApp, captureScreen, t }) => {
  await launchApp();
  await openChildren(app, t);
  await captureScreen('children-empty');

  await app.pressButton(t('childProfiles:add'));
  await app.pressButton(t('childProfiles:save'));
  await captureScreen('children-form-invalid');
  await app.pressButton(new RegExp(`^${t('childProfiles:birthDate')}`));
  await captureScreen('children-birth-date');
  await app.pressButton(t('done'));
  await app.getControl('textbox', t('childProfiles:name')).fill('そら');
  await app.pressButton(t('childProfiles:save'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  for (const profile of CHILD_PROFILES) {
    await app.callRepository('saveRecord', 'childProfile', { id: crypto.randomUUID(), ...profile });
  }
  await captureScreen('children');
  await app.pressButton(/^はな/);
  await captureScreen('children-form');
  await app.pressButton(t('childProfiles:remove'));
  await captureScreen('children-remove');
});

for (const [state, beforeLaunch] of [
  ['loading', (koyomi) => koyomi.setDatabaseFault('blockReads')],
  ['error', (koyomi) => koyomi.setDatabaseFault('failReads')],
]) {
  test(`children, ${state}`, async ({ app, launchApp, captureScreen, t }) => {
    await launchApp({ beforeLaunch });
    await captureScreen(`calendar-launch-${state}`);
    await openChildren(app, t);
    await captureScreen(`children-${state}`);
  });
}
