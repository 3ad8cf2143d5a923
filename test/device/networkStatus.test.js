import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from '../../src/services/device/networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability requests of NetInfo', () => {
  createNetworkStatus();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s gives the online state %s', (isConnected, expected) => {
  const networkStatus = createNetworkStatus();
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(networkStatus.getSnapshot()).toBe(expected);
});
