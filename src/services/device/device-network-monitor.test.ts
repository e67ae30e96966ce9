import { addEventListener, configure } from '@react-native-community/netinfo';

import { createDeviceNetworkMonitor } from './device-network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it("turns off NetInfo's reachability requests", () => {
  createDeviceNetworkMonitor();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

// NetInfo reports null while the state is unknown.
it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports NetInfo's isConnected %j as %j", (isConnected, expected) => {
  const listener = jest.fn();
  createDeviceNetworkMonitor().subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
