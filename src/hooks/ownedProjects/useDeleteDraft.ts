import { useMutation } from '@tanstack/react-query';

import { type ConfirmedAction, useConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { deleteDraft } from '@/services/api/generated/sdk.gen';
import { deleteEditorDraft } from '@/stores/editorDrafts';

export function useDeleteDraft(projectId: string, onDeleted: () => void): ConfirmedAction {
  const { id: userId } = useCurrentUser();

  const { mutateAsync } = useMutation({
    mutationFn: async () => {
      await deleteDraft({ path: { id: projectId } });
      await deleteEditorDraft(userId, projectId);
    },
    meta: { invalidates: ['listOwnedProjects'] },
  });

  return useConfirmedAction(() => mutateAsync(), onDeleted);
}
