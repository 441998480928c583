const ESM_PACKAGES = [
  '@exodus',
  '@hookform',
  '@reduxjs',
  'd3-',
  'immer',
  'linebreak',
  'p-timeout',
  'react-redux',
  'unicode-trie',
];
const REACT_NATIVE_PACKAGES = ['@?expo', '@?react-native', '@gorhom', '@shopify', 'nativewind', 'standard-navigation'];
const transformIgnorePatterns = [`/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`];

const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/{database,documents,domain,plugins,services}/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
  // The `@/` alias of tsconfig.json. The jest-expo presets derive the same mapping.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns,
};

const deviceProjects = ['ios', 'android'].map((platform) => ({
  displayName: `device-${platform}`,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/device/__tests__/*.test.{ts,tsx}', `<rootDir>/device/__tests__/${platform}/*.test.{ts,tsx}`],
  clearMocks: true,
  transformIgnorePatterns,
}));

const acceptanceProject = {
  displayName: 'acceptance',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/acceptance/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  // Loads the source that Metro loads. The worklets of the CommonJS build capture all of react-native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFilesAfterEnv: ['<rootDir>/test/setUpReactNative.ts', '<rootDir>/test/setUpTextDecoding.ts'],
  transformIgnorePatterns,
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [unitProject, ...deviceProjects, acceptanceProject],
  // The first test of an acceptance file transforms every route when the cache is empty.
  testTimeout: 240_000,
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: '100%',
};
