import {
  findStuckOperations,
  findUnbalancedCharges,
  sumUnclaimedCents,
  type StuckOperation,
  type UnbalancedCharge,
} from '../repositories/balances.ts';
import type { ServiceContext } from './context.ts';

export interface BalanceReport {
  unbalancedCharges: UnbalancedCharge[];
  stuckOperations: StuckOperation[];
  unclaimedCents: number;
}

export async function verifyBalances({ database, clock }: ServiceContext): Promise<BalanceReport> {
  return {
    unbalancedCharges: await findUnbalancedCharges(database),
    stuckOperations: await findStuckOperations(database, clock.getNow()),
    unclaimedCents: await sumUnclaimedCents(database),
  };
}
