import { DateTime } from 'luxon';
import type { Earnings, PayoutPage } from '../api/schemas/payout.ts';
import { findPayoutPage, getEarningsTotals, sumRewardsByPeriod } from '../repositories/earnings.ts';
import type { ServiceContext } from './context.ts';

const WEEKS_AGO = [5, 4, 3, 2, 1, 0];

export async function getEarnings(
  { database, clock }: ServiceContext,
  participantId: string,
  timeZone: string,
): Promise<Earnings> {
  const currentWeekStart = DateTime.fromJSDate(clock.getNow(), { zone: timeZone }).startOf('week');
  const weekStarts = WEEKS_AGO.map((weeks) => currentWeekStart.minus({ weeks }));
  const [totals, weeklyCents] = await Promise.all([
    getEarningsTotals(database, participantId),
    sumRewardsByPeriod(
      database,
      participantId,
      weekStarts.map((start) => start.toJSDate()),
    ),
  ]);
  const weeks = weekStarts.map((start, index) => ({
    startDate: start.toFormat('yyyy-MM-dd'),
    amountCents: weeklyCents[index] ?? 0,
  }));
  return { ...totals, weeks };
}

export function listPayouts(
  context: ServiceContext,
  participantId: string,
  cursor: string | undefined,
): Promise<PayoutPage> {
  return findPayoutPage(context.database, participantId, cursor);
}
