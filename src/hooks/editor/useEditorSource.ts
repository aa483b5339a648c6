import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { QueryState } from '@/components/ui/QueryContent';
import { PAYMENT_POLL_INTERVAL_MS } from '@/hooks/ownedProjects/useOwnedProject';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { getOwnedProjectOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { createEditorDraftStore, type EditorDraftStore } from '@/stores/editorDrafts';
import { hasOpenCharge } from '@/utils/paymentOutcome';

export interface EditorSource {
  /** Undefined until a new project is first saved. */
  project: OwnedProject | undefined;
  draftStore: EditorDraftStore;
}

/** Loads the server's project and the phone's unsaved changes, and polls while a charge is open. */
export function useEditorSource(projectId: string | undefined): QueryState<EditorSource> {
  const { id: userId } = useCurrentUser();
  const [wasNew] = useState(projectId === undefined);
  const [draftStore] = useState(() => createEditorDraftStore(userId, projectId));
  const [isDraftRead, setIsDraftRead] = useState(false);

  useEffect(() => {
    void Promise.resolve(draftStore.persist.rehydrate()).then(() => setIsDraftRead(true));
  }, [draftStore]);

  const query = useQuery({
    ...getOwnedProjectOptions({ path: { id: projectId ?? '' } }),
    enabled: projectId !== undefined,
    refetchInterval: ({ state }) =>
      state.data && hasOpenCharge(state.data) ? PAYMENT_POLL_INTERVAL_MS : false,
  });

  // The form reads the project once, so a cached copy is used only after the refetch has failed.
  const isProjectRead = wasNew || (query.isFetchedAfterMount && query.data !== undefined);
  return {
    data: isDraftRead && isProjectRead ? { project: query.data, draftStore } : undefined,
    error: query.error,
    isError: query.isError && query.data === undefined,
    refetch: query.refetch,
  };
}
