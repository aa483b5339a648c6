import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const CODE_LIFETIME_MS = 10 * 60 * 1000;

interface CodeRequest {
  email: string;
  /** Milliseconds since the epoch. */
  sentAt: number;
}

interface SignInState {
  codeRequest: CodeRequest | null;
  /** A deep link that opens once the user is signed in and has a role. */
  pendingUrl: string | null;
}

/** Persisted because the system can end the app while the user reads the code in a mail app. */
export const useSignInStore = create<SignInState>()(
  persist((): SignInState => ({ codeRequest: null, pendingUrl: null }), {
    name: 'tuppence.signIn',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function hasValidCodeRequest(): boolean {
  const { codeRequest } = useSignInStore.getState();
  return codeRequest !== null && Date.now() - codeRequest.sentAt < CODE_LIFETIME_MS;
}
