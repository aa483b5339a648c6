import { getRefusal } from '@/services/api/apiErrors';
import { signOut } from '@/services/api/generated/sdk.gen';
import type { User } from '@/services/api/generated/types.gen';
import { deleteStoredCache } from '@/services/api/queryPersistence';
import type { TokenStorage } from '@/services/device/deviceServices';
import { clearAnswerDrafts } from '@/stores/answers/answerDrafts';

import { clearEditorDrafts } from './editorDrafts';
import { resetExploreStore } from './useExploreStore';
import { usePreferencesStore } from './usePreferencesStore';
import { type SessionEndReason, useSessionStore } from './useSessionStore';
import { useSignInStore } from './useSignInStore';

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  await useSessionStore.persist.rehydrate();
  // The iOS keychain outlives an uninstall, so a token without a stored user signs nobody in.
  if (!useSessionStore.getState().user) return;
  // Android cannot decrypt a value restored from another phone's backup.
  const token = await tokenStorage.readToken().catch(() => null);
  useSessionStore.setState({ token });
}

export async function startSession(tokenStorage: TokenStorage, token: string, user: User): Promise<void> {
  await tokenStorage.writeToken(token);
  useSessionStore.setState({ token, user, endReason: null });
  useSignInStore.setState({ codeRequest: null });
}

/** Leaves the account's drafts in place, so that work continues when the same account signs in again. */
export async function endSession(tokenStorage: TokenStorage, endReason: SessionEndReason): Promise<void> {
  useSessionStore.setState({ token: null, user: null, endReason });
  usePreferencesStore.setState({ activeRole: null });
  resetExploreStore();
  // After a sign-out, `revokeStoredSession` still needs the token.
  await Promise.all([endReason !== 'signedOut' && tokenStorage.deleteToken(), deleteStoredCache()]);
}

/** Ends the stored token's session, and with it its push token. Rejects and keeps the token on a failure. */
export async function revokeStoredSession(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.readToken();
  if (token === null) return;
  try {
    await signOut({ auth: token });
  } catch (error) {
    const hasAlreadyEnded = getRefusal(error)?.code === 'UNAUTHORIZED';
    if (!hasAlreadyEnded) throw error;
  }
  await tokenStorage.deleteToken();
}

/** For sign-out and account deletion. An expired session keeps this data. */
export async function clearAccountData(userId: string): Promise<void> {
  await Promise.all([clearAnswerDrafts(userId), clearEditorDrafts(userId)]);
}
