import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useInvalidateOperations } from '@/hooks/api/useInvalidateOperations';
import type { EditorSource } from '@/hooks/editor/useEditorSource';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useRequestPushPermission } from '@/hooks/notifications/useRequestPushPermission';
import { playSuccessHaptic } from '@/utils/haptics';

/** Opens the project's page once it is published, whether a response, a poll or a deep link reports it. */
export function usePublishedRedirect({ project }: EditorSource): void {
  const { t } = useTranslation('editor');
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const invalidateOperations = useInvalidateOperations();
  const requestPushPermission = useRequestPushPermission();
  const publishedId = project && project.state !== 'draft' ? project.id : undefined;

  const finishPublishing = useEffectEvent((projectId: string) => {
    void invalidateOperations(['listOwnedProjects', 'searchProjects']);
    playSuccessHaptic();
    showToast({ message: t('funding.published') });
    navigation.popTo('OwnedProject', { projectId });
    requestPushPermission();
  });

  useEffect(() => {
    if (isFocused && publishedId !== undefined) finishPublishing(publishedId);
  }, [isFocused, publishedId]);
}
