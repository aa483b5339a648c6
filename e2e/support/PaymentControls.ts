import axios from 'axios';

import type { FaultRates } from '../../server/dev/payment-service/faults';
import type { LedgerRecords } from '../../server/dev/payment-service/Ledger';

/** Controls the payment service stand-in. */
export class PaymentControls {
  constructor(private readonly url: string) {}

  /** Replaces all fault rates: `{ failTransfer: 1 }` fails every transfer, and `{}` ends all faults. */
  async setFaults(rates: Partial<FaultRates>): Promise<void> {
    await axios.put(`${this.url}/control/faults`, rates);
  }

  /** Holds the records of every test that this worker has run. */
  async listRecords(): Promise<LedgerRecords> {
    return (await axios.get<LedgerRecords>(`${this.url}/control/records`)).data;
  }

  async completeCheckout(paymentUrl: string, outcome: 'succeeded' | 'declined' = 'succeeded'): Promise<void> {
    await axios.post(paymentUrl, new URLSearchParams({ outcome }));
  }

  async completeOnboarding(onboardingUrl: string): Promise<void> {
    await axios.post(onboardingUrl, new URLSearchParams({ outcome: 'active' }));
  }
}
