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

const message = 'Unavailable on Hermes or in React Native; see docs/phones.md.';
const restrictProperties = (object, properties) =>
  properties.map(property => ({ object, property, message }));

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'TextDecoder',
      'structuredClone',
      'crypto',
      'Buffer',
      'Iterator',
      'document',
      'localStorage',
    ].map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...restrictProperties('Intl', [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ]),
    ...restrictProperties('AbortSignal', ['abort', 'any', 'timeout']),
    ...[
      'formatRange',
      'formatToParts',
      'groupBy',
      'throwIfAborted',
      'toSorted',
    ].map(property => ({ property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    // Intl.NumberFormat options that Hermes ignores on iOS.
    { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message },
  ],
};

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
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: phoneRuntimeRules,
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
