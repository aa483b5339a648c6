import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { deleteDraft } from '@/services/api/generated/sdk.gen';
import { deleteEditorDraft } from '@/stores/editorDrafts';

export function useDeleteDraft(projectId: string): UseMutationResult<void, Error, void> {
  const { id: userId } = useCurrentUser();

  return useMutation({
    mutationFn: async () => {
      await deleteDraft({ path: { id: projectId } });
      await deleteEditorDraft(userId, projectId);
    },
    meta: { invalidates: ['listOwnedProjects'] },
  });
}
