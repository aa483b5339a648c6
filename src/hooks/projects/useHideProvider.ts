import { useMutation } from '@tanstack/react-query';

import { useConfirmedAction, type ConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { hideProviderMutation } from '@/services/api/generated/@tanstack/react-query.gen';

export function useHideProvider(providerId: string, onHidden: () => void): ConfirmedAction {
  const { mutateAsync } = useMutation({
    ...hideProviderMutation(),
    meta: { invalidates: ['searchProjects', 'countProjects', 'listHiddenProviders'] },
  });
  return useConfirmedAction(() => mutateAsync({ path: { id: providerId } }), onHidden);
}
