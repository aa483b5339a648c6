import { useMutation, useQueryClient } from '@tanstack/react-query';

import { type ConfirmedAction, useConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { getOwnedProjectOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeProject } from '@/services/api/generated/sdk.gen';

export function useCloseProject(projectId: string, onClosed: () => void): ConfirmedAction {
  const queryClient = useQueryClient();
  const path = { id: projectId };

  const { mutateAsync } = useMutation({
    mutationFn: async () => (await closeProject({ path })).data,
    onSuccess: (project) => queryClient.setQueryData(getOwnedProjectOptions({ path }).queryKey, project),
    meta: { invalidates: ['listOwnedProjects', 'getOwnedProject', 'searchProjects', 'getProject'] },
  });

  return useConfirmedAction(() => mutateAsync(), onClosed);
}
