import { sql } from 'kysely';
import type { Database } from '../core/database.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../domain/duration.ts';

export interface UnbalancedCharge {
  chargeId: string;
  projectId: string;
  chargedCents: number;
  spentCents: number;
  refundedCents: number;
  escrowCents: number;
  areCountersCorrect: boolean;
}

export interface StuckOperation {
  jobName: string;
  subjectId: string;
  amountCents: number;
}

/**
 * Checks chargedCents = spentCents + refundedCents + escrowCents for every succeeded charge. Each term
 * comes from its own table: escrowCents is what the applications still need, plus refunds on their way.
 */
export async function findUnbalancedCharges(database: Database): Promise<UnbalancedCharge[]> {
  const { rows } = await sql<UnbalancedCharge>`
    select * from (
      select charges.id as charge_id, charges.project_id, charges.amount_cents as charged_cents,
        spent_cents, refunded_cents,
        pending_refund_cents + case projects.state
          when 'published' then (slots - approved) * (reward_cents + projects.fee_cents)
          when 'closed' then (in_progress + submitted) * (reward_cents + projects.fee_cents)
          else 0
        end as escrow_cents,
        projects.id is null or (slots_filled, submitted_count, approved_count, rejected_count)
          = (in_progress + submitted + approved + rejected, submitted, approved, rejected) as are_counters_correct
      from charges
      left join projects on projects.funding_charge_id = charges.id,
      lateral (
        select
          count(*) filter (where applications.state = 'inProgress') as in_progress,
          count(*) filter (where applications.state = 'submitted') as submitted,
          count(*) filter (where applications.state = 'approved') as approved,
          count(*) filter (where applications.state = 'rejected') as rejected,
          coalesce(sum(payouts.amount_cents + payouts.fee_cents), 0) as spent_cents
        from applications left join payouts on payouts.application_id = applications.id
        where applications.project_id = projects.id
      ) as application_totals,
      lateral (
        select
          coalesce(sum(refunds.amount_cents) filter (where refunds.status = 'refunded'), 0) as refunded_cents,
          coalesce(sum(refunds.amount_cents) filter (where refunds.status = 'pending'), 0) as pending_refund_cents
        from refunds where charge_id = charges.id
      ) as refund_totals
      where charges.status = 'succeeded'
    ) as balances
    where charged_cents <> spent_cents + refunded_cents + escrow_cents or not are_counters_correct
  `.execute(database);
  return rows;
}

/** Calls with no final outcome after an hour (two days for an open checkout), or that nothing tracks. */
export async function findStuckOperations(database: Database, now: Date): Promise<StuckOperation[]> {
  const callCutoff = addMilliseconds(now, -HOUR_MS);
  const checkoutCutoff = addMilliseconds(now, -2 * DAY_MS);
  const { rows } = await sql<StuckOperation>`
    select job_name, subject_id, amount_cents from (
      select 'resolveCharge'::payment_job as job_name, id as subject_id, amount_cents,
        case status when 'pending' then ${callCutoff}::timestamptz else ${checkoutCutoff} end as cutoff
      from charges where status in ('pending', 'actionRequired')
      union all
      select 'sendTransfer', payouts.id, amount_cents, ${callCutoff}
      from payouts join users on users.id = participant_id where status = 'pending' and payout_status = 'active'
      union all
      select 'sendRefund', id, amount_cents, ${callCutoff} from refunds where status = 'pending'
    ) as unresolved
    left join open_payment_operations using (job_name, subject_id)
    where started_at is null or started_at < cutoff
  `.execute(database);
  return rows;
}

/** Rewards of deleted accounts that no transfer will reach. */
export async function sumUnclaimedCents(database: Database): Promise<number> {
  const { amountCents } = await database
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'payouts.participantId')
    .select(sql<number>`coalesce(sum(amount_cents), 0)`.as('amountCents'))
    .where('deletedAt', 'is not', null)
    .where((builder) => builder('status', '=', 'failed').or('payoutStatus', '<>', 'active'))
    .executeTakeFirstOrThrow();
  return amountCents;
}
