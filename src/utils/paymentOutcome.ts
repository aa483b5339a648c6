import type { OwnedProject } from '@/services/api/generated/types.gen';

/** Why a payment has not published its draft. `unknown`: the app's own request got no reply. */
export type PaymentOutcome = 'actionRequired' | 'pending' | 'declined' | 'unknown';

export function getPaymentOutcome({ paymentStatus }: OwnedProject): PaymentOutcome | undefined {
  return paymentStatus === 'none' || paymentStatus === 'succeeded' ? undefined : paymentStatus;
}

export function hasOpenCharge({ paymentStatus }: OwnedProject): boolean {
  return paymentStatus === 'pending' || paymentStatus === 'actionRequired';
}
