import type { ApplicationState, ProjectDetail, ProjectSummary } from '@/services/api/generated/types.gen';

/** A project's status for the viewer, which decides Project Detail's primary action. */
type ViewerStatus = 'own' | ApplicationState | 'full' | 'closed' | 'open';

export function getViewerStatus(project: ProjectSummary | ProjectDetail): ViewerStatus {
  if (project.isOwn) return 'own';
  if (project.applicationState !== null) return project.applicationState;
  if (project.slotsFilled >= project.slots) return 'full';
  return 'state' in project && project.state === 'closed' ? 'closed' : 'open';
}
