import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { usePushPromptStore } from '@/stores/usePushPromptStore';

import { usePushPermission } from './usePushPermission';

/** Returns a function to call after each Submit or Publish. Only its first call on a phone prompts. */
export function useRequestPushPermission(): () => void {
  const { pushEnabled } = useCurrentUser();
  const { permission, requestPermission } = usePushPermission();

  return () => {
    const { hasPrompted } = usePushPromptStore.getState();
    if (pushEnabled && permission === 'undetermined' && !hasPrompted) requestPermission();
  };
}
