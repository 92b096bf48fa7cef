import js from '@eslint/js'
import i18next from 'eslint-plugin-i18next'
import importPlugin from 'eslint-plugin-import'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import globals from 'globals'

const ADAPTER_ONLY_PACKAGES = [
  'firebase',
  '@iternio/react-native-auto-play',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@rnmapbox/maps',
  'react-native-background-actions',
  'react-native-ble-plx',
  'react-native-config',
  'react-native-device-info',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-tcp-socket'
]

const VIEW_DIRECTORIES = ['./src/screens', './src/car', './src/navigation']

const IMPORT_BOUNDARIES = [
  { target: ['./index.js', './src', './functions', './modules'], from: ['./dev', './test', './bench'] },
  { target: './functions', from: './src' },
  { target: ['./src', './functions/packages'], from: './functions/src' },
  { target: './src/tools', from: [...VIEW_DIRECTORIES, './src/ui', './src/store', './src/services', './src/i18n'] },
  { target: './src/store', from: [...VIEW_DIRECTORIES, './src/ui', './src/styles', './src/services'] },
  { target: './src/services', from: [...VIEW_DIRECTORIES, './src/ui', './src/store'] },
  { target: './src/ui', from: [...VIEW_DIRECTORIES, './src/services'] },
  { target: VIEW_DIRECTORIES, from: './src/services' },
  { target: './src/car', from: './src/screens' }
]

// Globals that both Hermes and Node provide. Buffer, TextDecoder and crypto are absent on Hermes.
const HERMES_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'clearInterval',
    'clearTimeout',
    'console',
    'queueMicrotask',
    'require',
    'setInterval',
    'setTimeout'
  ].map(name => [name, 'readonly'])
)

const PHONE_FILES = ['index.js', '{src,modules,functions/packages}/**/*.{js,jsx}']
const TEST_FILES = ['**/*.spec.{js,jsx}', 'test/**/*.{js,jsx}']

export default [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules/(?!@widepath)'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } }
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external', 'internal'],
            ['parent', 'sibling', 'index']
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true }
        }
      ]
    }
  },
  { ignores: PHONE_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['dev/{preview,screenshots}/**', 'test/acceptance/**', 'test/support/browser/**'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: [...PHONE_FILES, 'functions/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }]
    }
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    languageOptions: { globals: HERMES_GLOBALS },
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-properties': [
        'error',
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Removed in React Native 0.86.' },
        { property: 'toSorted', message: 'Unavailable on Hermes.' },
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Unavailable on Hermes.'
        }))
      ]
    }
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ADAPTER_ONLY_PACKAGES, message: 'Only an adapter in src/services may import it.' }] }
      ]
    }
  },
  {
    files: ['src/**/*.jsx'],
    ignores: TEST_FILES,
    plugins: { i18next, 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*Hint', '(sub)?title', 'description', 'placeholder', 'message']
          }
        }
      ]
    }
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { jest },
    rules: { ...jest.configs['flat/recommended'].rules, 'jest/no-conditional-in-test': 'error' }
  }
]
