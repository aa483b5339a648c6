import type { ApplicationState } from './model.ts';
import { RefusalError, type RefusalCode } from './refusal.ts';

const ALLOWED_TRANSITIONS: Record<ApplicationState, ApplicationState[]> = {
  inProgress: ['submitted', 'expired', 'withdrawn'],
  submitted: ['approved', 'rejected'],
  approved: [],
  rejected: [],
  expired: [],
  withdrawn: [],
};

const REFUSAL_BY_STATE: Record<ApplicationState, RefusalCode> = {
  // A provider must not learn of an application before it is submitted.
  inProgress: 'NOT_FOUND',
  submitted: 'ALREADY_SUBMITTED',
  approved: 'ALREADY_APPROVED',
  rejected: 'ALREADY_REJECTED',
  expired: 'APPLICATION_EXPIRED',
  withdrawn: 'APPLICATION_WITHDRAWN',
};

export function assertTransition(from: ApplicationState, to: ApplicationState): void {
  if (!ALLOWED_TRANSITIONS[from].includes(to)) throw new RefusalError(REFUSAL_BY_STATE[from]);
}

/** Applies the deadline without waiting for the job that stores the expiry. */
export function getEffectiveApplicationState(
  state: ApplicationState,
  closesAt: Date,
  now: Date,
): ApplicationState {
  return state === 'inProgress' && closesAt <= now ? 'expired' : state;
}
