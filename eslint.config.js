const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** The layers that each directory of src/ may import. All may import `runtime`. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'ui'],
  screens: [
    'ui',
    'stores',
    'commissioning',
    'files',
    'storage',
    'domain',
    'mesh',
    'services.ts',
    'codeScanner.ts',
  ],
  ui: ['domain'],
  stores: ['commissioning', 'files', 'storage', 'domain', 'mesh', 'services.ts'],
  commissioning: ['storage', 'domain', 'mesh'],
  files: ['storage', 'domain', 'mesh'],
  storage: ['domain', 'mesh'],
  domain: ['mesh'],
  bluetooth: ['mesh'],
  platform: ['bluetooth/BleCentral.ts', 'mesh/transport.ts', 'codeScanner.ts'],
  mesh: [],
  runtime: [],
};
const REACT_LAYERS = ['app', 'screens', 'ui'];
const PLAIN_NODE_FILES = Object.keys(ALLOWED_IMPORTS)
  .filter((layer) => ![...REACT_LAYERS, 'platform'].includes(layer))
  .map((layer) => `src/${layer}/**`);

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, 'runtime', ...allowed])].map((name) => `./${name}`),
    message: `src/${layer} may import only ${['runtime', ...allowed].join(', ')}.`,
  })),
  {
    target: './src/*.{ts,tsx}',
    from: ['./src/bluetooth', './src/platform'],
    message: 'Only the entry points import src/bluetooth and src/platform.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'The release must build without dev/, test/, bench/ and scripts/.',
  },
];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const GLOBALS_MISSING_IN_HERMES = ['crypto', 'Buffer', 'FinalizationRegistry', 'WebAssembly'];
const restrictedGlobals = [
  ...BROWSER_GLOBALS.map((name) => ({ name, message: 'A phone has no DOM.' })),
  ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network request.' })),
  ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: 'Hermes lacks it.' })),
];

// tsconfig.json's `lib` rejects the newer built-ins that Hermes lacks; these have typings.
const syntaxMissingInHermes = [
  'MemberExpression[property.name=/^(toSorted|throwIfAborted)$/]',
  "MemberExpression[property.name='reason'][object.name=/signal$/i]",
  "MemberExpression[property.name='reason'][object.property.name='signal']",
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
].map((selector) => ({ selector, message: 'Hermes lacks it.' }));

const packageRootImports = ['lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import one icon or weight: the package root bundles all of them.',
}));

const mobxAnnotations = {
  name: 'mobx',
  importNames: ['makeObservable', 'makeAutoObservable'],
  message: 'Declare state as a field: observable.box, observable.map or computed.',
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // tsc checks the same, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...restrictedGlobals],
      'no-restricted-syntax': ['error', ...syntaxMissingInHermes],
      'no-restricted-imports': ['error', { paths: packageRootImports, patterns: ['node:*'] }],
    },
  },
  {
    files: PLAIN_NODE_FILES,
    ignores: ['src/runtime/clock.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [mobxAnnotations],
          patterns: [{ regex: '^(node:|react|expo|mobx-react)', message: 'Inject a service.' }],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...restrictedGlobals,
        ...['setTimeout', 'setInterval'].map((name) => ({ name, message: 'Use the Clock.' })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the Clock.' },
        { object: 'Math', property: 'random', message: 'Use the RandomSource.' },
      ],
    },
  },
  {
    files: ['src/{stores,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...syntaxMissingInHermes,
        {
          selector: "Property[key.name='opcode']",
          message: 'Only src/commissioning builds messages.',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/setup/*.js'], languageOptions: { globals: globals.jest } },
]);
