import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Each layer of the app may import only from those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  ['lib', 'utils', 'constants', 'i18n'],
];

// And so may each folder of the server. The files beside buildServer.js wire them together.
const SERVER_LAYERS = [
  ['buildServer.js', 'createDoors.js', 'serviceRoutes.js', 'startSweeping.js'],
  'realtime',
  'dispatch',
  'reports',
  'erasure',
  'safety',
  'trips',
  'requests',
  'offers',
  'payments',
  'receipts',
  'bookings',
  'drivers',
  'accounts',
  'pricing',
  'places',
  'operator',
  'texts',
  'jobs',
  'http',
  'db',
];

function upwardImports(root, layers) {
  const pathsOf = (some) => some.flat().map((layer) => `${root}/${layer}`);
  return layers.slice(1).map((layer, index) => ({
    target: pathsOf([layer]),
    from: pathsOf(layers.slice(0, index + 1)),
    message: 'Imports point down the layers only.',
  }));
}

export default [
  { ignores: ['build/', 'data/', '**/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { ecmaVersion: 'latest', globals: globals.nodeBuiltin },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // With no type checker, these are what catches a wrong import.
      'import-x/no-unresolved': 'error',
      'import-x/named': 'error',
      'import-x/default': 'error',
      'import-x/namespace': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...upwardImports('app/src', APP_LAYERS),
            ...upwardImports('server', SERVER_LAYERS),
            { target: 'core', from: ['app', 'server', 'demo'], message: 'core stands alone.' },
            { target: 'server/!(test)/**', from: 'demo', message: 'The server does not know of the demo.' },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.commonjs, __DEV__: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/{navigation,screens,components,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['axios', 'socket.io-client'],
          patterns: [
            {
              group: ['**/services/api', '**/services/realtime', '**/lib/queryClient'],
              message: 'Server calls and their keys belong to a module of store/resources.',
            },
          ],
        },
      ],
    },
  },
  { files: ['app/**/*.web.js', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
];
