export interface ChargeRequest {
  providerId: string;
  amountCents: number;
  returnUrl: string;
  idempotencyKey: string;
}

export interface ChargeOutcome {
  reference: string;
  status: 'succeeded' | 'declined' | 'actionRequired';
  actionUrl?: string;
}

export interface PayoutOnboardingRequest {
  userId: string;
  returnUrl: string;
  idempotencyKey: string;
}

export interface PayoutOnboardingOutcome {
  accountId: string;
  status: 'pending' | 'active';
  onboardingUrl: string;
}

export interface TransferRequest {
  accountId: string;
  amountCents: number;
  idempotencyKey: string;
}

export interface TransferOutcome {
  reference: string;
  status: 'paid' | 'failed';
}

export interface RefundRequest {
  chargeReference: string;
  amountCents: number;
  idempotencyKey: string;
}

export interface RefundOutcome {
  reference: string;
  status: 'refunded' | 'failed';
}

/**
 * Each method resolves with a definite outcome or rejects with UnknownPaymentOutcomeError.
 * A repeated idempotencyKey returns the current outcome of the first call.
 */
export interface PaymentGateway {
  charge(request: ChargeRequest): Promise<ChargeOutcome>;
  createPayoutOnboarding(request: PayoutOnboardingRequest): Promise<PayoutOnboardingOutcome>;
  transfer(request: TransferRequest): Promise<TransferOutcome>;
  refund(request: RefundRequest): Promise<RefundOutcome>;
}

/** The payment service may have acted. The caller must repeat the call with the same idempotencyKey. */
export class UnknownPaymentOutcomeError extends Error {
  override name = 'UnknownPaymentOutcomeError';
}
