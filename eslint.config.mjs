import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];
const neverShipped = ['dev', 'test', 'bench'];

/** Imports run one way: protocol ← src ← web, and protocol ← server. */
function layer(files, forbiddenFolders) {
  const folders = [...forbiddenFolders, ...neverShipped].join('|');
  const pattern = {
    regex: `^((\\.\\./)+|@binnacle/)(${folders})(/|$)`,
    message: 'Imports run one way; see docs/architecture.md.',
  };
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

const missingFromHermes = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
].map(property => ({ object: 'Intl', property, message: 'Hermes lacks it.' }));

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'test-results']),
  reactNative,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**', 'protocol/**'],
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  {
    // Format handlers are scripts that define a global function.
    files: ['dev/model/handlers/*.js'],
    languageOptions: {
      sourceType: 'script',
      parserOptions: { sourceType: 'script' },
    },
  },
  layer(['protocol/**'], ['src', 'web', 'server']),
  layer(['src/**'], ['web', 'server']),
  layer(['web/**'], ['server']),
  layer(['server/src/**'], ['src', 'web']),
);
