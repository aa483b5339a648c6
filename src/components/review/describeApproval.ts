import { i18n } from '@/i18n/i18n';
import type { ApprovalTotal } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

/** "Approved 3 submissions for $6.00." */
export function describeApproval({ approvedCount, rewardsCents }: ApprovalTotal): string {
  return i18n.t('review:approval.done', { count: approvedCount, amount: formatCents(rewardsCents) });
}
