import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';

import { createQueryClient } from '@/services/api/queryClient';
import { createPersistOptions } from '@/services/api/queryPersistence';
import { selectUserId, useSessionStore } from '@/stores/useSessionStore';

interface AccountQueryProviderProps {
  userId: string | null;
  children: ReactNode;
}

/** Holds one account's query cache. Give it `userId` as its key, so that no data outlives a session. */
export function AccountQueryProvider({ userId, children }: AccountQueryProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      userId,
      () => userId !== null && selectUserId(useSessionStore.getState()) === userId,
    ),
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
