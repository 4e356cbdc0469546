const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import only from its own row and the rows below it.
const LAYERS = [
  ['navigation', 'lifecycle'],
  ['screens'],
  ['features/home'],
  ['features/trips'],
  ['features/search'],
  ['features/map'],
  ['features/push'],
  ['features/centres'],
  ['features/tax-free'],
  ['features/offers'],
  ['features/brands'],
  ['features/reminders'],
  ['features/notifications'],
  ['features/catalogue'],
  ['features/settings'],
  ['components', 'services', 'storage', 'api'],
  ['theme', 'i18n', 'utils'],
].map((row) => row.map((directory) => `./src/${directory}`));

const restrictedImports = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['./src', './index.ts'], from: ['./dev', './test', './server'] },
  { target: './server/src', from: ['./server/dev', './server/test', './src'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'src/api/schema.d.ts']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: restrictedImports }],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
]);
