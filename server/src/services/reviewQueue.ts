import type {
  ReviewQueueQuery,
  ReviewSummary,
  Submission,
  SubmissionPage,
  SubmissionSummary,
} from '../api/schemas/review.ts';
import { addMilliseconds, DAY_MS } from '../domain/duration.ts';
import type { SubmissionKey } from '../domain/model.ts';
import { requireFound } from '../domain/refusal.ts';
import {
  getAutoApprovalTime,
  getSecondsTaken,
  isFastSubmission,
  REVIEW_PERIOD_MS,
} from '../domain/review.ts';
import { listAnswers } from '../repositories/answers.ts';
import {
  findReviewQueuePage,
  findSubmissionView,
  listProjectsAwaitingReview,
  type SubmissionView,
} from '../repositories/submissions.ts';
import { listTasks } from '../repositories/tasks.ts';
import type { ServiceContext } from './context.ts';

const DUE_SOON_MS = 2 * DAY_MS;

export async function listReviewQueue(
  context: ServiceContext,
  providerId: string,
  query: ReviewQueueQuery,
): Promise<SubmissionPage> {
  const { items, nextCursor } = await findReviewQueuePage(context.database, providerId, query);
  return { items: items.map(presentSubmission), nextCursor };
}

export async function getReviewSummary(context: ServiceContext, providerId: string): Promise<ReviewSummary> {
  const dueSoonCutoff = addMilliseconds(context.clock.getNow(), DUE_SOON_MS - REVIEW_PERIOD_MS);
  return { projects: await listProjectsAwaitingReview(context.database, providerId, dueSoonCutoff) };
}

export async function getSubmissionSummary(
  context: ServiceContext,
  key: SubmissionKey,
): Promise<SubmissionSummary> {
  return presentSubmission(requireFound(await findSubmissionView(context.database, key)));
}

export async function getSubmission({ database }: ServiceContext, key: SubmissionKey): Promise<Submission> {
  const view = requireFound(await findSubmissionView(database, key));
  // A provider keeps only the data that they pay for.
  const isRejected = view.state === 'rejected';
  const [tasks, answers] = await Promise.all([
    listTasks(database, view.projectId),
    isRejected ? [] : listAnswers(database, view.id),
  ]);
  return { ...presentSubmission(view), attributes: view.attributes, tasks, answers };
}

function presentSubmission(view: SubmissionView): SubmissionSummary {
  const secondsTaken = getSecondsTaken(view.startedAt, view.submittedAt);
  return {
    ...view,
    secondsTaken,
    isFast: isFastSubmission(secondsTaken, view.estMinutes),
    autoApprovesAt: getAutoApprovalTime(view.submittedAt),
  };
}
