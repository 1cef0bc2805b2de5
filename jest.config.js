const { availableParallelism } = require('node:os');

// Keeps Node's fetch under the Expo presets, so axios and firebase/auth reach local servers.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Dependencies that ship ES modules only. */
const SERVER_ESM_PACKAGES = 'cbor-x|flatbush|flatqueue|lineclip|osm-pbf-parser-node|pbf';
const APP_ESM_PACKAGES = 'firebase|@firebase|@shopify/flash-list|react-error-boundary';
/** Its worklets need the Babel plugin. */
const WORKLET_PACKAGE = '@gorhom/bottom-sheet';

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|\\.data|bench)/', '<rootDir>/apps/\\w+/dist/'],
  // A global lookup is slow in Jest's sandbox, and React and the routers make these in hot loops.
  sandboxInjectedGlobals: ['Array', 'Error', 'Infinity', 'Map', 'Math', 'Number', 'Object', 'Set'],
};

function createNodeProject(displayName, testMatch) {
  const babelOptions = {
    configFile: false,
    presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
  };
  return {
    ...COMMON_OPTIONS,
    displayName,
    testMatch,
    transform: { '\\.[jt]s$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!(${SERVER_ESM_PACKAGES})/)`],
  };
}

function createPhoneProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.js',
    ],
    // Metro uses the source too. The worklets of the CommonJS build would capture whole modules.
    moduleNameMapper: { [`^${WORKLET_PACKAGE}$`]: `${WORKLET_PACKAGE}/src` },
    // Metro names the engine too. Without it, Babel also compiles classes and async functions.
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { ...caller, engine: 'hermes' } }] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${APP_ESM_PACKAGES}|${WORKLET_PACKAGE}|${SERVER_ESM_PACKAGES}|`),
    ),
  };
}

const BOTH_PLATFORM_TESTS = '<rootDir>/test/{acceptance,accessibility}/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 120_000,
  // One more than the cores, because a worker is idle while it waits for a server.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  testSequencer: '<rootDir>/test/support/ColdCacheSequencer.js',
  // Every branch of the rules that move money is tested.
  collectCoverageFrom: [
    'packages/core/src/fares/*.ts',
    'packages/core/src/accounts/{paymentState,topUpRules,travelcardRules}.ts',
  ],
  coverageThreshold: { global: { branches: 100 } },
  coverageReporters: ['text'],
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{packages/*,apps/functions,scripts}/__tests__/**/*.test.ts',
    ]),
    createNodeProject('emulator', ['<rootDir>/test/{functions,rules}/**/*.test.ts']),
    createPhoneProject('ios', [
      BOTH_PLATFORM_TESTS,
      '<rootDir>/apps/mobile/__tests__/**/*.test.{ts,tsx}',
    ]),
    createPhoneProject('android', [BOTH_PLATFORM_TESTS]),
  ],
};
