const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const regexp = require('eslint-plugin-regexp');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Imports go one way: components, hooks, lib, utils. No layer imports dev. */
const LAYER_ZONES = [
  { target: './src/utils', from: ['./src/lib', './src/hooks', './src/components'] },
  { target: './src/lib', from: ['./src/hooks', './src/components'] },
  { target: './src/hooks', from: './src/components' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'screenshots', 'test-results']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: typescript.configs.strict.at(-1).rules },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { regexp },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'regexp/no-super-linear-backtracking': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/utils/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
]);
