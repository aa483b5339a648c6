import type {
  DeviceServices,
  LinkShareResult,
  PushPermission,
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

/** A screenshot scene stores `denied` to show that state. */
function readPushPermission(): Promise<PushPermission> {
  return Promise.resolve(
    localStorage.getItem('preview.pushPermission') === 'denied' ? 'denied' : 'unavailable',
  );
}

const push: PushService = {
  getPermission: readPushPermission,
  requestPermission: readPushPermission,
  getToken: () => Promise.reject(new Error('The browser preview has no push token.')),
  subscribeToReceived: () => () => undefined,
  subscribeToOpened: () => () => undefined,
  unregister: () => Promise.resolve(),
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

async function copyLink({ url }: SharedLink): Promise<LinkShareResult> {
  await navigator.clipboard.writeText(url);
  return 'copied';
}

export const browserDeviceServices: DeviceServices = {
  tokenStorage,
  connectivity: netInfoConnectivity,
  push,
  DatePicker: BrowserDatePicker,
  setColorScheme: () => undefined,
  openUrl: (url) => Promise.resolve(window.open(url, '_blank', 'noopener')),
  shareFile: downloadFile,
  shareLink: copyLink,
};
