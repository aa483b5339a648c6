import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import { storeOwnedProject } from '@/hooks/ownedProjects/storeOwnedProject';
import { createProject, replaceDraft, updateProjectText } from '@/services/api/generated/sdk.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { toProjectDraft, type ProjectFormOutput } from '@/utils/editor/projectForm';

interface SaveRequest {
  output: ProjectFormOutput;
  /** The revision that the changes started from. Without it, the save replaces any revision. */
  baseRevision: number | undefined;
}

/** Creates the project, replaces its draft, or changes a published project's text. */
export function useSaveProject(
  project: OwnedProject | undefined,
): UseMutationResult<OwnedProject, Error, SaveRequest> {
  const queryClient = useQueryClient();
  // Unique among one provider's drafts. Saving again after a lost response then makes no second draft.
  const [idempotencyKey] = useState(() => `${Date.now()}-${Math.random()}`);

  async function sendProject({ output, baseRevision }: SaveRequest): Promise<OwnedProject> {
    const body = toProjectDraft(output, getCalendars()[0].timeZone ?? 'UTC');
    if (!project) return (await createProject({ query: { idempotencyKey }, body })).data;

    const path = { id: project.id };
    if (project.state === 'draft')
      return (await replaceDraft({ path, query: { revision: baseRevision }, body })).data;
    return (await updateProjectText({ path, body: { title: body.title, description: body.description } }))
      .data;
  }

  return useMutation({
    mutationFn: sendProject,
    onSuccess: (saved) => storeOwnedProject(queryClient, saved),
    meta: { invalidates: ['listOwnedProjects', 'getOwnedProject', 'getProject', 'searchProjects'] },
  });
}
