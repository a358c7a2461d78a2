import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

// Each folder of the server imports only those before it.
const serverLayers = [
  'schema',
  'platform',
  'agency',
  'accounts',
  'notices',
  'wallet',
  'families',
  'tutors',
  'slots',
  'lessons',
  'series',
  'notes',
  'messages',
  'purchases',
  'transfers',
  'exports',
  'membership',
  'office',
].map((folder) => `./server/src/${folder}`);

const tooling = ['./dev', './test', './bench'];
const zones = [
  { target: './contract', from: ['./app', './server', ...tooling] },
  { target: './app', from: ['./server', ...tooling] },
  { target: './server', from: ['./app', ...tooling] },
  ...serverLayers.slice(0, -1).map((target, index) => ({ target, from: serverLayers.slice(index + 1) })),
];

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache'] },
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'app/tsconfig.json', 'dev/app/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type checker covers these, and they parse every library to do it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,contract,server,dev,bench}/**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: the barrel bundles all of it.' },
        { name: '@expo/vector-icons', message: 'Use components/Icon: the barrel bundles every font.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Alert does nothing in a browser.' },
      ],
    },
  },
]);
