import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { hasNewProjectDraft } from '@/stores/editorDrafts';

/** Whether the phone holds a project that was never saved. Read each time the screen gains focus. */
export function useHasNewProjectDraft(): boolean {
  const { id: userId } = useCurrentUser();
  const [hasDraft, setHasDraft] = useState(false);

  useFocusEffect(
    useCallback(() => {
      hasNewProjectDraft(userId).then(setHasDraft, () => setHasDraft(false));
    }, [userId]),
  );

  return hasDraft;
}
