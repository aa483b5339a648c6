import { UnknownPaymentOutcomeError } from '../../src/integrations/payments/PaymentGateway.ts';

/** Succeeds unless told otherwise, and acts once per idempotency key. */
export class FakePaymentGateway {
  constructor() {
    this.reset();
  }

  reset() {
    /** The money that moved. */
    this.charges = [];
    this.transfers = [];
    this.refunds = [];
    /** The status of the next new operation of each kind. */
    this.nextStatus = { charge: 'succeeded', transfer: 'paid', refund: 'refunded' };
    /** Acts, and then rejects as if the reply was lost. */
    this.isTimingOut = false;
    this.outcomesByKey = new Map();
  }

  async charge({ idempotencyKey, amountCents }) {
    return this.performOnce(idempotencyKey, (reference) => {
      const status = this.nextStatus.charge;
      if (status === 'succeeded') this.charges.push({ reference, amountCents });
      return { reference, status, amountCents, actionUrl: `https://pay.test/checkout/${reference}` };
    });
  }

  async createPayoutOnboarding({ idempotencyKey, userId }) {
    return this.performOnce(idempotencyKey, () => ({
      accountId: `account-${userId}`,
      status: 'pending',
      onboardingUrl: `https://pay.test/onboarding/${userId}`,
    }));
  }

  async transfer({ idempotencyKey, accountId, amountCents }) {
    return this.performOnce(idempotencyKey, (reference) => {
      const status = this.nextStatus.transfer;
      if (status === 'paid') this.transfers.push({ accountId, amountCents });
      return { reference, status };
    });
  }

  async refund({ idempotencyKey, chargeReference, amountCents }) {
    return this.performOnce(idempotencyKey, (reference) => {
      const status = this.nextStatus.refund;
      if (status === 'refunded') this.refunds.push({ chargeReference, amountCents });
      return { reference, status };
    });
  }

  /** Ends the open checkout, without sending a webhook. Returns its reference. */
  completeCheckout(status) {
    const outcome = [...this.outcomesByKey.values()].find(
      (candidate) => candidate.status === 'actionRequired',
    );
    outcome.status = status;
    if (status === 'succeeded')
      this.charges.push({ reference: outcome.reference, amountCents: outcome.amountCents });
    return outcome.reference;
  }

  /** Activates the user's payout account, without sending a webhook. Returns its id. */
  completeOnboarding(userId) {
    const outcome = [...this.outcomesByKey.values()].find(
      ({ accountId }) => accountId === `account-${userId}`,
    );
    outcome.status = 'active';
    return outcome.accountId;
  }

  performOnce(idempotencyKey, perform) {
    if (!this.outcomesByKey.has(idempotencyKey)) {
      this.outcomesByKey.set(idempotencyKey, perform(`reference-${this.outcomesByKey.size + 1}`));
    }
    if (this.isTimingOut) throw new UnknownPaymentOutcomeError('The fake payment service timed out');
    return { ...this.outcomesByKey.get(idempotencyKey) };
  }
}
