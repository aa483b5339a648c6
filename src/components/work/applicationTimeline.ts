import type { TimelineStep } from '@/components/ui/Timeline';
import { i18n } from '@/i18n/i18n';
import type { ApplicationSummary } from '@/services/api/generated/types.gen';
import { formatDateTime } from '@/utils/formatDate';

import { describeAutoApproval, describeStateDate } from './applicationText';

const t = i18n.getFixedT(null, 'work');

function createPastStep(
  title: string,
  date: string | null,
  status: TimelineStep['status'] = 'done',
): TimelineStep {
  return { title, subtitle: date === null ? undefined : formatDateTime(date), status };
}

function getPayoutStep(
  { payoutStatus, paidAt }: ApplicationSummary,
  hasPayoutAccount: boolean,
): TimelineStep {
  switch (payoutStatus) {
    case null: {
      const subtitle = t(hasPayoutAccount ? 'timeline.payoutAhead' : 'timeline.payoutNeedsAccount');
      return { title: t('timeline.paid'), subtitle, status: 'upcoming' };
    }
    case 'pending': {
      const subtitle = t(hasPayoutAccount ? 'timeline.payoutPending' : 'timeline.payoutNeedsAccount');
      return { title: t('badges.pending'), subtitle, status: 'current' };
    }
    case 'failed':
      return { title: t('badges.failed'), subtitle: t('timeline.payoutFailed'), status: 'failed' };
    case 'paid':
      return createPastStep(t('timeline.paid'), paidAt);
  }
}

export function getStartStep({ startedAt }: ApplicationSummary): TimelineStep {
  return createPastStep(t('timeline.started'), startedAt);
}

/** The steps that follow the start, those still to come included. */
export function getTimelineSteps(application: ApplicationSummary, hasPayoutAccount: boolean): TimelineStep[] {
  const { state, submittedAt, reviewedAt, stateChangedAt, isAutoApproved } = application;
  const submission = createPastStep(t('states.submitted'), submittedAt);
  const payout = getPayoutStep(application, hasPayoutAccount);

  switch (state) {
    case 'inProgress':
      return [
        { title: t('states.inProgress'), subtitle: describeStateDate(application), status: 'current' },
        { title: t('timeline.review'), subtitle: t('timeline.reviewPeriod'), status: 'upcoming' },
        payout,
      ];
    case 'submitted':
      return [
        submission,
        { title: t('badges.inReview'), subtitle: describeAutoApproval(application), status: 'current' },
        payout,
      ];
    case 'approved':
      return [
        submission,
        createPastStep(t(isAutoApproved ? 'timeline.autoApproved' : 'states.approved'), reviewedAt),
        payout,
      ];
    case 'rejected':
      return [submission, createPastStep(t('states.rejected'), reviewedAt, 'failed')];
    case 'expired':
    case 'withdrawn':
      return [createPastStep(t(`states.${state}`), stateChangedAt, 'stopped')];
  }
}
