import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { View } from 'react-native';

import '@/i18n/i18n';

import { resetStores } from './mocks/zustand';

// A query's garbage collection timer runs for days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref?.(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref?.(),
  clearInterval: (timer) => clearInterval(timer),
});

// React Query notifies components from a timer, outside the test's own act scope.
notifyManager.setNotifyFunction((notify) => act(notify));

// A screen test renders the whole app, and a screen's first render loads its modules.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  // A dropdown opens only after it has measured its position.
  View.prototype.measureInWindow = (callback) => callback(0, 0, 390, 48);
  resetStores();
  await AsyncStorage.clear();
});
