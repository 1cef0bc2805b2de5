const { availableParallelism } = require('node:os');

// Keeps Node's fetch under the Expo presets, so axios and firebase/auth reach local servers.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Dependencies that ship ES modules only. */
const SERVER_ESM_PACKAGES = 'cbor-x|flatbush|flatqueue|lineclip|osm-pbf-parser-node|pbf';
const APP_ESM_PACKAGES = 'firebase|@firebase|@shopify/flash-list|react-error-boundary';
/** Its worklets need the Babel plugin. */
const WORKLET_PACKAGE = '@gorhom/bottom-sheet';
const modulePathIgnorePatterns = [
  '<rootDir>/(\\.cache|\\.data|bench)/',
  '<rootDir>/apps/\\w+/dist/',
];

function createNodeProject(displayName, testMatch) {
  const babelOptions = {
    configFile: false,
    presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
  };
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns,
    // A global lookup is slow in Jest's sandbox, and the routers call Math in their hot loops.
    sandboxInjectedGlobals: ['Math'],
    transform: { '\\.[jt]s$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!(${SERVER_ESM_PACKAGES})/)`],
  };
}

function createPhoneProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.js',
    ],
    // Metro uses the source too. The worklets of the CommonJS build would capture whole modules.
    moduleNameMapper: { [`^${WORKLET_PACKAGE}$`]: `${WORKLET_PACKAGE}/src` },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${APP_ESM_PACKAGES}|${WORKLET_PACKAGE}|${SERVER_ESM_PACKAGES}|`),
    ),
  };
}

const BOTH_PLATFORM_TESTS = '<rootDir>/test/{acceptance,accessibility}/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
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
