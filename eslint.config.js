const javascript = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/tests/**'],
  message: 'Production code must not import development code.',
};
const NATIVE_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-background-fetch',
    'react-native-contacts',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-mmkv',
  ],
  message: 'Import a native module only in its adapter in src/services.',
};
const INDEX_IMPORTS = {
  regex: '^(date-fns|libphonenumber-js|lodash|lucide-react-native)$',
  message: 'Import a submodule: Metro does not remove unused exports.',
};

function restrictAppImports(files, upperLayers) {
  const patterns = [DEV_IMPORTS, NATIVE_IMPORTS, INDEX_IMPORTS];
  if (upperLayers.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${upperLayers.join('|')})/`,
      message: 'A module must not import from a layer above its own.',
    });
  }
  return {
    files,
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'build',
      'screenshots',
      'test-results',
      'src/api/generated',
    ],
  },
  javascript.configs.recommended,
  ...reactNativeConfig.map(config => ({ ...config, ignores: ['server/**'] })),
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.config.js', '**/*.mjs', 'bench/**', 'server/**', 'tests/**'].map(
      pattern => [pattern, '**/*.{js,jsx,mjs}'],
    ),
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/preview/**/*.{js,jsx}', 'tests/**/*.spec.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [...TEST_FILES, 'tests/support/**/*.{js,jsx}'],
    ignores: ['server/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['index.js', 'server/src/**/*.js', 'src/services/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  restrictAppImports(['src/**/*.{js,jsx}'], []),
  restrictAppImports(
    ['src/{components,hooks,overlays,session}/**/*.{js,jsx}'],
    ['screens'],
  ),
  restrictAppImports(
    ['src/{api,storage,store,sync}/**/*.{js,jsx}'],
    ['screens', 'components', 'hooks', 'overlays'],
  ),
  restrictAppImports(
    ['src/{lib,theme}/**/*.{js,jsx}'],
    ['screens', 'components', 'hooks', 'overlays', 'api', 'store', 'sync'],
  ),
  {
    // Node has these APIs, so tests would pass, but Hermes does not.
    files: ['src/**/*.{js,jsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'structuredClone',
        'TextDecoder',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Object', property: 'groupBy' },
        { property: 'toSorted' },
        { property: 'difference' },
        { property: 'intersection' },
        { property: 'isSubsetOf' },
        { property: 'union', allowObjects: ['z'] },
      ],
    },
  },
];
