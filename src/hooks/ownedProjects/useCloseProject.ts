import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { getOwnedProjectOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeProject } from '@/services/api/generated/sdk.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';

export function useCloseProject(projectId: string): UseMutationResult<OwnedProject, Error, void> {
  const queryClient = useQueryClient();
  const path = { id: projectId };

  return useMutation({
    mutationFn: async () => (await closeProject({ path })).data,
    onSuccess: (project) => queryClient.setQueryData(getOwnedProjectOptions({ path }).queryKey, project),
    meta: { invalidates: ['listOwnedProjects', 'getOwnedProject', 'searchProjects', 'getProject'] },
  });
}
