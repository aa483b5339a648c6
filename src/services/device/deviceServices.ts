import type { ComponentType } from 'react';

type Unsubscribe = () => void;

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` whenever `healthUrl` becomes reachable or unreachable. */
  subscribe: (healthUrl: string, listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** `undetermined`: the system can still show its prompt. `unavailable`: this build cannot receive push. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Returns the Expo push token. Rejects when the push service is unreachable. */
  getToken: () => Promise<string>;
  /** Removes delivered notifications and stops new ones until `getToken`. Android needs a connection. */
  unregister: () => Promise<void>;
  /** Calls `listener` when a notification arrives while the app is in the foreground. */
  subscribeToReceived: (listener: () => void) => Unsubscribe;
  /** Calls `listener` with the payload of each tapped notification, including one that launched the app. */
  subscribeToOpened: (listener: (payload: unknown) => void) => Unsubscribe;
  openSystemSettings: () => Promise<void>;
}

/** Dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface SharedLink {
  title: string;
  url: string;
}

export type LinkShareResult = 'shared' | 'copied' | 'dismissed';

/** The parts of the phone that the entry point hands to `<App>`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  connectivity: ConnectivityService;
  push: PushService;
  /** Mount it to pick a date, and unmount it in `onSelect` and `onDismiss`. Android shows a dialog. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Makes the keyboard and system dialogs follow the app's theme. `unspecified` follows the phone. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'unspecified') => void;
  /** Opens `url` in the system browser or mail app. Rejects when no app handles it. */
  openUrl: (url: string) => Promise<unknown>;
  shareFile: (file: SharedFile) => Promise<void>;
  shareLink: (link: SharedLink) => Promise<LinkShareResult>;
}
