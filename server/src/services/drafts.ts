import { isDeepStrictEqual } from 'node:util';
import { DateTime } from 'luxon';
import type { OwnedProject, ProjectDraft } from '../api/schemas/ownedProject.ts';
import type { Database, DatabaseTransaction } from '../core/database.ts';
import { KNOWN_VALUES } from '../core/knownValues.ts';
import { assertConditionsAreValid, normalizeCondition } from '../domain/conditions.ts';
import type { OwnedProjectKey } from '../domain/model.ts';
import { calculateFeeCents } from '../domain/money.ts';
import { RefusalError } from '../domain/refusal.ts';
import { assertTaskIsAnswerable, normalizeTask } from '../domain/tasks.ts';
import { listConditions } from '../repositories/eligibility.ts';
import {
  deleteProject,
  getOwnedProjectRow,
  insertProject,
  lockOwnedProject,
  replaceConditionsAndTasks,
  updateProject,
  type ProjectRow,
} from '../repositories/projects.ts';
import { listTasks } from '../repositories/tasks.ts';
import type { LinkContext, ServiceContext } from './context.ts';
import { getOwnedProject } from './ownedProjects.ts';

type DraftDetails = Omit<ProjectDraft, 'conditions' | 'tasks'>;
type DraftColumns = DraftDetails & Pick<ProjectRow, 'feeCents' | 'taskCount' | 'closesAt' | 'updatedAt'>;

const DUPLICATE_DURATION = { days: 14 };

/** Repeating a `creationKey` replaces the draft that it created, so a lost response leaves no duplicate. */
export async function createDraft(
  context: LinkContext,
  providerId: string,
  input: ProjectDraft,
  creationKey?: string,
): Promise<OwnedProject> {
  const draft = validateDraft(input);
  const now = context.clock.getNow();
  const { id, isNew } = await context.database.transaction().execute(async (transaction) => {
    const project = await insertProject(transaction, {
      ...getDraftColumns(draft, now),
      providerId,
      creationKey,
      createdAt: now,
    });
    if (project.isNew) await replaceConditionsAndTasks(transaction, project.id, draft);
    return project;
  });
  const key = { providerId, projectId: id };
  return isNew ? getOwnedProject(context, key) : replaceDraft(context, key, input);
}

export async function replaceDraft(
  context: LinkContext,
  key: OwnedProjectKey,
  input: ProjectDraft,
  expectedRevision?: number,
): Promise<OwnedProject> {
  const draft = validateDraft(input);
  await context.database.transaction().execute(async (transaction) => {
    const project = await lockDraft(transaction, key);
    // A new revision would orphan a checkout that the provider has open.
    if (isDeepStrictEqual(draft, await readDraft(transaction, project))) return;
    if (expectedRevision !== undefined && expectedRevision !== project.revision)
      throw new RefusalError('EDIT_CONFLICT');

    await updateProject(transaction, project.id, {
      ...getDraftColumns(draft, context.clock.getNow()),
      revision: project.revision + 1,
    });
    await replaceConditionsAndTasks(transaction, project.id, draft);
  });
  return getOwnedProject(context, key);
}

export async function deleteDraft(context: ServiceContext, key: OwnedProjectKey): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const project = await lockDraft(transaction, key);
    await deleteProject(transaction, project.id);
  });
}

export async function duplicateProject(context: LinkContext, key: OwnedProjectKey): Promise<OwnedProject> {
  const project = await getOwnedProjectRow(context.database, key);
  const draft = await readDraft(context.database, project);
  const now = context.clock.getNow();
  if (project.closesAt <= now) {
    draft.deadline = DateTime.fromJSDate(now, { zone: project.timeZone })
      .plus(DUPLICATE_DURATION)
      .toFormat('yyyy-MM-dd');
  }
  return createDraft(context, key.providerId, draft);
}

async function lockDraft(transaction: DatabaseTransaction, key: OwnedProjectKey): Promise<ProjectRow> {
  const project = await lockOwnedProject(transaction, key);
  if (project.state !== 'draft') throw new RefusalError('NOT_A_DRAFT');
  return project;
}

function validateDraft(input: ProjectDraft): ProjectDraft {
  const conditions = input.conditions.map(normalizeCondition);
  const tasks = input.tasks.map(normalizeTask);
  assertConditionsAreValid(conditions, KNOWN_VALUES);
  tasks.forEach(assertTaskIsAnswerable);
  return { ...input, consentText: input.consentText === '' ? null : input.consentText, conditions, tasks };
}

function getDraftColumns(draft: ProjectDraft, now: Date): DraftColumns {
  return {
    ...selectDetails(draft),
    feeCents: calculateFeeCents(draft.rewardCents),
    taskCount: draft.tasks.length,
    closesAt: DateTime.fromISO(draft.deadline, { zone: draft.timeZone })
      .plus({ days: 1 })
      .startOf('day')
      .toJSDate(),
    updatedAt: now,
  };
}

async function readDraft(database: Database, project: ProjectRow): Promise<ProjectDraft> {
  const tasks = await listTasks(database, project.id);
  return {
    ...selectDetails(project),
    conditions: await listConditions(database, project.id),
    tasks: tasks.map(({ type, prompt, options, required, min, max }) => ({
      type,
      prompt,
      options,
      required,
      min,
      max,
    })),
  };
}

function selectDetails(source: DraftDetails): DraftDetails {
  const { title, description, category, rewardCents, slots, estMinutes, deadline, timeZone, consentText } =
    source;
  return { title, description, category, rewardCents, slots, estMinutes, deadline, timeZone, consentText };
}
