import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability request', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [
    { type: 'wifi', isConnected: true },
    { isOnline: true, isWifi: true },
  ],
  [
    { type: 'cellular', isConnected: true },
    { isOnline: true, isWifi: false },
  ],
  [
    { type: 'none', isConnected: false },
    { isOnline: false, isWifi: false },
  ],
  [
    { type: 'unknown', isConnected: null },
    { isOnline: true, isWifi: false },
  ],
])('converts %j to %j', async (netInfoState, expectedState) => {
  NetInfo.fetch.mockResolvedValue(netInfoState);

  expect(await network.getState()).toEqual(expectedState);
});
