const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers after it, and its own. */
const LAYERS = [
  ['dev', 'test', 'benchmarks', 'scripts'],
  ['app', 'index.tsx', 'AppRoot.tsx'],
  ['components'],
  ['hooks', 'contexts'],
  ['store'],
  ['services'],
  ['database', 'device', 'documents'],
  ['domain'],
  ['constants', 'translation'],
];
const PRODUCTION_FILES = LAYERS.slice(1)
  .flat()
  .map((path) => (path.endsWith('.tsx') ? path : `${path}/**/*.{ts,tsx}`));
const TEST_FILES = ['**/__tests__/**', '**/*.test.*', '**/*.spec.*'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() }));

const MISSING_INTL_MEMBERS = ['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'];
const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  { ignores: ['.expo/', 'android/', 'ios/', 'dist/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript performs these checks, and these rules parse every imported package to repeat them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer', '__DEV__'],
    },
  },
  {
    files: ['domain/**/*.ts', 'documents/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|i18next|@/translation)' }] }],
    },
  },
]);
