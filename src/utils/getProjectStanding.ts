import type { ApplicationState, ProjectDetail, ProjectSummary } from '@/services/api/generated/types.gen';

/** Where the viewer stands with a project, which decides Project Detail's primary action. */
export type ProjectStanding = 'own' | ApplicationState | 'full' | 'closed' | 'open';

export function getProjectStanding(project: ProjectSummary | ProjectDetail): ProjectStanding {
  if (project.isOwn) return 'own';
  if (project.applicationState !== null) return project.applicationState;
  if (project.slotsFilled >= project.slots) return 'full';
  return 'state' in project && project.state === 'closed' ? 'closed' : 'open';
}
