import { useMutation, useQueryClient } from '@tanstack/react-query';

import { type ConfirmedAction, useConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { closeProject } from '@/services/api/generated/sdk.gen';

import { storeOwnedProject } from './storeOwnedProject';

export function useCloseProject(projectId: string, onClosed: () => void): ConfirmedAction {
  const queryClient = useQueryClient();
  const path = { id: projectId };

  const { mutateAsync } = useMutation({
    mutationFn: async () => (await closeProject({ path })).data,
    onSuccess: (project) => storeOwnedProject(queryClient, project),
    meta: { invalidates: ['listOwnedProjects', 'getOwnedProject', 'searchProjects', 'getProject'] },
  });

  return useConfirmedAction(() => mutateAsync(), onClosed);
}
