import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import simpleImportSort from 'eslint-plugin-simple-import-sort';

/** The app from top to bottom. A layer imports only from itself and below. */
const LAYERS = [
  ['App.tsx'],
  ['navigation', 'redux'],
  ['screens'],
  ['features'],
  ['components'],
  ['api', 'errors', 'hooks', 'i18n', 'modules', 'sound', 'theme', 'utils'],
  ['services', 'routes.ts'],
].map(layer => layer.map(name => `App/app/${name}`));

/** The features from top to bottom. A feature imports only those below it. */
const FEATURES = [
  'backup',
  'sharing',
  'places',
  'scan',
  'family',
  'recording',
  'text-reader',
  'memos',
  'tags',
  'plans',
  'usage',
  'settings',
  'app',
].map(name => `App/app/features/${name}`);

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-nfc-manager',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-tts',
  'react-native-zip-archive',
];

const STORE = 'App/app/redux';

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1)
      .flat()
      .filter(path => path !== STORE),
    message: 'Imports point down the layers.',
  })),
  ...FEATURES.slice(1).map((feature, index) => ({
    target: feature,
    from: FEATURES.slice(0, index + 1),
    message: 'A feature imports only the features below it.',
  })),
  {
    target: LAYERS.slice(2).flat(),
    from: STORE,
    except: ['./hooks.ts', './store.ts'],
    message: 'Below the store, import only its types and the typed hooks.',
  },
  {
    target: LAYERS.flat().filter(path => path !== 'App/app/modules'),
    from: 'App/app/modules',
    message: 'Only entry points import adapters. Use the service instead.',
  },
  {
    target: ['App/app', 'App/index.js', 'Data/lib', 'packages/server/lib'],
    from: ['App/dev', 'Data/dev', 'packages/server/dev'],
    message: 'Shipped code never imports dev/.',
  },
  { target: 'Data', from: ['App', 'packages'] },
  { target: 'App/app', from: 'packages' },
  { target: 'packages', from: 'App' },
];

const sortGroups = [
  ['^\\u0000'],
  ['^node:'],
  ['^react\\u0000?$', '^react-native\\u0000?$', '^@?react', '^@?\\w'],
  ['^@tapeko/'],
  [
    '^@dev/',
    '^@app/(App|navigation|redux)',
    '^@app/features',
    '^@app/components',
    '^@app/',
    '^@app/(services|routes)',
  ],
  ['^\\.\\.', '^\\.'],
];

export default [
  {
    plugins: { 'import-x': importX, 'simple-import-sort': simpleImportSort },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'App/tsconfig.json' }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'simple-import-sort/imports': ['error', { groups: sortGroups }],
    },
  },
  {
    ignores: ['**/*.test.*'],
    rules: { 'import-x/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['App/app/**', 'Data/**'],
    ignores: ['App/app/modules/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] },
  },
];
