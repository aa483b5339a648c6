import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteStoredCache } from '@/services/api/queryPersistence';
import { listStorageKeys } from '@/stores/listStorageKeys';

import { useAnswerDraftStore } from './useAnswerDraftStore';

/** The latest text of each key whose write has not succeeded yet. */
const unconfirmedWrites = new Map<string, string>();

function updateStorageError(hasStorageError: boolean): void {
  if (useAnswerDraftStore.getState().hasStorageError !== hasStorageError) {
    useAnswerDraftStore.setState({ hasStorageError });
  }
}

async function attemptWrite(key: string): Promise<void> {
  const text = unconfirmedWrites.get(key);
  if (text === undefined) return;
  await AsyncStorage.setItem(key, text);
  if (unconfirmedWrites.get(key) === text) unconfirmedWrites.delete(key);
  if (unconfirmedWrites.size === 0) updateStorageError(false);
}

/** Starts the write at once. AsyncStorage runs operations in call order, so the last one wins. */
export function writeEntry(key: string, text: string): void {
  unconfirmedWrites.set(key, text);
  attemptWrite(key)
    // The usual cause is a full store, and the query cache can be downloaded again.
    .catch(() => deleteStoredCache().then(() => attemptWrite(key)))
    .catch(() => updateStorageError(true));
}

export function retryFailedWrites(): void {
  for (const [key, text] of unconfirmedWrites) writeEntry(key, text);
}

export async function removeEntries(keyPrefix: string): Promise<void> {
  for (const key of unconfirmedWrites.keys()) {
    if (key.startsWith(keyPrefix)) unconfirmedWrites.delete(key);
  }
  if (unconfirmedWrites.size === 0) updateStorageError(false);

  const keys = await listStorageKeys(keyPrefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
