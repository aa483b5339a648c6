import type { Payout, User } from '@/services/api/generated/types.gen';

import { calculateFeeCents } from '../../../server/src/domain/money';
import { type ApplicationRecord, createId, type FakeDatabase, getTimestamp } from '../database';
import { getById } from '../queries';
import { notifyParticipant } from './notifications';

export function createPayout(database: FakeDatabase, application: ApplicationRecord): Payout {
  const { title, rewardCents } = getById(database.projects, application.projectId);
  const payout: Payout = {
    id: createId(),
    applicationId: application.id,
    participantId: application.participantId,
    projectTitle: title,
    amountCents: rewardCents,
    feeCents: calculateFeeCents(rewardCents),
    status: 'pending',
    transferRef: null,
    createdAt: application.stateChangedAt,
    paidAt: null,
  };
  database.payouts.push(payout);
  return payout;
}

export function transferPayout(database: FakeDatabase, payout: Payout): void {
  const application = getById(database.applications, payout.applicationId);
  if (getById(database.users, payout.participantId).payoutStatus !== 'active') {
    notifyParticipant(database, application, 'payoutAccountNeeded');
    return;
  }

  payout.status = database.payments.transferOutcome;
  if (payout.status === 'failed') notifyParticipant(database, application, 'payoutFailed');
  if (payout.status === 'paid') {
    payout.paidAt = getTimestamp();
    notifyParticipant(database, application, 'payoutPaid');
  }
}

export function listPayoutsTo(database: FakeDatabase, participant: User): Payout[] {
  return database.payouts.filter((payout) => payout.participantId === participant.id);
}

export function transferPendingPayouts(database: FakeDatabase, participant: User): void {
  for (const payout of listPayoutsTo(database, participant)) {
    if (payout.status === 'pending') transferPayout(database, payout);
  }
}

export function activatePayoutAccount(database: FakeDatabase, participant: User): void {
  participant.payoutStatus = 'active';
  transferPendingPayouts(database, participant);
}
