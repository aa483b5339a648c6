import { i18n } from '@/i18n/i18n';
import type { OwnedProjectSummary } from '@/services/api/generated/types.gen';
import { formatDayInline } from '@/utils/formatDate';
import { formatCents } from '@/utils/formatNumber';

/** "$2.00 each · closes Jan 24" */
export function describeOwnedProject(project: OwnedProjectSummary): string {
  const reward = formatCents(project.rewardCents);
  if (project.state === 'draft') {
    return i18n.t('provider:summary.draft', { reward, day: formatDayInline(project.updatedAt) });
  }
  if (project.state === 'published') {
    return i18n.t('provider:summary.published', { reward, day: formatDayInline(project.deadline) });
  }
  return project.refundedCents > 0
    ? i18n.t('provider:summary.refunded', { reward, refund: formatCents(project.refundedCents) })
    : i18n.t('provider:summary.closed', { reward });
}
