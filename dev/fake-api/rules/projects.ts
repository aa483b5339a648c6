import type {
  CloseReason,
  ProjectDraftInput,
  Task,
  TaskDraftInput,
  User,
} from '@/services/api/generated/types.gen';

import { assertTaskIsAnswerable, normalizeTask } from '../../../server/src/domain/tasks';
import { createId, type FakeDatabase, getTimestamp, type ProjectRecord } from '../database';
import { toOwnedProject } from '../views/projects';
import { parseConditions } from './eligibility';
import { createNotification } from './notifications';

type DraftFields = Pick<ProjectRecord, keyof ProjectDraftInput>;

function createTask(draft: TaskDraftInput, order: number): Task {
  const task = normalizeTask({ options: [], min: null, max: null, ...draft, id: createId(), order });
  assertTaskIsAnswerable(task, order);
  return task;
}

export function parseDraft(draft: ProjectDraftInput): DraftFields {
  return {
    ...draft,
    consentText: draft.consentText ?? null,
    conditions: parseConditions(draft.conditions),
    tasks: draft.tasks.map(createTask),
  };
}

export function createDraft(database: FakeDatabase, provider: User, draft: ProjectDraftInput): ProjectRecord {
  const project: ProjectRecord = {
    ...parseDraft(draft),
    id: createId(),
    providerId: provider.id,
    revision: 1,
    state: 'draft',
    closeReason: null,
    paymentStatus: 'none',
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
  };
  database.projects.push(project);
  return project;
}

export function recordChargeOutcome(project: ProjectRecord, outcome: ProjectRecord['paymentStatus']): void {
  project.paymentStatus = outcome;
  if (outcome === 'succeeded') project.state = 'published';
}

export function closeProject(database: FakeDatabase, project: ProjectRecord, reason: CloseReason): void {
  project.state = 'closed';
  project.closeReason = reason;

  const subject = { userId: project.providerId, projectId: project.id };
  const amountCents = toOwnedProject(database, project).refundedCents;
  if (reason !== 'provider') createNotification(database, { ...subject, type: 'projectClosed' });
  if (amountCents > 0) createNotification(database, { ...subject, type: 'refundIssued', amountCents });
}
