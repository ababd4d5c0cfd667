import { addNetworkStateListener } from 'expo-network';
import { nativeNetworkMonitor } from '../../src/platform/native/nativeNetworkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  [{ isConnected: true, isInternetReachable: false }, 1],
  [{ isConnected: false, isInternetReachable: false }, 0],
])('on the state %j triggers %i retries', (state, expectedCount) => {
  const listener = jest.fn();
  nativeNetworkMonitor.onConnectionChange(listener);

  addNetworkStateListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
