import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network-monitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // NetInfo's own reachability check requests a third party's server.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
