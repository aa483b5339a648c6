import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { startSession } from '@/stores/sessionLifecycle';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

import { createTestDevice } from './createTestDevice';
import { rehydrateStores, resetStores } from './mocks/zustand';

const API_URL = 'http://api.tuppence.test';
const TAB_SCREENS = ['Explore', 'MyWork', 'Earnings', 'Projects', 'Review', 'Profile'];

async function openRoute({ screen: name, params }) {
  const [tabsRoute] = navigationRef.getRootState().routes;
  await act(async () => {
    if (TAB_SCREENS.includes(name)) navigationRef.navigate(tabsRoute.name, { screen: name, params });
    else navigationRef.navigate(name, params);
  });
}

/** Clears the memory of every store, as the end of the app's process does, and keeps the storage. */
async function clearMemory() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
  await rehydrateStores();
}

/**
 * Renders the whole app on `api`, signed in as `user` if one is given.
 * `role` picks the tabs, and `route` is `{screen, params}`.
 */
export async function renderApp({ api, user, role, route, isOnline = true, device = createTestDevice() }) {
  device.setOnline(isOnline);
  if (user) await startSession(device.tokenStorage, api.createSession(user), { ...user });
  if (role) usePreferencesStore.setState({ activeRole: role });

  function httpAdapter(config) {
    if (device.isOnline) return api.network.adapter(config);
    return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }

  async function mountApp() {
    render(<App apiUrl={API_URL} deviceServices={device} httpAdapter={httpAdapter} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  await mountApp();
  if (route) await openRoute(route);

  return {
    device,
    openRoute,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    setOnline: (nextIsOnline) => act(async () => device.setOnline(nextIsOnline)),
    async restartApp() {
      screen.unmount();
      await clearMemory();
      await mountApp();
    },
  };
}
