import type { User } from '@/services/api/generated/types.gen';
import { deleteStoredCache } from '@/services/api/queryPersistence';
import type { TokenStorage } from '@/services/device/deviceServices';

import { clearAnswerDrafts } from './answerDrafts';
import { clearEditorDrafts } from './editorDrafts';
import { resetExploreStore } from './useExploreStore';
import { usePreferencesStore } from './usePreferencesStore';
import { type SessionEndReason, useSessionStore } from './useSessionStore';
import { useSignInStore } from './useSignInStore';

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  await useSessionStore.persist.rehydrate();
  // The iOS keychain outlives an uninstall, so a token without a stored user is ignored.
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
  await Promise.all([tokenStorage.deleteToken(), deleteStoredCache()]);
}

/** For sign-out and account deletion. An expired session keeps this data. */
export async function clearAccountData(userId: string): Promise<void> {
  await Promise.all([clearAnswerDrafts(userId), clearEditorDrafts(userId)]);
}
