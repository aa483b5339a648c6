import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { markNotificationsRead } from '@/services/api/generated/sdk.gen';

/** Without `ids`, it marks every notification. */
export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, { ids?: string[] }> {
  return useMutation({
    mutationFn: (body) => markNotificationsRead({ body }),
    meta: { invalidates: ['listNotifications', 'getBadgeCounts'] },
  });
}
