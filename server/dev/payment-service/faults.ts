import { z } from 'zod';

const rateSchema = z.number().min(0).max(1).default(0);

/** Each rate is the probability of its fault: 0 is never and 1 is always. */
export const faultRatesSchema = z.strictObject({
  declineCharge: rateSchema,
  failTransfer: rateSchema,
  failRefund: rateSchema,
  /** Answers 503 and does nothing. */
  refuseRequest: rateSchema,
  /** Carries out the call and never answers. */
  timeOutAfterActing: rateSchema,
  dropWebhook: rateSchema,
  repeatWebhook: rateSchema,
});

export type FaultRates = z.output<typeof faultRatesSchema>;
export type Fault = keyof FaultRates;

export class FaultInjector {
  readonly counts: Partial<Record<Fault, number>> = {};
  private rates = faultRatesSchema.parse({});

  /** Replaces all rates. An omitted rate becomes 0. */
  setRates(rates: Partial<FaultRates>): void {
    this.rates = faultRatesSchema.parse(rates);
  }

  shouldInject(fault: Fault): boolean {
    if (Math.random() >= this.rates[fault]) return false;
    this.counts[fault] = (this.counts[fault] ?? 0) + 1;
    return true;
  }
}
