const { test } = require('./fixtures');

test('startup failure', async ({ launchApp, captureScreen }) => {
  await launchApp({
    beforeLaunch: ({ services }) => {
      services.openDatabase = () => Promise.reject(new Error('disk I/O error'));
    },
  });
  await captureScreen('startup-error');
});
