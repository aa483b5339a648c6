import { RefusalError } from '../domain/refusal.ts';
import {
  UnknownPaymentOutcomeError,
  type PayoutOnboardingOutcome,
} from '../integrations/payments/PaymentGateway.ts';
import {
  finishPaymentOperation,
  startPaymentOperations,
  trackPaymentOperations,
} from '../repositories/paymentOperations.ts';
import { listPendingPayoutIds } from '../repositories/payouts.ts';
import { lockUser, updateUser } from '../repositories/users.ts';
import { buildAppLink } from './appLinks.ts';
import type { PaymentContext, ServiceContext } from './context.ts';

/** Returns the address of the payment service's onboarding page. */
export async function startPayoutOnboarding(context: PaymentContext, userId: string): Promise<string> {
  const { accountId, status, onboardingUrl } = await fetchPayoutAccount(context, userId).catch(
    (cause: unknown) => {
      if (!(cause instanceof UnknownPaymentOutcomeError)) throw cause;
      const message = 'We couldn’t reach the payment service. Try again in a moment.';
      throw new RefusalError('UNAVAILABLE', { message }, { cause });
    },
  );

  await context.database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.payoutStatus === 'active') return;
    await updateUser(transaction, userId, { payoutAccountId: accountId, payoutStatus: 'pending' });
    await trackPaymentOperations(transaction, 'refreshPayoutAccount', [userId], context.clock.getNow());
  });
  if (status === 'active') await activatePayoutAccount(context, userId);
  return onboardingUrl;
}

/** Polls a pending account, in case its webhook is lost. */
export async function refreshPayoutAccount(context: PaymentContext, userId: string): Promise<void> {
  const { status } = await fetchPayoutAccount(context, userId);
  if (status === 'active') await activatePayoutAccount(context, userId);
}

export async function activatePayoutAccount(context: ServiceContext, userId: string): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.payoutStatus === 'active') return;

    await updateUser(transaction, userId, { payoutStatus: 'active' });
    await finishPaymentOperation(transaction, 'refreshPayoutAccount', userId);
    const payoutIds = await listPendingPayoutIds(transaction, userId);
    await startPaymentOperations(transaction, 'sendTransfer', payoutIds, context.clock.getNow());
  });
}

function fetchPayoutAccount(context: PaymentContext, userId: string): Promise<PayoutOnboardingOutcome> {
  return context.paymentGateway.createPayoutOnboarding({
    userId,
    returnUrl: buildAppLink(context, 'earnings'),
    // A user has one payout account, so every call for it shares one key.
    idempotencyKey: `payout-account-${userId}`,
  });
}
