const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const APP_FILES = ['src/**/*.js', 'App.js', 'index.js'];
const TEXT_PROPS = [
  'aria-label',
  'actionLabel',
  'hint',
  'label',
  'message',
  'placeholder',
  'submitLabel',
  'subtitle',
  'title',
];
const HERMES_MESSAGE = 'Hermes does not provide it.';
const MISSING_GLOBALS = [
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'TextDecoder',
  'window',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];
const ITERATOR_HELPER_SELECTOR =
  'CallExpression > MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

module.exports = [
  { ignores: ['.cache/', 'android/', 'ios/', 'server/', 'src/api/generated/', 'test-results/'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': ['error', { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] }],
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: ['**/*.test.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/e2e/**', '**/test/**'] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal`,
          message: 'Translate user-visible text with t().',
        },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['dev/**', 'e2e/**', 'scripts/**', 'test/**', '**/*.test.js', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
  },
];
