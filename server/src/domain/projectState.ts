import type { CloseReason, ProjectState } from './model.ts';

interface ProjectStatus {
  state: ProjectState;
  closeReason: CloseReason | null;
}

/** Applies the deadline without waiting for the job that stores the closure. */
export function getEffectiveProjectStatus(
  project: ProjectStatus & { closesAt: Date },
  now: Date,
): ProjectStatus {
  const { state, closeReason, closesAt } = project;
  return state === 'published' && closesAt <= now
    ? { state: 'closed', closeReason: 'deadline' }
    : { state, closeReason };
}

export function countInProgress(project: {
  slotsFilled: number;
  submittedCount: number;
  approvedCount: number;
  rejectedCount: number;
}): number {
  return project.slotsFilled - project.submittedCount - project.approvedCount - project.rejectedCount;
}
