const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

const PHONES = {
  390: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
};

// Together these cover each language at each size, and each theme.
const VARIANTS = [
  ['ja', 'light', 390],
  ['en', 'dark', 320],
  ['ja', 'sakura', 320],
  ['en', 'nightview', 390],
  ['ja', 'forest', 390],
];

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  projects: VARIANTS.map(([language, theme, width]) => ({
    name: `${language}-${theme}-${width}`,
    use: { ...PHONES[width], deviceScaleFactor: 2, locale: language, theme },
  })),
});
