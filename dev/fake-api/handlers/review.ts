import type { ApprovalTotal, Submission, User } from '@/services/api/generated/types.gen';

import { DAY_MS } from '../../../server/src/domain/duration';
import { RefusalError } from '../../../server/src/domain/refusal';
import { type FakeDatabase, getTimestamp } from '../database';
import type { Handlers } from '../operations';
import {
  filterByState,
  getById,
  listProjectsOwnedBy,
  listSubmissionsTo,
  selectPage,
  sumBy,
} from '../queries';
import { approveApplication, rejectApplication } from '../rules/applications';
import { toSubmission } from '../views/applications';

const DUE_SOON_MS = 2 * DAY_MS;

function listQueue(database: FakeDatabase, provider: User, projectId?: string): Submission[] {
  return filterByState(listSubmissionsTo(database, provider), 'submitted')
    .filter((application) => !projectId || application.projectId === projectId)
    .map((application) => toSubmission(database, application));
}

function approveSubmissions(database: FakeDatabase, submissions: Submission[]): ApprovalTotal {
  for (const { id } of submissions) approveApplication(database, getById(database.applications, id));
  return { approvedCount: submissions.length, rewardsCents: sumBy(submissions, (row) => row.rewardCents) };
}

export const reviewHandlers = {
  listReviewQueue: ({ database, user, query }) =>
    selectPage(database, listQueue(database, user, query.projectId), query.cursor),

  getReviewSummary: ({ database, user }) => ({
    projects: listProjectsOwnedBy(database, user).flatMap(({ id, title, rewardCents }) => {
      const queue = listQueue(database, user, id);
      const latestSubmittedAt = queue.at(-1)?.submittedAt;
      if (!latestSubmittedAt) return [];
      const dueSoonCount = queue.filter((row) => row.autoApprovesAt <= getTimestamp(DUE_SOON_MS)).length;
      return { id, title, rewardCents, submittedCount: queue.length, dueSoonCount, latestSubmittedAt };
    }),
  }),

  getSubmission: ({ database, user, path }) =>
    toSubmission(database, getById(listSubmissionsTo(database, user), path.id)),

  approveApplication({ database, user, path }) {
    const application = getById(listSubmissionsTo(database, user), path.id);
    if (application.state !== 'approved') approveApplication(database, application);
    return toSubmission(database, application);
  },

  rejectApplication({ database, user, path, body }) {
    const reason = body.reason.trim();
    if (reason === '') throw new RefusalError('INVALID_INPUT', { field: 'reason' });
    const application = getById(listSubmissionsTo(database, user), path.id);
    if (application.state !== 'rejected') rejectApplication(database, application, reason);
    return toSubmission(database, application);
  },

  approveApplications: ({ database, user, body }) =>
    approveSubmissions(
      database,
      listQueue(database, user).filter(({ id }) => body.applicationIds.includes(id)),
    ),

  approveProjectQueue: ({ database, user, path, body }) =>
    approveSubmissions(
      database,
      listQueue(database, user, path.id).filter(({ submittedAt }) => submittedAt <= body.submittedUntil),
    ),
} satisfies Partial<Handlers>;
