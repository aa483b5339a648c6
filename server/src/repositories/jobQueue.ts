import { sql } from 'kysely';
import type { Database } from '../core/database.ts';
import type { PaymentJob } from '../core/databaseTypes.generated.ts';

export type SubjectJobName =
  PaymentJob | 'sendNotificationEmail' | 'sendNotificationPush' | 'sendReportEmail';

/** A lower number runs first, so that a mail backlog never delays money. */
const PRIORITIES: Record<SubjectJobName, number> = {
  resolveCharge: 0,
  sendTransfer: 0,
  sendRefund: 0,
  refreshPayoutAccount: 0,
  sendNotificationPush: 1,
  sendNotificationEmail: 2,
  sendReportEmail: 2,
};

/** Enqueues one job with the payload `{id}` per subject, replacing a waiting job for the same subject. */
export async function enqueueJobs(
  database: Database,
  jobName: SubjectJobName,
  subjectIds: string[],
): Promise<void> {
  if (subjectIds.length === 0) return;
  const specifications = subjectIds.map((id) => ({
    identifier: jobName,
    payload: { id },
    job_key: `${jobName}:${id}`,
    priority: PRIORITIES[jobName],
  }));
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specifications)})
    ))
  `.execute(database);
}

/** Expo advises reading receipts 15 minutes after sending. */
export async function enqueuePushReceiptCheck(database: Database, tickets: object[]): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      'checkPushReceipts', ${JSON.stringify({ tickets })}, run_at => now() + interval '15 minutes', priority => 2
    )
  `.execute(database);
}
