import { sql, type RawBuilder } from 'kysely';
import type { Earnings, Payout, PayoutPage } from '../api/schemas/payout.ts';
import type { Database } from '../core/database.ts';
import { buildCursorFilter, createPage, PAGE_SIZE } from './pagination.ts';

export async function getEarningsTotals(
  database: Database,
  participantId: string,
): Promise<Omit<Earnings, 'weeks'>> {
  const inReviewCents = sql<number>`(
    select coalesce(sum(reward_cents), 0) from applications join projects on projects.id = project_id
    where applications.participant_id = ${participantId} and applications.state = 'submitted'
  )`;
  const totals = await database
    .selectFrom('payouts')
    .select([
      sql<number>`coalesce(sum(amount_cents), 0)`.as('approvedCents'),
      sql<number>`coalesce(sum(amount_cents) filter (where status = 'paid'), 0)`.as('paidCents'),
      sql<Earnings['payoutStatus']>`(select payout_status from users where id = ${participantId})`.as(
        'payoutStatus',
      ),
      inReviewCents.as('inReviewCents'),
    ])
    .where('participantId', '=', participantId)
    .executeTakeFirstOrThrow();
  return { ...totals, pendingCents: totals.approvedCents - totals.paidCents };
}

/** Sums the rewards approved from each of `periodStarts`, which ascend, until the next. */
export async function sumRewardsByPeriod(
  database: Database,
  participantId: string,
  periodStarts: Date[],
): Promise<number[]> {
  const { rows } = await sql<{ periodIndex: number; amountCents: number }>`
    select width_bucket(created_at, ${periodStarts}::timestamptz[]) - 1 as period_index,
      sum(amount_cents) as amount_cents
    from payouts
    where participant_id = ${participantId} and created_at >= ${periodStarts[0]}
    group by period_index
  `.execute(database);
  return periodStarts.map((_start, index) => rows.find((row) => row.periodIndex === index)?.amountCents ?? 0);
}

export async function findPayout(
  database: Database,
  participantId: string,
  payoutId: string,
): Promise<Payout | undefined> {
  const [payout] = await selectPayouts(database, participantId, sql`payouts.id = ${payoutId}`);
  return payout;
}

export async function findPayoutPage(
  database: Database,
  participantId: string,
  cursor: string | undefined,
): Promise<PayoutPage> {
  const filter = buildCursorFilter(['payouts.createdAt', 'payouts.id'], '<', cursor);
  return createPage(await selectPayouts(database, participantId, filter), (row) => [row.createdAt, row.id]);
}

function selectPayouts(
  database: Database,
  participantId: string,
  filter: RawBuilder<boolean>,
): Promise<Payout[]> {
  return database
    .selectFrom('payouts')
    .innerJoin('applications', 'applications.id', 'payouts.applicationId')
    .innerJoin('projects', 'projects.id', 'applications.projectId')
    .select([
      'payouts.id',
      'payouts.participantId',
      'payouts.feeCents',
      'payouts.createdAt',
      'applicationId',
      'title as projectTitle',
      'amountCents',
      'status',
      'transferRef',
      'paidAt',
    ])
    .where('payouts.participantId', '=', participantId)
    .where(filter)
    .orderBy('payouts.createdAt', 'desc')
    .orderBy('payouts.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
}
