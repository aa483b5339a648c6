import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type {
  ChargeOutcome,
  ChargeRequest,
  PayoutOnboardingOutcome,
  PayoutOnboardingRequest,
  RefundOutcome,
  RefundRequest,
  TransferOutcome,
  TransferRequest,
} from '../../src/integrations/payments/PaymentGateway.ts';
import type { FaultInjector } from './faults.ts';
import { RecordTable, type StoredRecord } from './RecordTable.ts';

const CHECKOUT_LIFETIME_MS = 24 * 60 * 60 * 1000;

export type Charge = StoredRecord & ChargeRequest & Pick<ChargeOutcome, 'status'> & { expiresAtMs: number };
export type PayoutAccount = StoredRecord & PayoutOnboardingRequest & Pick<PayoutOnboardingOutcome, 'status'>;
export type Transfer = StoredRecord & TransferRequest & Pick<TransferOutcome, 'status'>;
export type Refund = StoredRecord & RefundRequest & Pick<RefundOutcome, 'status'>;

export interface LedgerRecords {
  charges: Charge[];
  payoutAccounts: PayoutAccount[];
  transfers: Transfer[];
  refunds: Refund[];
}

/** The stand-in's books. Every method is synchronous, so concurrent calls with one key act once. */
export class Ledger {
  private readonly charges: RecordTable<Charge>;
  private readonly payoutAccounts: RecordTable<PayoutAccount>;
  private readonly transfers: RecordTable<Transfer>;
  private readonly refunds: RecordTable<Refund>;

  constructor(
    private readonly faults: FaultInjector,
    dataDirectory?: string,
  ) {
    this.charges = new RecordTable(dataDirectory && join(dataDirectory, 'charges.jsonl'));
    this.payoutAccounts = new RecordTable(dataDirectory && join(dataDirectory, 'payout-accounts.jsonl'));
    this.transfers = new RecordTable(dataDirectory && join(dataDirectory, 'transfers.jsonl'));
    this.refunds = new RecordTable(dataDirectory && join(dataDirectory, 'refunds.jsonl'));
  }

  createCharge(request: ChargeRequest): Charge {
    const existing = this.charges.findByKey(request.idempotencyKey);
    if (existing) return this.expireCheckout(existing);

    return this.charges.saveRow({
      ...request,
      id: createId('ch'),
      status: this.decideChargeStatus(request.providerId),
      expiresAtMs: Date.now() + CHECKOUT_LIFETIME_MS,
    });
  }

  findCharge(id: string): Charge | undefined {
    const charge = this.charges.findById(id);
    return charge && this.expireCheckout(charge);
  }

  settleCharge(charge: Charge, status: 'succeeded' | 'declined'): Charge {
    return this.charges.saveRow({ ...charge, status });
  }

  /** A user has one account, whatever the idempotency key. */
  createPayoutAccount(request: PayoutOnboardingRequest): PayoutAccount {
    const existing = this.payoutAccounts.listRows().find(({ userId }) => userId === request.userId);
    return existing ?? this.payoutAccounts.saveRow({ ...request, id: createId('acct'), status: 'pending' });
  }

  findPayoutAccount(id: string): PayoutAccount | undefined {
    return this.payoutAccounts.findById(id);
  }

  activatePayoutAccount(account: PayoutAccount): PayoutAccount {
    return this.payoutAccounts.saveRow({ ...account, status: 'active' });
  }

  createTransfer(request: TransferRequest): Transfer {
    const existing = this.transfers.findByKey(request.idempotencyKey);
    if (existing) return existing;

    const isActive = this.payoutAccounts.findById(request.accountId)?.status === 'active';
    const status = isActive && !this.faults.shouldInject('failTransfer') ? 'paid' : 'failed';
    return this.transfers.saveRow({ ...request, id: createId('tr'), status });
  }

  createRefund(request: RefundRequest): Refund {
    const existing = this.refunds.findByKey(request.idempotencyKey);
    if (existing) return existing;

    const isCovered = request.amountCents <= this.getRefundableCents(request.chargeReference);
    const status = isCovered && !this.faults.shouldInject('failRefund') ? 'refunded' : 'failed';
    return this.refunds.saveRow({ ...request, id: createId('re'), status });
  }

  listRecords(): LedgerRecords {
    return {
      charges: this.charges.listRows(),
      payoutAccounts: this.payoutAccounts.listRows(),
      transfers: this.transfers.listRows(),
      refunds: this.refunds.listRows(),
    };
  }

  deleteRecords(): void {
    for (const table of [this.charges, this.payoutAccounts, this.transfers, this.refunds]) table.deleteRows();
  }

  /** A provider's first successful payment saves their test card, and later charges need no checkout. */
  private decideChargeStatus(providerId: string): Charge['status'] {
    if (this.faults.shouldInject('declineCharge')) return 'declined';
    const hasSavedCard = this.charges
      .listRows()
      .some((charge) => charge.providerId === providerId && charge.status === 'succeeded');
    return hasSavedCard ? 'succeeded' : 'actionRequired';
  }

  private expireCheckout(charge: Charge): Charge {
    const isAbandoned = charge.status === 'actionRequired' && Date.now() >= charge.expiresAtMs;
    return isAbandoned ? this.settleCharge(charge, 'declined') : charge;
  }

  private getRefundableCents(chargeReference: string): number {
    const charge = this.charges.findById(chargeReference);
    if (charge?.status !== 'succeeded') return 0;
    return this.refunds
      .listRows()
      .filter((refund) => refund.chargeReference === chargeReference && refund.status === 'refunded')
      .reduce((remainingCents, refund) => remainingCents - refund.amountCents, charge.amountCents);
  }
}

function createId(prefix: string): string {
  return `${prefix}_${randomUUID().replaceAll('-', '')}`;
}
