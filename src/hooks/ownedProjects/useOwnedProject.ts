import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOwnedProjectOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { hasOpenCharge } from '@/utils/paymentOutcome';

export const PAYMENT_POLL_INTERVAL_MS = 2000;

/** Polls while the screen is focused and the project has an open charge or a pending refund. */
export function useOwnedProject(projectId: string): UseQueryResult<OwnedProject> {
  const isFocused = useIsFocused();

  return useQuery({
    ...getOwnedProjectOptions({ path: { id: projectId } }),
    refetchInterval: ({ state: { data: project } }) => {
      if (!isFocused || !project) return false;
      return hasOpenCharge(project) || project.statement.pendingRefundCents > 0
        ? PAYMENT_POLL_INTERVAL_MS
        : false;
    },
  });
}
