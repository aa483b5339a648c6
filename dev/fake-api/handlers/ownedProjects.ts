import { calculateFundingQuote } from '../../../server/src/domain/money';
import { RefusalError } from '../../../server/src/domain/refusal';
import { getTimestamp, type ProjectRecord } from '../database';
import type { HandlerContext, Handlers } from '../operations';
import { getById, listProjectsOwnedBy, selectPage, sortLatestFirst } from '../queries';
import { isEligible, parseConditions } from '../rules/eligibility';
import { closeProject, createDraft, parseDraft, recordChargeOutcome } from '../rules/projects';
import { getClosingTime, toOwnedProject } from '../views/projects';

const MINIMUM_SHOWN_AUDIENCE = 25;

type ProjectContext = Omit<HandlerContext<'getOwnedProject'>, 'body'>;

export function getOwnedProjectRecord({ database, user, path }: ProjectContext): ProjectRecord {
  return getById(listProjectsOwnedBy(database, user), path.id);
}

function getDraftRecord(context: ProjectContext): ProjectRecord {
  const project = getOwnedProjectRecord(context);
  if (project.state !== 'draft') throw new RefusalError('NOT_A_DRAFT');
  return project;
}

function assertDraftIsPublishable(project: ProjectRecord, revision = project.revision): void {
  if (revision !== project.revision) throw new RefusalError('DRAFT_CHANGED');
  if (project.tasks.length === 0) throw new RefusalError('NO_TASKS');
  if (getClosingTime(project) <= getTimestamp()) throw new RefusalError('DEADLINE_PASSED');
}

export const ownedProjectHandlers = {
  listOwnedProjects({ database, user, query }) {
    const projects = sortLatestFirst(listProjectsOwnedBy(database, user), ({ createdAt }) => createdAt)
      .filter(({ state }) => state === (query.state ?? state))
      .map((project) => toOwnedProject(database, project));
    return selectPage(database, projects, query.cursor);
  },

  getOwnedProject: (context) => toOwnedProject(context.database, getOwnedProjectRecord(context)),

  createProject: ({ database, user, body }) => toOwnedProject(database, createDraft(database, user, body)),

  duplicateProject(context) {
    const { database, user } = context;
    return toOwnedProject(database, createDraft(database, user, getOwnedProjectRecord(context)));
  },

  replaceDraft(context) {
    const project = getDraftRecord(context);
    const { revision = project.revision } = context.query;
    if (Number(revision) !== project.revision) throw new RefusalError('EDIT_CONFLICT');
    Object.assign(project, parseDraft(context.body), {
      revision: project.revision + 1,
      paymentStatus: 'none',
      updatedAt: getTimestamp(),
    });
    return toOwnedProject(context.database, project);
  },

  updateProjectText(context) {
    const project = Object.assign(getOwnedProjectRecord(context), context.body, {
      updatedAt: getTimestamp(),
    });
    return toOwnedProject(context.database, project);
  },

  deleteDraft(context) {
    const { projects } = context.database;
    projects.splice(projects.indexOf(getDraftRecord(context)), 1);
  },

  publishProject(context) {
    const project = getOwnedProjectRecord(context);
    if (project.state === 'draft') {
      assertDraftIsPublishable(project, context.body?.revision);
      recordChargeOutcome(project, context.database.payments.chargeOutcome);
      if (project.paymentStatus === 'declined') throw new RefusalError('PAYMENT_DECLINED');
    }
    return toOwnedProject(context.database, project);
  },

  closeProject(context) {
    const project = getOwnedProjectRecord(context);
    if (project.state === 'draft') throw new RefusalError('NOT_PUBLISHED');
    if (project.state === 'published') closeProject(context.database, project, 'provider');
    return toOwnedProject(context.database, project);
  },

  getFundingQuote: ({ query }) => calculateFundingQuote(Number(query.rewardCents), Number(query.slots)),

  estimateAudience({ database, body }) {
    const conditions = parseConditions(body.conditions);
    const count = database.users.filter(
      (user) => user.roles.includes('participant') && isEligible(conditions, user),
    ).length;
    return { participantCount: count < MINIMUM_SHOWN_AUDIENCE ? null : Math.round(count / 10) * 10 };
  },
} satisfies Partial<Handlers>;
