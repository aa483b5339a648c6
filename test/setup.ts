import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { View } from 'react-native';

import '@/i18n/i18n';

import { resetStores } from './mocks/zustand';

// Time passes only while a test waits, so debounces, polls and toasts behave alike on any machine.
jest.useFakeTimers();

// React Query notifies components from a timer, outside the test's own act scope.
notifyManager.setNotifyFunction((notify) => act(notify));

// In fake time. It must exceed the longest polling interval that a test waits for.
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  // A dropdown opens only after it has measured its position.
  View.prototype.measureInWindow = (callback) => callback(0, 0, 390, 48);
  resetStores();
  await AsyncStorage.clear();
});
