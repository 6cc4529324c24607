const path = require('node:path');

const { createInstance } = require('i18next');

const { test: flowTest, expect } = require('../support/fixtures');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CAPTURE_TIME = '2026-11-17T09:41:00+09:00';
const ANIMATION_MILLISECONDS = 600;
const LAUNCH_TASK_MILLISECONDS = 1500;

const translationLoader = {
  type: 'backend',
  init() {},
  read: (language, namespace, callback) =>
    callback(null, require(`../../src/shared/i18n/locales/${language}/${namespace}.json`)),
};

const test = flowTest.extend({
  theme: ['light', { option: true }],
  safeAreaInsets: [{}, { option: true }],

  /** Translates 'namespace:key' into the variant's language. */
  t: async ({ locale }, provideFixture) => {
    const i18n = createInstance().use(translationLoader);
    await i18n.init({
      lng: locale,
      fallbackLng: false,
      ns: ['common'],
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    });
    await provideFixture((key, values) => {
      if (key.includes(':')) i18n.loadNamespaces(key.split(':')[0]);
      return i18n.t(key, values);
    });
  },

  /** `app.launch` with the variant's theme and safe area, at a fixed time. */
  launchApp: async ({ app, page, theme, safeAreaInsets }, provideFixture) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provideFixture(async (options) => {
      await app.launch({
        time: CAPTURE_TIME,
        ...options,
        settings: { theme, ...options?.settings },
      });
      // A fault injected during the launch tasks would add their error toasts to the capture.
      await page.waitForTimeout(LAUNCH_TASK_MILLISECONDS);
    });
  },

  /** Writes screenshots/<variant>/<name>.png. */
  captureScreen: async ({ page }, provideFixture, { project }) => {
    await provideFixture(async (name) => {
      await page.waitForTimeout(ANIMATION_MILLISECONDS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
    });
  },
});

module.exports = { test, expect };
