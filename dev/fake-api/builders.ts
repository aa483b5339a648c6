import type {
  AnswerValue,
  NotificationType,
  Payout,
  Task,
  TaskDraftInput,
  User,
} from '@/services/api/generated/types.gen';

import { DAY_MS, MINUTE_MS } from '../../server/src/domain/duration';
import {
  type ApplicationRecord,
  type FakeDatabase,
  getTimestamp,
  type NotificationRecord,
  type ProjectRecord,
} from './database';
import { getById } from './queries';
import { createUser } from './rules/accounts';
import { createApplication } from './rules/applications';
import { createNotification } from './rules/notifications';
import { createPayout } from './rules/payouts';
import { createDraft } from './rules/projects';

// Builders store records directly. They send no notification and leave the project's state unchanged.

export type ProjectOptions = Partial<Omit<ProjectRecord, 'tasks' | 'providerId'>> & {
  provider?: User;
  tasks?: Partial<TaskDraftInput>[];
};

type ApplicationOptions = Partial<Omit<ApplicationRecord, 'answers'>> & {
  project?: ProjectRecord;
  participant?: User;
  /** Values in task order. Null skips a task. */
  answers?: (AnswerValue | null)[];
};

type PayoutOptions = Partial<Payout> & { participant: User; project?: ProjectRecord };

type NotificationOptions = Partial<NotificationRecord> & {
  user: User;
  type: NotificationType;
  project?: ProjectRecord;
  application?: ApplicationRecord;
  amountCents?: number;
};

/** Adds a participant with a complete profile and no payout account. */
export function addUser(database: FakeDatabase, overrides: Partial<User> = {}): User {
  const profile: Partial<User> = {
    displayName: 'Maya Okafor',
    roles: ['participant'],
    birthYear: 1994,
    country: 'US',
    gender: 'female',
    languages: ['en'],
  };
  return Object.assign(
    createUser(database, `user${database.users.length + 1}@example.com`),
    profile,
    overrides,
  );
}

export function addProvider(database: FakeDatabase, overrides: Partial<User> = {}): User {
  return addUser(database, { displayName: 'Northfield Research', roles: ['provider'], ...overrides });
}

function completeTaskDraft(
  { type = 'shortText', ...task }: Partial<TaskDraftInput>,
  index: number,
): TaskDraftInput {
  return {
    type,
    prompt: `Question ${index + 1}`,
    options: ['Bus', 'Train', 'Bike'],
    required: true,
    ...task,
  };
}

/** Adds a published project with a $2.00 reward, 10 slots, no conditions and one shortText task. */
export function addProject(database: FakeDatabase, options: ProjectOptions = {}): ProjectRecord {
  const { provider = addProvider(database), tasks = [{}], state = 'published', ...overrides } = options;
  const project = createDraft(database, provider, {
    title: 'How you get to work',
    description: 'A few questions about your daily commute.',
    category: 'academic',
    rewardCents: 200,
    slots: 10,
    estMinutes: 8,
    deadline: getTimestamp(30 * DAY_MS).slice(0, 10),
    timeZone: 'UTC',
    conditions: [],
    tasks: tasks.map(completeTaskDraft),
  });
  project.state = state;
  if (state !== 'draft') project.paymentStatus = 'succeeded';
  if (state === 'closed') project.closeReason = 'provider';
  return Object.assign(project, overrides);
}

function getSampleAnswer({ type, options, min }: Task): AnswerValue {
  if (type === 'singleChoice') return options[0] ?? '';
  if (type === 'multiChoice') return options.slice(0, min ?? 1);
  if (type === 'rating') return 4;
  if (type === 'number') return min ?? 3;
  return 'I take the bus.';
}

/** Adds an application in any state. A submitted one has every task answered, and an approved one has a payout. */
export function addApplication(database: FakeDatabase, options: ApplicationOptions = {}): ApplicationRecord {
  const { project = addProject(database), participant = addUser(database), answers, ...overrides } = options;
  const {
    state = 'inProgress',
    stateChangedAt = overrides.reviewedAt ?? overrides.submittedAt ?? getTimestamp(),
  } = overrides;
  const isReviewed = state === 'approved' || state === 'rejected';
  const application = createApplication(database, project, participant);

  if (isReviewed || state === 'submitted') {
    application.submittedAt = overrides.submittedAt ?? stateChangedAt;
    application.startedAt = new Date(
      Date.parse(application.submittedAt) - project.estMinutes * MINUTE_MS,
    ).toISOString();
  }
  if (isReviewed) application.reviewedAt = stateChangedAt;
  if (state === 'rejected') application.rejectReason = 'The answers were off topic.';

  const values = answers ?? (application.submittedAt ? project.tasks.map(getSampleAnswer) : []);
  application.answers = project.tasks
    .map((task) => ({ taskId: task.id, value: values[task.order] ?? null, revision: 1 }))
    .filter(({ value }) => value !== null);
  Object.assign(application, { stateChangedAt }, overrides);

  if (state === 'approved') {
    const payout = createPayout(database, application);
    if (participant.payoutStatus === 'active')
      Object.assign(payout, { status: 'paid', paidAt: stateChangedAt });
  }
  return application;
}

/** Adds a payout, paid unless `status` says otherwise, with its approved application and project. */
export function addPayout(database: FakeDatabase, options: PayoutOptions): Payout {
  const { participant, project, ...overrides } = options;
  const {
    status = 'paid',
    amountCents = 200,
    projectTitle = 'How you get to work',
    createdAt = getTimestamp(),
  } = overrides;
  const paidProject =
    project ?? addProject(database, { title: projectTitle, rewardCents: amountCents, state: 'closed' });
  const application = addApplication(database, {
    project: paidProject,
    participant,
    state: 'submitted',
    submittedAt: createdAt,
  });
  Object.assign(application, { state: 'approved', reviewedAt: createdAt });
  return Object.assign(
    createPayout(database, application),
    { status, paidAt: status === 'paid' ? createdAt : null },
    overrides,
  );
}

export function addNotification(database: FakeDatabase, options: NotificationOptions): NotificationRecord {
  const { user, type, project, application, amountCents, ...overrides } = options;
  const { id: projectId } = application
    ? getById(database.projects, application.projectId)
    : (project ?? addProject(database));
  const event = { type, userId: user.id, projectId, applicationId: application?.id, amountCents };
  return Object.assign(createNotification(database, event), overrides);
}
