import { z } from 'zod';
import {
  UnknownPaymentOutcomeError,
  type ChargeOutcome,
  type ChargeRequest,
  type PaymentGateway,
  type PayoutOnboardingOutcome,
  type PayoutOnboardingRequest,
  type RefundOutcome,
  type RefundRequest,
  type TransferOutcome,
  type TransferRequest,
} from './PaymentGateway.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

const idSchema = z.string().min(1);
// The app opens these in the system browser, so other schemes are refused.
const pageUrlSchema = z.url({ protocol: /^https?$/ });

const chargeSchema = z.discriminatedUnion('status', [
  z.object({ reference: idSchema, status: z.enum(['succeeded', 'declined']) }),
  z.object({ reference: idSchema, status: z.literal('actionRequired'), actionUrl: pageUrlSchema }),
]);
const payoutAccountSchema = z.object({
  accountId: idSchema,
  status: z.enum(['pending', 'active']),
  onboardingUrl: pageUrlSchema,
});
const transferSchema = z.object({ reference: idSchema, status: z.enum(['paid', 'failed']) });
const refundSchema = z.object({ reference: idSchema, status: z.enum(['refunded', 'failed']) });

interface HttpPaymentGatewayOptions {
  baseUrl: string;
  apiKey: string;
  timeoutMs?: number;
}

/** Calls the operator's payment service. docs/payment-service.md has the contract. */
export class HttpPaymentGateway implements PaymentGateway {
  constructor(private readonly options: HttpPaymentGatewayOptions) {}

  charge(request: ChargeRequest): Promise<ChargeOutcome> {
    return this.requestOutcome('/charges', request, chargeSchema);
  }

  createPayoutOnboarding(request: PayoutOnboardingRequest): Promise<PayoutOnboardingOutcome> {
    return this.requestOutcome('/payout-accounts', request, payoutAccountSchema);
  }

  transfer(request: TransferRequest): Promise<TransferOutcome> {
    return this.requestOutcome('/transfers', request, transferSchema);
  }

  refund(request: RefundRequest): Promise<RefundOutcome> {
    return this.requestOutcome('/refunds', request, refundSchema);
  }

  private async requestOutcome<Outcome>(
    path: string,
    { idempotencyKey, ...body }: { idempotencyKey: string },
    outcomeSchema: z.ZodType<Outcome>,
  ): Promise<Outcome> {
    const { baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    try {
      const response = await fetch(`${baseUrl}${path}`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${apiKey}`,
          'content-type': 'application/json',
          'idempotency-key': idempotencyKey,
        },
        body: JSON.stringify(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const responseText = await response.text();
      if (response.status !== 200) throw new Error(`status=${response.status}`);
      return outcomeSchema.parse(JSON.parse(responseText));
    } catch (error) {
      throw new UnknownPaymentOutcomeError(
        `Unknown payment outcome: path=${path}, idempotencyKey=${idempotencyKey}, ${describeFailure(error)}`,
        { cause: error },
      );
    }
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError) {
    return `invalidFields=${error.issues.map((issue) => issue.path.join('.')).join(',')}`;
  }
  // JSON.parse quotes its input, and a reply's body must stay out of the logs.
  if (error instanceof SyntaxError) return 'reply is not JSON';
  if (!(error instanceof Error)) return String(error);
  // fetch reports every network failure as "fetch failed", with the reason in `cause`.
  return error.cause instanceof Error ? `${error.message}: ${error.cause.message}` : error.message;
}
