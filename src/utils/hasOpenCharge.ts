import type { OwnedProject } from '@/services/api/generated/types.gen';

export function hasOpenCharge({ paymentStatus }: OwnedProject): boolean {
  return paymentStatus === 'pending' || paymentStatus === 'actionRequired';
}
