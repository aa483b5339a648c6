import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getApplicationQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Application } from '@/services/api/generated/types.gen';
import { receiveApplication } from '@/stores/answers/answerDrafts';

/** Returns a function for the result of Apply, Submit or Withdraw, which updates the phone's copy. */
export function useStoreApplication(): (application: Application) => Promise<void> {
  const queryClient = useQueryClient();

  return useCallback(
    async (application) => {
      const queryKey = getApplicationQueryKey({ path: { id: application.id } });
      // A response that is still on its way would bring the earlier state back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, application);
      // The action has succeeded. If storage is unreadable, the Task Runner reports that with a retry.
      await receiveApplication(application).catch(() => undefined);
    },
    [queryClient],
  );
}
