import { useRoute } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { useAnswerDraftStore } from '@/stores/answers/useAnswerDraftStore';

/** Starts the participant's tabs on My Work when stored work is all that can be done without a connection. */
export function useOpenMyWorkWhenOffline(): void {
  const navigation = useRootNavigation();
  const route = useRoute();
  const userId = useCurrentUser().id;
  const areDraftsLoaded = useAnswerDraftStore((state) => state.userId === userId);

  const openMyWork = useEffectEvent(() => {
    const hasStoredWork = Object.keys(useAnswerDraftStore.getState().applications).length > 0;
    // A deep link has either named a tab or opened a screen above the tabs.
    const hasOtherDestination = route.params !== undefined || !navigation.isFocused();
    if (hasStoredWork && !hasOtherDestination && !onlineManager.isOnline()) {
      navigation.navigate('ParticipantTabs', { screen: 'MyWork' });
    }
  });

  useEffect(() => {
    if (areDraftsLoaded) openMyWork();
  }, [areDraftsLoaded]);
}
