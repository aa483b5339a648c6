import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getCurrentUserOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { User } from '@/services/api/generated/types.gen';
import { storeUser, useSessionStore } from '@/stores/useSessionStore';

/** Returns the signed-in user. It never loads: after an offline start it is the last known copy. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called while signed out.');
  return user;
}

/** Keeps `useCurrentUser` up to date. Invalidate the `getCurrentUser` operation to refresh it. */
export function useCurrentUserSync(): void {
  const { data: user, isFetchedAfterMount, isSuccess } = useQuery(getCurrentUserOptions());

  useEffect(() => {
    // A copy restored from the query cache can be older than the stored user.
    if (isFetchedAfterMount && isSuccess) storeUser(user);
  }, [user, isFetchedAfterMount, isSuccess]);
}
