const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// Directories of src/, highest layer first. A module imports only from its own layer and lower ones.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['queries', 'hooks'],
  ['stores'],
  ['services'],
  ['utils', 'styles', 'types'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer must not import from a higher one. See LAYERS in eslint.config.js.',
}));

const RELEASE_PATHS = ['./src', './App.tsx', './index.ts'];

const projectZones = [
  {
    target: RELEASE_PATHS,
    from: ['./dev', './e2e', './scripts', './test'],
    message: 'Release code must not import development or test code.',
  },
  {
    target: [...RELEASE_PATHS, './dev'],
    from: './server',
    message: 'The app uses the server only through its API.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'build', 'server', 'src/types/api.generated.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...projectZones] }],
      // TypeScript checks these, and the rules parse every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // React Native's Text renders quotes and apostrophes as they are.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', '*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['e2e/**'],
    // Playwright reads a fixture's dependencies from its destructured parameter, even if it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
