import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { getOwnedProjectOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { duplicateProject } from '@/services/api/generated/sdk.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';

export function useDuplicateProject(projectId: string): UseMutationResult<OwnedProject, Error, void> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => (await duplicateProject({ path: { id: projectId } })).data,
    onSuccess: (draft) =>
      queryClient.setQueryData(getOwnedProjectOptions({ path: { id: draft.id } }).queryKey, draft),
    meta: { invalidates: ['listOwnedProjects'] },
  });
}
