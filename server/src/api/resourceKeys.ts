import type { OwnedProjectKey, ApplicationKey, SubmissionKey, Viewer } from '../domain/model.ts';

interface ResourceRequest {
  viewer: Viewer;
  params: { id: string };
}

export function getProjectKey({ viewer, params }: ResourceRequest): OwnedProjectKey {
  return { providerId: viewer.id, projectId: params.id };
}

export function getApplicationKey({ viewer, params }: ResourceRequest): ApplicationKey {
  return { participantId: viewer.id, applicationId: params.id };
}

export function getSubmissionKey({ viewer, params }: ResourceRequest): SubmissionKey {
  return { providerId: viewer.id, applicationId: params.id };
}
