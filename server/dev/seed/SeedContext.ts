import type { User } from '../../src/api/schemas/account.ts';
import type { PaymentContext } from '../../src/services/context.ts';
import type { FaultInjector } from '../payment-service/faults.ts';
import type { Random } from './Random.ts';
import type { Timeline } from './Timeline.ts';

export interface SeedContext extends PaymentContext {
  clock: Timeline;
  random: Random;
  paymentFaults: FaultInjector;
  /** Holds the test logins and the providers. */
  usersByEmail: Map<string, User>;
  generatedParticipants: User[];
}

export function getSeededUser(context: SeedContext, email: string): User {
  const user = context.usersByEmail.get(email);
  if (!user) throw new Error(`No seeded user: email=${email}`);
  return user;
}
