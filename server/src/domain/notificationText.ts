import type { NotificationType } from './model.ts';
import { formatCents } from './money.ts';

export interface NotificationFacts {
  type: NotificationType;
  projectTitle: string;
  amountCents: number;
}

export interface NotificationText {
  title: string;
  body: string;
}

/** The wording that the in-app list, the email and the push message share. */
export function describeNotification({
  type,
  projectTitle,
  amountCents,
}: NotificationFacts): NotificationText {
  const amount = formatCents(amountCents);
  const project = `“${projectTitle}”`;
  switch (type) {
    case 'applicationApproved':
      return { title: `Approved: you earned ${amount}`, body: `Your answers to ${project} were approved.` };
    case 'applicationRejected':
      return { title: 'Your submission was rejected', body: `The provider of ${project} left a reason.` };
    case 'applicationExpired':
      return { title: 'A project ended', body: `${project} ended before your answers were submitted.` };
    case 'payoutPaid':
      return {
        title: `${amount} is on its way`,
        body: `We sent your reward for ${project} to your payout account.`,
      };
    case 'payoutFailed':
      return {
        title: `We couldn’t send ${amount}`,
        body: `Your reward for ${project} is safe. Retry it in Earnings.`,
      };
    case 'payoutAccountNeeded':
      return {
        title: `${amount} is waiting for you`,
        body: `Set up payouts and we’ll send your reward for ${project}.`,
      };
    case 'submissionReceived':
      return {
        title: 'New submission',
        body: `A participant finished ${project}. You have 14 days to review it.`,
      };
    case 'projectClosed':
      return { title: 'Your project closed', body: `${project} no longer takes new participants.` };
    case 'refundIssued':
      return {
        title: `${amount} refunded`,
        body: `We returned unused funding for ${project} to your payment method.`,
      };
  }
}
