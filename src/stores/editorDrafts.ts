import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import type { ProjectFormValues } from '@/utils/editor/projectForm';
import type { TaskFormValues } from '@/utils/editor/taskForm';

import { listStorageKeys } from './listStorageKeys';

/** What the Project Editor holds and the server does not have yet. */
export interface EditorDraft {
  values: ProjectFormValues | null;
  /** The project's revision that `values` started from. */
  baseRevision?: number;
  /** The task in the task sheet. `index` is null for a task that is not in the list yet. */
  openTask: { index: number | null; values: TaskFormValues } | null;
}

export type EditorDraftStore = Mutate<StoreApi<EditorDraft>, [['zustand/persist', EditorDraft]]>;

export const EMPTY_EDITOR_DRAFT: EditorDraft = { values: null, openTask: null };

const storage: PersistStorage<EditorDraft> = {
  getItem: async (key) => {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : (JSON.parse(json) as StorageValue<EditorDraft>);
  },
  setItem: (key, stored) =>
    stored.state.values === null && stored.state.openTask === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(stored)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

function getAccountPrefix(userId: string): string {
  return `tuppence.editorDraft.${userId}.`;
}

// One key per draft, because an AsyncStorage entry on Android holds about 2 MB.
function getDraftKey(userId: string, projectId: string | undefined): string {
  return `${getAccountPrefix(userId)}${projectId ?? 'new'}`;
}

/** `projectId` is undefined for a project that was never saved. Call `persist.rehydrate()` before use. */
export function createEditorDraftStore(userId: string, projectId: string | undefined): EditorDraftStore {
  return createStore<EditorDraft>()(
    persist(() => EMPTY_EDITOR_DRAFT, {
      name: getDraftKey(userId, projectId),
      version: 1,
      storage,
      skipHydration: true,
    }),
  );
}

/** Moves the draft of a new project to the id that the server gave it. */
export function moveEditorDraft(store: EditorDraftStore, userId: string, projectId: string): void {
  store.persist.clearStorage();
  store.persist.setOptions({ name: getDraftKey(userId, projectId) });
}

export async function hasNewProjectDraft(userId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(getDraftKey(userId, undefined))) !== null;
}

export function deleteEditorDraft(userId: string, projectId: string): Promise<void> {
  return AsyncStorage.removeItem(getDraftKey(userId, projectId));
}

export async function clearEditorDrafts(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(getAccountPrefix(userId)));
}
