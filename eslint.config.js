const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature imports only from the rows below its own.
const FEATURE_LAYERS = [
  ['settings'],
  ['backup', 'archive', 'book'],
  ['calendar', 'search', 'trash'],
  ['diary', 'notes'],
  ['almanac', 'photos', 'drawing', 'reminders', 'childProfiles', 'account', 'appLock'],
];

const featureZones = FEATURE_LAYERS.flatMap((features, layerIndex) =>
  features.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURE_LAYERS.slice(layerIndex + 1).flat()],
  })),
);

const HERMES_MISSING_PROPERTIES = [
  ...['Segmenter', 'PluralRules', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
];

const TEST_FILES = ['**/*.test.{js,jsx}', 'dev/testing/**'];

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      '**/dist/',
      '**/.expo/',
      '**/generated/',
      'dev/public/vendor/',
      '**/*.d.ts',
    ],
  },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // The resolver does not read package exports; the bundlers check package imports.
      // dev/public/vendor/ exists only after `npm run prepare:preview`.
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '/vendor/'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['src', 'index.js'], from: 'dev' },
            { target: 'src/shared', from: ['src/app', 'src/features', 'src/services'] },
            { target: 'src/features', from: ['src/app', 'src/services'] },
            { target: 'src/app', from: 'src/services' },
            ...featureZones,
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({
          ...entry,
          message: 'The React Native runtime does not implement it.',
        })),
      ],
    },
  },
  {
    files: [
      '**/*.config.js',
      '**/scripts/**',
      'plugins/**',
      'benchmarks/**',
      'e2e/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
