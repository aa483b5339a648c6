import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PushPromptState {
  /** Android allows a second prompt after a refusal, so the permission alone cannot tell. */
  hasPrompted: boolean;
}

export const usePushPromptStore = create<PushPromptState>()(
  persist((): PushPromptState => ({ hasPrompted: false }), {
    name: 'tuppence.pushPrompt',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
