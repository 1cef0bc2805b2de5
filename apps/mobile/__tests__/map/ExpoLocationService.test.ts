import * as ExpoLocation from 'expo-location';

import { ExpoLocationService } from '../../src/services/ExpoLocationService';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
}));

afterEach(() => jest.useRealTimers());

function createDeniedService({ canAskAgain }) {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
  return new ExpoLocationService();
}

test('an expired one-time grant can be requested again', async () => {
  expect(await createDeniedService({ canAskAgain: true }).getPermission()).toBe('undetermined');
});

test('a permanent denial is denied', async () => {
  expect(await createDeniedService({ canAskAgain: false }).getPermission()).toBe('denied');
});

test('a refusal holds until the app restarts', async () => {
  const service = createDeniedService({ canAskAgain: true });

  await service.requestPermission();

  expect(await service.getPermission()).toBe('denied');
});

test('a fix that never arrives times out', async () => {
  jest.useFakeTimers();
  const assertion = expect(new ExpoLocationService().getCoordinates()).rejects.toThrow(
    'FIX_TIMEOUT_MS',
  );

  await jest.advanceTimersByTimeAsync(15_000);

  await assertion;
});
