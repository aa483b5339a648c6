import type { Task, TaskList } from 'graphile-worker';
import { z } from 'zod';
import { approveOverdueSubmissions } from '../services/approval.ts';
import { resolveCharge } from '../services/charges.ts';
import type { DeliveryContext, PaymentContext } from '../services/context.ts';
import {
  checkPushReceipts,
  sendNotificationEmail,
  sendNotificationPush,
} from '../services/notificationDelivery.ts';
import { resumePaymentOperations } from '../services/paymentRecovery.ts';
import { refreshPayoutAccount } from '../services/payoutAccounts.ts';
import { closeOverdueProjects } from '../services/projectClosure.ts';
import { sendRefund } from '../services/refunds.ts';
import { sendReportEmail } from '../services/reports.ts';
import { deleteExpiredCredentials } from '../services/sessions.ts';
import { sendTransfer } from '../services/transfers.ts';

export type JobContext = PaymentContext & DeliveryContext;

const subjectPayloadSchema = z.object({ id: z.string() });
const receiptPayloadSchema = z.object({
  tickets: z.array(z.object({ ticketId: z.string(), token: z.string() })),
});

/** A job can run more than once, and on several instances at the same time. */
export function createTaskList(context: JobContext): TaskList {
  function createSubjectTask(processSubject: (context: JobContext, id: string) => Promise<void>): Task {
    return (payload) => processSubject(context, subjectPayloadSchema.parse(payload).id);
  }

  return {
    resolveCharge: createSubjectTask(resolveCharge),
    refreshPayoutAccount: createSubjectTask(refreshPayoutAccount),
    sendTransfer: createSubjectTask(sendTransfer),
    sendRefund: createSubjectTask(sendRefund),
    sendNotificationEmail: createSubjectTask(sendNotificationEmail),
    sendNotificationPush: createSubjectTask(sendNotificationPush),
    sendReportEmail: createSubjectTask(sendReportEmail),
    checkPushReceipts: (payload) => checkPushReceipts(context, receiptPayloadSchema.parse(payload).tickets),
    closeOverdueProjects: () => closeOverdueProjects(context),
    approveOverdueSubmissions: () => approveOverdueSubmissions(context),
    resumePaymentOperations: () => resumePaymentOperations(context),
    deleteExpiredCredentials: () => deleteExpiredCredentials(context),
  };
}
