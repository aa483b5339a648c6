import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { User } from '@/services/api/generated/types.gen';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  /** In memory only. `TokenStorage` holds the stored copy. */
  token: string | null;
  /** The last known account, so that the app opens without a connection. Screens read `useCurrentUser`. */
  user: User | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, user: null, endReason: null }), {
    name: 'tuppence.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ user }) => ({ user }),
    skipHydration: true,
  }),
);

/** Returns the signed-in account's id, or null when signed out. */
export function selectUserId({ token, user }: SessionState): string | null {
  return token !== null && user !== null ? user.id : null;
}

/** Ignores `user` when its response arrives after that account's session has ended. */
export function storeUser(user: User): void {
  if (selectUserId(useSessionStore.getState()) === user.id) useSessionStore.setState({ user });
}
