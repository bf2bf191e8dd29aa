import { addNetworkStateListener } from 'expo-network';
import type { Connectivity } from '../services/connectivity';

export const nativeConnectivity: Connectivity = {
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
