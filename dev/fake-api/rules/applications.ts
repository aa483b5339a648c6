import type { ApplicationState, User } from '@/services/api/generated/types.gen';

import { assertTransition } from '../../../server/src/domain/applicationState';
import { selectSubmittedAttributes } from '../../../server/src/domain/profile';
import {
  type ApplicationRecord,
  createId,
  type FakeDatabase,
  getTimestamp,
  type ProjectRecord,
} from '../database';
import { notifyParticipant } from './notifications';
import { createPayout, transferPayout } from './payouts';

export function createApplication(
  database: FakeDatabase,
  project: ProjectRecord,
  participant: User,
): ApplicationRecord {
  const id = createId();
  const conditionFields = project.conditions.map(({ field }) => field);
  const application: ApplicationRecord = {
    id,
    projectId: project.id,
    participantId: participant.id,
    participantCode: `P-${id.slice(-4)}`,
    state: 'inProgress',
    startedAt: getTimestamp(),
    stateChangedAt: getTimestamp(),
    submittedAt: null,
    reviewedAt: null,
    isAutoApproved: false,
    isProfileChanged: false,
    rejectReason: null,
    attributes: selectSubmittedAttributes(participant, conditionFields, new Date()),
    answers: [],
  };
  database.applications.push(application);
  return application;
}

export function changeApplicationState(application: ApplicationRecord, state: ApplicationState): void {
  assertTransition(application.state, state);
  application.state = state;
  application.stateChangedAt = getTimestamp();
  if (state === 'submitted') application.submittedAt = application.stateChangedAt;
  if (state === 'approved' || state === 'rejected') application.reviewedAt = application.stateChangedAt;
}

export function approveApplication(database: FakeDatabase, application: ApplicationRecord): void {
  changeApplicationState(application, 'approved');
  notifyParticipant(database, application, 'applicationApproved');
  transferPayout(database, createPayout(database, application));
}

export function rejectApplication(
  database: FakeDatabase,
  application: ApplicationRecord,
  reason: string,
): void {
  changeApplicationState(application, 'rejected');
  application.rejectReason = reason;
  notifyParticipant(database, application, 'applicationRejected');
}
