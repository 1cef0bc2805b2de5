import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivityService } from '../../src/services/ConnectivityService';

const service = createConnectivityService('http://127.0.0.1');

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j gives isOnline %s', (state, expected) => {
  const listener = jest.fn();
  service.addListener(listener);
  const [handleState] = NetInfo.addEventListener.mock.lastCall;

  handleState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reads the state again on return to the foreground', () => {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('background');
  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
