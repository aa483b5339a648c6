import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Role } from '@/services/api/generated/types.gen';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  /** The role whose tabs were shown last. Screens read `useActiveRole`. */
  activeRole: Role | null;
  appearance: Appearance;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ activeRole: null, appearance: 'system' }), {
    name: 'tuppence.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
