import { addMilliseconds, DAY_MS } from './duration.ts';

export const REVIEW_PERIOD_MS = 14 * DAY_MS;

export function getAutoApprovalTime(submittedAt: Date): Date {
  return addMilliseconds(submittedAt, REVIEW_PERIOD_MS);
}

export function getSecondsTaken(startedAt: Date, submittedAt: Date): number {
  return Math.round((submittedAt.getTime() - startedAt.getTime()) / 1000);
}

/** A submission is fast when it took under a third of the estimate. */
export function isFastSubmission(secondsTaken: number, estMinutes: number): boolean {
  return secondsTaken * 3 < estMinutes * 60;
}
