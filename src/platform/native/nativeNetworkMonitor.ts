import { addNetworkStateListener } from 'expo-network';
import type { NetworkMonitor } from '../networkMonitor';

export const nativeNetworkMonitor: NetworkMonitor = {
  onConnectionChange: (listener) => {
    // isInternetReachable is ignored: it is false on a LAN that does reach the server.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
