import type { PaymentEvent } from '../api/schemas/payout.ts';
import { findChargeByReference } from '../repositories/charges.ts';
import { findUser } from '../repositories/users.ts';
import { recordChargeOutcome } from './charges.ts';
import type { ServiceContext } from './context.ts';
import { activatePayoutAccount } from './payoutAccounts.ts';

/** An event that arrives before its reference is stored is dropped; polling finds the outcome later. */
export async function handlePaymentEvent(context: ServiceContext, event: PaymentEvent): Promise<void> {
  if (event.type === 'payout_account.activated') {
    const user = await findUser(context.database, 'payoutAccountId', event.data.accountId);
    if (user) await activatePayoutAccount(context, user.id);
    return;
  }

  const { reference } = event.data;
  const charge = await findChargeByReference(context.database, reference);
  const status = event.type === 'charge.succeeded' ? 'succeeded' : 'declined';
  if (charge) await recordChargeOutcome(context, charge, { reference, status });
}
