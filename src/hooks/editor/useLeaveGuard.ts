import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import type { EditorDraftStore } from '@/stores/editorDrafts';

export interface LeaveGuard {
  isConfirming: boolean;
  cancelLeave: () => void;
  confirmLeave: () => void;
}

/** Blocks the close button, Android back and swipe back while there are unsaved changes. */
export function useLeaveGuard(isEnabled: boolean, draftStore: EditorDraftStore): LeaveGuard {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    // A save can close the screen before the render that disables the guard.
    if (draftStore.getState().values === null) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () => {
      setBlockedAction(null);
      // React Navigation does not prevent the same action object twice.
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
