import type { Destination } from '@/navigation/routes';
import type { Notification } from '@/services/api/generated/types.gen';

export type NotificationSubject = Pick<Notification, 'id' | 'type' | 'projectId' | 'applicationId'>;

/** Falls back to the subject's tab when the subject no longer exists. */
export function getNotificationDestination({
  type,
  projectId,
  applicationId,
}: NotificationSubject): Destination {
  switch (type) {
    case 'applicationApproved':
    case 'applicationRejected':
    case 'applicationExpired':
      return applicationId
        ? { screen: 'ApplicationDetail', params: { applicationId } }
        : { screen: 'MyWork' };
    case 'payoutPaid':
    case 'payoutFailed':
    case 'payoutAccountNeeded':
      return { screen: 'Earnings' };
    case 'submissionReceived':
      return applicationId ? { screen: 'Submission', params: { applicationId } } : { screen: 'Review' };
    case 'projectClosed':
    case 'refundIssued':
      return projectId ? { screen: 'OwnedProject', params: { projectId } } : { screen: 'Projects' };
  }
}
