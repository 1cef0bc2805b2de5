jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// On Android, importing the picker requires its native modules.
for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  require('react-native').NativeModules[`RNC${pickerName}Picker`] = { open: jest.fn() };
}
// The real functions read the native manifest and the launch intent, which Jest lacks.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `alight://${path}`,
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: () => require('expo-linking').getLinkingURL.mockReturnValue(null),
}));
// The test renderer creates no native views, and the bottom sheet warns when a view has no handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/RendererProxy'),
  findNodeHandle: () => 1,
}));
// The in-process transit server logs each feed failure that a scenario causes.
jest.mock('firebase-functions/logger', () => ({
  ...jest.requireActual('firebase-functions/logger'),
  warn: jest.fn(),
}));
