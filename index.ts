import { registerRootComponent } from 'expo';
import { openURL } from 'expo-linking';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { App } from '@/App';
import type { DeviceServices } from '@/services/device/deviceServices';
import { expoPushService } from '@/services/device/expoPushService';
import { netInfoConnectivity } from '@/services/device/netInfoConnectivity';
import { secureTokenStorage } from '@/services/device/secureTokenStorage';
import { SystemDatePicker } from '@/services/device/SystemDatePicker';
import { shareFile, shareLink } from '@/services/device/systemSharing';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string' || apiUrl === '') {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the server URL and build again.');
}

const deviceServices: DeviceServices = {
  tokenStorage: secureTokenStorage,
  connectivity: netInfoConnectivity,
  push: expoPushService,
  DatePicker: SystemDatePicker,
  setColorScheme: Appearance.setColorScheme,
  openUrl: openURL,
  shareFile,
  shareLink,
};

registerRootComponent(() => createElement(App, { apiUrl, deviceServices }));
