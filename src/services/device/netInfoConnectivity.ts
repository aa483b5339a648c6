import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from './deviceServices';

const ONLINE_PROBE_INTERVAL_MS = 30_000;

export const netInfoConnectivity: ConnectivityService = {
  subscribe(healthUrl, listener) {
    NetInfo.configure({
      reachabilityUrl: healthUrl,
      reachabilityTest: (response) => Promise.resolve(response.ok),
      reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
      useNativeReachability: false,
    });
    // Both values are null until the first probe ends, which must not show as offline.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      listener(isConnected !== false && isInternetReachable !== false);
    });
    // iOS delivers no network change to a suspended app, and fails a probe that the suspension interrupts.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });

    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
