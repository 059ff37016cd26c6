import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import packageJson from './package.json' with { type: 'json' };

/** Each directory may import only from the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'contexts',
  'components',
  'theme',
  'services',
  'platform',
  'storage',
  'documents',
  'domain',
];

const SHIPPED_FILES = ['index.js', 'App.tsx', `{${LAYERS.join(',')}}/**/*.{ts,tsx}`];
const TEST_FILES = ['**/*.test.{ts,tsx}', '{test,e2e}/**/*.{ts,tsx}'];

const NATIVE_LIBRARIES = [
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-zip-archive',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const REACT_NATIVE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'TextEncoder',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'require',
  'setInterval',
  'setTimeout',
];
const HOST_GLOBALS = Object.keys({ ...globals.browser, ...globals.node }).filter(
  name => !REACT_NATIVE_GLOBALS.includes(name) && !NETWORK_GLOBALS.includes(name),
);

const HERMES_MESSAGE = 'Hermes does not implement it.';
const ITERATOR_HELPERS = 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray';

function restrictPackages(names, message) {
  return { regex: `^(node:)?(${names.join('|')})(/|$)`, message };
}

function restrictPaths(paths, message) {
  return { regex: `^(\\.\\.?/)+(${paths.join('|')})(/|$)`, caseSensitive: true, message };
}

const nativeLibraryImports = restrictPackages(
  NATIVE_LIBRARIES,
  'Only platform/native/ imports a native library.',
);
const adapterImports = restrictPaths(
  ['platform/native', 'native'],
  'Only index.js imports the native adapters.',
);

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use the confirmation dialog.',
            },
          ],
          patterns: [
            {
              regex: '^lucide-react-native(/icons)?$',
              allowTypeImports: true,
              message: 'It bundles every icon. Import lucide-react-native/icons/NAME.',
            },
            restrictPaths(['dev', 'test', 'e2e', 'bench', 'scripts'], 'It does not ship.'),
            restrictPackages(
              [...builtinModules, ...Object.keys(packageJson.devDependencies)],
              'It does not ship.',
            ),
            ...patterns,
          ],
        },
      ],
    },
  };
}

function restrictLayers(layer) {
  const layerIndex = LAYERS.indexOf(layer);
  const allowedLayers =
    layer === 'components' ? [layer, 'theme', 'domain'] : LAYERS.slice(layerIndex);
  const restrictedPaths = ['App', ...LAYERS.filter(name => !allowedLayers.includes(name))];
  const exception = ['screens', 'hooks'].includes(layer) ? '(?!navigation/types$)' : '';
  return {
    regex: `^(\\.\\./)+${exception}(${restrictedPaths.join('|')})(/|$)`,
    caseSensitive: true,
    message: `${layer}/ imports only from: ${allowedLayers.join(', ')}.`,
  };
}

export default defineConfig(
  globalIgnores(['android', 'build', 'coverage', 'ios', 'vendor']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['index.js', '**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended, reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { ignores: SHIPPED_FILES, languageOptions: { globals: globals.node } },
  {
    files: [...SHIPPED_FILES, 'dev/**/*.{ts,tsx,mts}'],
    ignores: ['index.js', ...TEST_FILES],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    // `async` without `await` is how a synchronous failure becomes a rejection.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: 'The app makes no network requests.' })),
        ...HOST_GLOBALS.map(name => ({ name, message: 'It belongs to browsers or Node.js.' })),
        { name: 'Iterator', message: HERMES_MESSAGE },
        { name: 'globalThis', message: 'Use a port or an import.' },
        { name: '__DEV__', message: 'Pass development behavior in from dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Uint8Array', property: 'fromBase64' },
          { object: 'Uint8Array', property: 'fromHex' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
        { property: 'localeCompare', message: 'It is slow on Hermes. Reuse an Intl.Collator.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]`,
          message: 'Hermes does not implement iterator helpers. Spread into an array first.',
        },
      ],
    },
  },
  restrictImports(['index.js'], [nativeLibraryImports]),
  restrictImports(['App.tsx'], [nativeLibraryImports, adapterImports]),
  LAYERS.map(layer =>
    restrictImports(
      [`${layer}/**/*.{ts,tsx}`],
      [nativeLibraryImports, adapterImports, restrictLayers(layer)],
    ),
  ),
  restrictImports(['platform/native/**/*.{ts,tsx}'], [restrictLayers('platform')]),
);
