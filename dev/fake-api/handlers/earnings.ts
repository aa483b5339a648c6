import type { Handlers } from '../operations';
import { getById, selectPage, sortLatestFirst } from '../queries';
import { activatePayoutAccount, listPayoutsTo, transferPayout } from '../rules/payouts';
import { toEarnings } from '../views/earnings';

export const earningsHandlers = {
  getEarnings: ({ database, user }) => toEarnings(database, user),

  listPayouts({ database, user, query }) {
    const payouts = sortLatestFirst(listPayoutsTo(database, user), (payout) => payout.createdAt);
    return selectPage(database, payouts, query.cursor);
  },

  startPayoutOnboarding({ database, user }) {
    user.payoutAccountId = `account-${user.id}`;
    if (user.payoutStatus === 'none') user.payoutStatus = 'pending';
    if (database.payments.onboardingOutcome === 'active') activatePayoutAccount(database, user);
    return { url: database.payments.onboardingUrl };
  },

  retryPayout({ database, user, path }) {
    const payout = getById(listPayoutsTo(database, user), path.id);
    if (payout.status === 'failed') transferPayout(database, payout);
    return payout;
  },
} satisfies Partial<Handlers>;
