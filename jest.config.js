const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  '@native-html',
  'stringify-entities',
  'character-entities',
];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/server/'],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.jsx', '<rootDir>/src/services/**/*.test.js'],
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPlatform.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$': '<rootDir>/node_modules/$1/src',
    },
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native when the cache is cold.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,scripts,plugins}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '/src/services/', '\\.contract\\.test\\.js$'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { ...nodeProject, displayName: 'contract', testMatch: ['<rootDir>/**/*.contract.test.js'] },
  ],
};
