import { TextInput } from 'react-native';

function TestDatePicker({ label, value, onSelect }) {
  return <TextInput testID="date-picker" aria-label={label} defaultValue={value} onChangeText={onSelect} />;
}

/** Device services that keep their state in memory. Change `isOnline` through `setOnline`. */
export function createTestDevice() {
  let connectivityListener;

  const device = {
    token: null,
    isOnline: true,
    setOnline(isOnline) {
      device.isOnline = isOnline;
      connectivityListener?.(isOnline);
    },
    tokenStorage: {
      readToken: async () => device.token,
      writeToken: async (token) => {
        device.token = token;
      },
      deleteToken: async () => {
        device.token = null;
      },
    },
    connectivity: {
      subscribe(_healthUrl, listener) {
        connectivityListener = listener;
        listener(device.isOnline);
        return () => {
          connectivityListener = undefined;
        };
      },
    },
    push: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getToken: jest.fn(async () => 'ExponentPushToken[test-device]'),
      unregister: jest.fn(async () => undefined),
      subscribeToReceived: jest.fn(() => () => undefined),
      subscribeToOpened: jest.fn(() => () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    DatePicker: TestDatePicker,
    setColorScheme: jest.fn(),
    openUrl: jest.fn(async () => true),
    shareFile: jest.fn(async () => undefined),
    shareLink: jest.fn(async () => 'shared'),
  };
  return device;
}
