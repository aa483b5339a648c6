import type {
  DeviceServices,
  LinkShareResult,
  PushService,
  SharedFile,
  SharedLink,
  TokenStorage,
} from '@/services/device/deviceServices';
import { netInfoConnectivity } from '@/services/device/netInfoConnectivity';

import { BrowserDatePicker } from './BrowserDatePicker';

const TOKEN_KEY = 'preview.token';

const tokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve().then(() => localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve().then(() => localStorage.removeItem(TOKEN_KEY)),
};

const push: PushService = {
  getPermission: () => Promise.resolve('unavailable'),
  requestPermission: () => Promise.resolve('unavailable'),
  getToken: () => Promise.reject(new Error('The browser preview has no push token.')),
  subscribeToReceived: () => () => undefined,
  subscribeToOpened: () => () => undefined,
  openSystemSettings: () => Promise.resolve(),
};

function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
  return Promise.resolve();
}

async function copyLink({ path }: SharedLink): Promise<LinkShareResult> {
  await navigator.clipboard.writeText(new URL(path, location.origin).href);
  return 'copied';
}

export const browserDeviceServices: DeviceServices = {
  tokenStorage,
  connectivity: netInfoConnectivity,
  push,
  DatePicker: BrowserDatePicker,
  setColorScheme: () => undefined,
  shareFile: downloadFile,
  shareLink: copyLink,
};
