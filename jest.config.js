// `npm test` selects logic, ios and android. The wire project needs tshark: `npm run test:wire`.

// Jest starts its workers with the V8 options in `execArgv`. It kills a worker that takes over 500 ms
// to exit, and freeing the 2 GB that the heap would otherwise grow to takes that long.
process.execArgv.push('--heap-growing-percent=50');
// Optimized code is discarded with each test file, so only the hottest functions repay it. Later
// versions of Node refuse this option.
if (process.versions.node.startsWith('20.')) process.execArgv.push('--interrupt-budget=2500000');

const ABORT_LISTENER_LIMIT = '<rootDir>/test/setup/abortListenerLimit.js';
const ESBUILD_TRANSFORMER = '<rootDir>/test/setup/esbuildTransformer.js';

// Global lookups are slow in Jest's sandbox, and React and the cryptography make millions of them.
// A module keeps the value that it was loaded with, so none of these can be replaced by a test.
const SANDBOX_INJECTED_GLOBALS = [
  'Array',
  'ArrayBuffer',
  'BigInt',
  'Boolean',
  'DataView',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Reflect',
  'RegExp',
  'Set',
  'String',
  'Uint8Array',
  'Uint32Array',
  'WeakMap',
  'process',
];

// esbuild exports through getters, which slow each call into another module. The copy has plain
// values, so an `export let` would keep its initial one.
const PLAIN_EXPORTS_FOOTER = 'module.exports = { __esModule: true, ...module.exports };';

const nodeProject = {
  testEnvironment: 'node',
  setupFiles: [ABORT_LISTENER_LIMIT],
  transform: { '\\.ts$|/@noble/.+\\.js$': [ESBUILD_TRANSFORMER, { footer: PLAIN_EXPORTS_FOOTER }] },
  // noble is published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!@noble/)'],
  sandboxInjectedGlobals: SANDBOX_INJECTED_GLOBALS,
};

function createPhoneProject(platform) {
  const babel = ['<rootDir>/test/setup/babelTransformer.js', { platform }];
  // Without inline source maps, which would stay in each worker's memory.
  const esbuild = [
    ESBUILD_TRANSFORMER,
    { sourcemap: 'external', define: { 'process.env.EXPO_OS': `"${platform}"` } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFiles: [
      ABORT_LISTENER_LIMIT,
      '<rootDir>/test/setup/reactClock.js',
      '<rootDir>/test/setup/nativeModuleMocks.js',
    ],
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/setup/iconMock.js' },
    // The first match applies. Babel compiles the app as for the phone, and the libraries that are
    // published with Flow types.
    transform: {
      '/node_modules/(?!(@?react-native|react-native-ble-plx)/).+\\.[jt]sx?$': esbuild,
      '\\.[jt]sx?$': babel,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|mobx|@noble|@shopify/flash-list))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    sandboxInjectedGlobals: SANDBOX_INJECTED_GLOBALS,
  };
}

module.exports = {
  // With a cold cache, the first screen test transforms every route.
  testTimeout: 120_000,
  testSequencer: '<rootDir>/test/setup/ColdCacheSequencer.js',
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/wire/', '<rootDir>/test/e2e/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...nodeProject, displayName: 'wire', testMatch: ['<rootDir>/test/wire/**/*.test.ts'] },
  ],
};
