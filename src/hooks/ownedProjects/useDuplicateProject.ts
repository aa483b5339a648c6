import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { duplicateProject } from '@/services/api/generated/sdk.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';

import { storeOwnedProject } from './storeOwnedProject';

export function useDuplicateProject(projectId: string): UseMutationResult<OwnedProject, Error, void> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => (await duplicateProject({ path: { id: projectId } })).data,
    onSuccess: (draft) => storeOwnedProject(queryClient, draft),
    meta: { invalidates: ['listOwnedProjects'] },
  });
}
