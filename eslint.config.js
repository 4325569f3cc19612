import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = ['frontend/**/*.{js,jsx}', 'dev/app/**/*.js', 'test/screens/**/*.{js,jsx}'];
const TOOLING = ['dev', 'test', 'bench'];

const TEXT_PROPS = [
  'label',
  'title',
  'subtitle',
  'message',
  'hint',
  'caption',
  'placeholder',
  'alt',
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
];

/** Imports go one way: tooling → app, server and desk → domain. */
const mayNotImport = (folder, others, ...patterns) => ({
  files: [`${folder}/**/*.{js,jsx}`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [`^(@levelpitch/|(\\.\\./)+)(${others.join('|')})(/|-app|$)`, ...patterns].map(
          (regex) => ({
            regex,
            message: `${folder}/ must not depend on this.`,
          }),
        ),
      },
    ],
  },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'test-results/']),
  js.configs.recommended,
  {
    files: ['*.js', '{backend,dev,test,bench}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  { files: ['domain/**/*.js'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: ['{admin-panel,test/browser}/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: APP, extends: [expo] },
  {
    files: ['frontend/**/*.jsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: TEXT_PROPS },
          'object-properties': { include: TEXT_PROPS },
          callees: { exclude: ['t', 'getLabel', 'getOptions', 'formatList', 'includes'] },
        },
      ],
    },
  },
  {
    files: ['frontend/**/*.{js,jsx}'],
    ignores: ['frontend/constants/{theme,typography}.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours are named in constants/theme.js.',
        },
        {
          selector: 'Property[key.name=/^font(Family|Size)$/] > Literal',
          message: 'Text styles are defined in constants/typography.js.',
        },
      ],
    },
  },
  {
    files: ['frontend/**/*.{js,jsx}'],
    ignores: ['frontend/**/*.web.{js,jsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
      ],
    },
  },
  {
    files: ['**/*.{js,jsx,mjs}'],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-warning-comments': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{domain,frontend,backend,admin-panel}/**/*.{js,jsx}'],
    rules: { 'no-console': 'error' },
  },
  mayNotImport('domain', [...TOOLING, 'frontend', 'backend', 'admin-panel'], '^node:'),
  mayNotImport('frontend', [...TOOLING, 'backend', 'admin-panel']),
  mayNotImport('backend', [...TOOLING, 'frontend']),
  mayNotImport('admin-panel', [...TOOLING, 'frontend', 'backend']),
]);
