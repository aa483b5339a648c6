import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureHttpClient, getApiUrl } from '@/services/api/httpClient';
import type { DeviceServices } from '@/services/device/deviceServices';
import { endSession, restoreSession } from '@/stores/sessionLifecycle';
import { useExploreStore } from '@/stores/useExploreStore';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { useSignInStore } from '@/stores/useSignInStore';

export interface AppEnvironment {
  apiUrl: string;
  deviceServices: DeviceServices;
  /** Replaces the network transport of every API request. */
  httpAdapter?: AxiosAdapter;
}

/** Connects the API client and reads the stored state. Returns true once screens can render. */
export function useAppStartup({ apiUrl, deviceServices, httpAdapter }: AppEnvironment): boolean {
  const { tokenStorage, connectivity } = deviceServices;
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    configureHttpClient({
      apiUrl,
      adapter: httpAdapter,
      getToken: () => useSessionStore.getState().token ?? undefined,
      onUnauthorized: () => void endSession(tokenStorage, 'expired'),
    });
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(getApiUrl('/health'), setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
      return () => subscription.remove();
    });
  }, [apiUrl, httpAdapter, tokenStorage, connectivity]);

  useEffect(() => {
    void Promise.all([
      restoreSession(tokenStorage),
      usePreferencesStore.persist.rehydrate(),
      useExploreStore.persist.rehydrate(),
      useSignInStore.persist.rehydrate(),
    ]).then(() => setIsRestored(true));
  }, [tokenStorage]);

  return isRestored;
}
