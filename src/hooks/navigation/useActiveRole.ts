import { useLayoutEffect } from 'react';

import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import type { Role } from '@/services/api/generated/types.gen';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

/** Returns the role whose tabs are shown. */
export function useActiveRole(): Role {
  const { roles } = useCurrentUser();
  const activeRole = usePreferencesStore((state) => state.activeRole);
  return activeRole ?? (roles.includes('participant') ? 'participant' : 'provider');
}

/** Called by each tab navigator, so that the stored role always follows what is on screen. */
export function useRecordActiveRole(activeRole: Role): void {
  useLayoutEffect(() => {
    usePreferencesStore.setState({ activeRole });
  }, [activeRole]);
}
