const { test: baseTest, expect } = require('@playwright/test');

const { PreviewApp } = require('./PreviewApp');
const { startBackend } = require('../../scripts/backend/startBackend');

const test = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const backend = await startBackend();
      await provideFixture(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /** A fresh install. The test calls `app.launch()`. */
  app: async ({ page, backend }, provideFixture) => {
    const app = new PreviewApp(page, backend.apiUrl);
    await provideFixture(app);
    expect(app.uncaughtErrors).toEqual([]);
  },

  /** A fresh install on another device. */
  secondApp: async ({ browser, backend }, provideFixture) => {
    const context = await browser.newContext();
    const app = new PreviewApp(await context.newPage(), backend.apiUrl);
    await provideFixture(app);
    await context.close();
    expect(app.uncaughtErrors).toEqual([]);
  },
});

module.exports = { test, expect };
