import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { storeOwnedProject } from '@/hooks/ownedProjects/storeOwnedProject';
import { createProject, replaceDraft, updateProjectText } from '@/services/api/generated/sdk.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { toProjectDraft, type ProjectFormOutput } from '@/utils/editor/projectForm';

async function sendProject(
  project: OwnedProject | undefined,
  output: ProjectFormOutput,
): Promise<OwnedProject> {
  const body = toProjectDraft(output, getCalendars()[0].timeZone ?? 'UTC');
  if (!project) return (await createProject({ body })).data;

  const path = { id: project.id };
  if (project.state === 'draft') return (await replaceDraft({ path, body })).data;
  return (await updateProjectText({ path, body: { title: body.title, description: body.description } })).data;
}

/** Creates the project, replaces its draft, or changes a published project's text. */
export function useSaveProject(
  project: OwnedProject | undefined,
): UseMutationResult<OwnedProject, Error, ProjectFormOutput> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (output) => sendProject(project, output),
    onSuccess: (saved) => storeOwnedProject(queryClient, saved),
    meta: { invalidates: ['listOwnedProjects', 'getOwnedProject', 'getProject', 'searchProjects'] },
  });
}
