import type { Application, ApplicationSummary, Submission } from '@/services/api/generated/types.gen';

import { getAutoApprovalTime, getSecondsTaken, isFastSubmission } from '../../../server/src/domain/review';
import type { ApplicationRecord, FakeDatabase } from '../database';
import { getById } from '../queries';
import { getClosingTime } from './projects';

export function toApplicationSummary(database: FakeDatabase, record: ApplicationRecord): ApplicationSummary {
  const { attributes, isProfileChanged, answers, ...application } = record;
  const project = getById(database.projects, record.projectId);
  const payout = database.payouts.find(({ applicationId }) => applicationId === record.id);

  return {
    ...application,
    autoApprovesAt: record.state === 'submitted' ? toSubmission(database, record).autoApprovesAt : null,
    answeredCount: answers.filter(({ value }) => value !== null).length,
    payoutStatus: payout?.status ?? null,
    paidAt: payout?.paidAt ?? null,
    project: {
      id: project.id,
      title: project.title,
      category: project.category,
      rewardCents: project.rewardCents,
      estMinutes: project.estMinutes,
      taskCount: project.tasks.length,
      deadline: project.deadline,
      closesAt: getClosingTime(project),
      providerName: getById(database.users, project.providerId).displayName,
    },
  };
}

export function toApplication(database: FakeDatabase, record: ApplicationRecord): Application {
  const { tasks } = getById(database.projects, record.projectId);
  return { ...toApplicationSummary(database, record), tasks, answers: record.answers };
}

export function toSubmission(database: FakeDatabase, record: ApplicationRecord): Submission {
  const { participantId, startedAt, submittedAt, ...application } = record;
  if (submittedAt === null) throw new Error(`Application has no submittedAt: id=${record.id}`);
  const { title, rewardCents, estMinutes, tasks } = getById(database.projects, record.projectId);
  const secondsTaken = getSecondsTaken(new Date(startedAt), new Date(submittedAt));

  return {
    ...application,
    projectTitle: title,
    rewardCents,
    estMinutes,
    tasks,
    submittedAt,
    autoApprovesAt: getAutoApprovalTime(new Date(submittedAt)).toISOString(),
    secondsTaken,
    isFast: isFastSubmission(secondsTaken, estMinutes),
    answers: record.state === 'rejected' ? [] : record.answers,
  };
}
