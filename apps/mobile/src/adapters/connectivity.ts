import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Connectivity } from '../services/connectivity';

export const nativeConnectivity: Connectivity = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
