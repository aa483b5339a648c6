import { formatISO } from 'date-fns/formatISO';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';

import type { Earnings, Payout, User } from '@/services/api/generated/types.gen';

import type { FakeDatabase } from '../database';
import { filterByState, getById, listApplicationsBy, sumBy } from '../queries';
import { listPayoutsTo } from '../rules/payouts';

function sumPayouts(payouts: Payout[]): number {
  return sumBy(payouts, (payout) => payout.amountCents);
}

export function toEarnings(database: FakeDatabase, user: User): Earnings {
  const payouts = listPayoutsTo(database, user);
  const submissions = filterByState(listApplicationsBy(database, user), 'submitted');
  const weekStarts = [5, 4, 3, 2, 1, 0].map((weekCount) => startOfISOWeek(subWeeks(Date.now(), weekCount)));

  return {
    approvedCents: sumPayouts(payouts),
    paidCents: sumPayouts(payouts.filter(({ status }) => status === 'paid')),
    pendingCents: sumPayouts(payouts.filter(({ status }) => status !== 'paid')),
    inReviewCents: sumBy(submissions, ({ projectId }) => getById(database.projects, projectId).rewardCents),
    payoutStatus: user.payoutStatus,
    weeks: weekStarts.map((weekStart) => ({
      startDate: formatISO(weekStart, { representation: 'date' }),
      amountCents: sumPayouts(payouts.filter(({ createdAt }) => isSameISOWeek(createdAt, weekStart))),
    })),
  };
}
