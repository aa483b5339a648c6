import type { ProjectDetail } from '../api/schemas/project.ts';
import { getEffectiveApplicationState } from '../domain/applicationState.ts';
import type { Viewer } from '../domain/model.ts';
import { getEffectiveProjectStatus } from '../domain/projectState.ts';
import { requireFound } from '../domain/refusal.ts';
import { evaluateConditions } from '../repositories/eligibility.ts';
import { findProjectView, findProviderRecord } from '../repositories/projectViews.ts';
import { buildAppLink } from './appLinks.ts';
import type { LinkContext } from './context.ts';

export async function getProjectDetail(
  context: LinkContext,
  viewer: Viewer,
  projectId: string,
): Promise<ProjectDetail> {
  const now = context.clock.getNow();
  const project = requireFound(await findProjectView(context.database, projectId, viewer.id));
  const [conditions, providerRecord] = await Promise.all([
    evaluateConditions(context.database, projectId, viewer, now),
    findProviderRecord(context.database, project.providerId),
  ]);
  const eligible = conditions.every(({ status }) => status === 'met');

  return {
    ...project,
    ...getEffectiveProjectStatus(project, now),
    applicationState:
      project.applicationState &&
      getEffectiveApplicationState(project.applicationState, project.closesAt, now),
    conditions,
    providerRecord,
    eligible,
    needsProfile: !eligible && conditions.every(({ status }) => status !== 'unmet'),
    isOwn: project.providerId === viewer.id,
    shareUrl: buildAppLink(context, `projects/${project.id}`),
  };
}
