const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket'];

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      '.build',
      '.expo',
      'android',
      'ios',
      'test-results',
      'src/storage/migrations',
    ],
  },
  expo,
  {
    // Types and the import rules already cover these, and they take most of the time.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  // This rule is about Metro's inlining, and Node runs the command as it is.
  { files: ['bin/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { rules: { 'no-empty': 'error' } },
  {
    // Hermes lacks these, or a release build has no permission for them, and tests on Node wouldn't
    // notice. The `lib` setting catches `toSorted`.
    files: ['src/**'],
    ignores: ['**/*.web.ts', '**/*.test.ts', '**/*.test.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: ['crypto', 'document', 'window', 'navigator', 'localStorage', ...NETWORK],
          checkGlobalObject: true,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='Intl']",
          message: 'Name Intl directly, so that what Hermes lacks can be checked.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property }),
        ),
      ],
    },
  },
]);
