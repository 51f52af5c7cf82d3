import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Imports run down this list only. */
const LAYERS = [
  ['dev', 'e2e'],
  ['src/platform'],
  ['src/App.tsx'],
  ['src/screens'],
  ['src/chart'],
  ['src/ui'],
  ['src/state'],
  ['src/services.ts'],
  ['src/pages'],
  ['src/export'],
  ['src/learn'],
  ['src/prices', 'src/optimizer'],
  ['src/storage'],
  ['src/format'],
  ['src/engine'],
];

const TESTS = ['**/*.test.*', 'e2e/**'];
const ONE_CLIENT = 'Only src/prices/bitstamp.ts may use the network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection', 'importScripts'];

const network = { group: ['axios', 'axios/*', 'node:*'], message: ONE_CLIENT };
const transfers = {
  group: ['react-native', '@dr.pogodin/react-native-fs'],
  importNames: ['Linking', 'Networking', 'downloadFile', 'uploadFiles'],
  message: ONE_CLIENT,
};
const iconIndex = {
  regex: '^@fortawesome/free-solid-svg-icons$',
  message: 'The index adds 1 MB: import icons one by one.',
};
const react = { group: ['react', 'react-*', '@react-*', '@nanostores/react'], message: 'This layer has no React.' };
const phoneOnly = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'react-native-modal-datetime-picker',
    'react-native-share',
    'react-native-view-shot',
    'react-native-webview',
  ],
  message: 'Phone-only modules belong in src/platform.',
};

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [transfers, iconIndex, ...patterns] }],
});

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', 'build', 'src/generated', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.web.json'] } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })] },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { zones: LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })) },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: ONE_CLIENT })),
        {
          name: '__DEV__',
          message: 'The app does not ask whether it is in development: hand a stand-in in from dev/.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon'].map((property) => ({ property, message: ONE_CLIENT })),
      ],
      ...forbid(network, phoneOnly),
    },
  },
  {
    files: ['src/{pages,export,learn,prices,optimizer,storage,format,engine}/**/*.ts'],
    ignores: TESTS,
    rules: forbid(network, phoneOnly, react),
  },
  { files: ['src/platform/**/*.{ts,tsx}'], ignores: TESTS, rules: forbid(network) },
  { files: ['src/prices/bitstamp.ts'], rules: forbid(phoneOnly, react) },
);
