const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Metro does not tree-shake, so importing these package roots would bundle all of their contents.
const PACKAGE_ROOT_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'Import the individual module by its subpath.',
}));

const NETWORK_IMPORTS = {
  group: ['axios', '**/httpClient', '**/useRemoteData'],
  message: 'Herd code must not reach the network.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native*', 'expo*', '@react-*', 'axios'],
  message: 'Domain code is pure: no React and no I/O.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: PACKAGE_ROOT_IMPORTS, patterns }] };
}

/** Forbids files in src/`layer` from importing the `forbiddenLayers`. */
function createZone(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

const UI_LAYERS = ['navigation', 'screens', 'components'];
const LAYER_ZONES = [
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './scripts'] },
  createZone('screens', ['navigation', 'services']),
  createZone('components', ['navigation', 'screens', 'services']),
  createZone('hooks', UI_LAYERS),
  createZone('services', [...UI_LAYERS, 'hooks']),
  createZone('domain', [...UI_LAYERS, 'hooks', 'services']),
  createZone('utils', [...UI_LAYERS, 'hooks', 'services', 'domain']),
  createZone('constants', [...UI_LAYERS, 'hooks', 'services', 'domain', 'utils']),
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      ...restrictImports(),
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['src/**', 'App.js', 'index.js'], rules: { 'no-console': 'error' } },
  { files: ['src/domain/**'], rules: restrictImports(REACT_IMPORTS) },
  {
    files: ['src/services/herd/**', 'src/screens/Herd/**', 'src/hooks/herd/**'],
    rules: {
      ...restrictImports(NETWORK_IMPORTS),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['scripts/**', 'plugins/**', '**/*.config.js'], languageOptions: { globals: globals.node } },
]);
