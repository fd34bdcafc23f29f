import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports point one way: navigation → screens → components and stores → services → model. */
const IMPORT_ZONES = [
  { target: 'src', from: ['dev', 'scripts', 'test'] },
  { target: ['src/screens', 'src/components', 'src/services'], from: 'src/navigation' },
  { target: ['src/components', 'src/services'], from: 'src/screens' },
  { target: 'src/services', from: 'src/components' },
  { target: 'src/components', from: 'src/services/stores' },
  { target: 'src/services/!(stores)/**', from: 'src/services/stores/**' },
  {
    target: ['src/App.tsx', 'src/navigation', 'src/screens', 'src/components'],
    from: 'src/services/device',
  },
  { target: 'src/services/!(device)/**', from: 'src/services/device/**' },
  { target: 'src/services/model', from: 'src/services', except: ['./model'] },
];

const NATIVE_ONLY_PACKAGES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-share',
  ],
  message: 'Only src/services/device imports native-only packages.',
};

const FRAMEWORK_PACKAGES = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*', 'mobx', 'mobx-*'],
  message: 'Services other than stores/ and device/ are plain TypeScript.',
};

const ICON_INDEX = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME, so that the bundle omits unused icons.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB'];
const GLOBALS_MISSING_ON_HERMES = ['crypto', 'structuredClone', 'SharedArrayBuffer', 'WebAssembly'];
const METHODS_MISSING_ON_HERMES = ['toSorted', 'throwIfAborted', 'randomUUID'];
const HERMES_MESSAGE = 'At least one Hermes runtime of the app lacks this API.';
const NETWORK_MESSAGE = 'The app makes no network calls.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', '.jest-inline-modules']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [ICON_INDEX], patterns: [NATIVE_ONLY_PACKAGES] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map(name => ({ name, message: 'Browser APIs belong in dev/.' })),
        ...GLOBALS_MISSING_ON_HERMES.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map(property => ({ property, message: NETWORK_MESSAGE })),
        ...METHODS_MISSING_ON_HERMES.map(property => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/services/**/*.{ts,tsx}'],
    ignores: ['src/services/{stores,device}/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NATIVE_ONLY_PACKAGES, FRAMEWORK_PACKAGES] }],
    },
  },
  { files: ['src/services/device/**/*.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
