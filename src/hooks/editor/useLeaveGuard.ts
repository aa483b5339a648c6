import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import type { EditorDraftStore } from '@/stores/editorDrafts';

export interface LeaveGuard {
  isAsking: boolean;
  stay: () => void;
  leave: () => void;
}

/** Holds back the close button, Android back and swipe back while there are unsaved changes. */
export function useLeaveGuard(isEnabled: boolean, draftStore: EditorDraftStore): LeaveGuard {
  const navigation = useRootNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    // A save can close the screen before the render that disables the guard.
    if (draftStore.getState().values === null) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: () => {
      setHeldAction(null);
      // React Navigation does not prevent the same action object twice.
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
