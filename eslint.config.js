const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  '@rnmapbox/*',
  'expo-crypto',
  'expo-document-picker',
  'expo-image-manipulator',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
];
const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'The phone app must build without dev/.',
};
const DEVICE_IMPORTS = {
  group: [...DEVICE_LIBRARIES, '**/device/**'],
  message: 'Use the adapter in `services`, which index.js passes to App.',
};
const AUTO_OBSERVABLE = {
  name: 'mobx',
  importNames: ['makeAutoObservable'],
  message:
    'It throws on the #private fields that Babel compiles for the phone.',
};
const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
].map(restriction => ({
  ...restriction,
  message: 'Hermes does not implement it.',
}));
const declareGlobals = names =>
  Object.fromEntries(names.map(name => [name, 'readonly']));

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'out/',
      'server/.venv/',
      'test-results/',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    languageOptions: {globals: declareGlobals(['BigInt'])},
    rules: {
      'no-undef': 'error',
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js', 'src/services/device/**'],
    rules: {
      'no-console': 'error',
      // A phone crashes on text outside <Text>, and Jest does not.
      'react-native/no-raw-text': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_IMPORTS, DEVICE_IMPORTS], paths: [AUTO_OBSERVABLE]},
      ],
    },
  },
  {
    files: ['index.js', 'src/services/device/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}]},
  },
  {
    files: ['test/**/*.js'],
    languageOptions: {
      globals: declareGlobals([
        'jest',
        'describe',
        'expect',
        'afterEach',
        'beforeEach',
      ]),
    },
  },
  {
    files: [
      'dev/**',
      'scripts/**',
      'e2e/**',
      'test/**',
      '**/*.test.js',
      '*.config.js',
    ],
    languageOptions: {
      globals: declareGlobals(['__dirname', 'atob', 'Buffer', 'TextEncoder']),
    },
  },
];
