const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'tmp/', 'src/services/apiTypes.d.ts'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }] },
  },
  {
    files: ['**/*.config.js', 'dev/scripts/**', 'dev/demo/**', 'dev/bench/**', 'dev/failures/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'src/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
