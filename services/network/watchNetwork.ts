import NetInfo from '@react-native-community/netinfo';

import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (listener) => {
  // The library would otherwise probe a Google address, and the user's server may be on the local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};
