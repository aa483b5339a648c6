import { sql } from 'kysely';
import type { User } from '../../src/api/schemas/account.ts';
import type { Database } from '../../src/core/database.ts';
import { HttpPaymentGateway } from '../../src/integrations/payments/HttpPaymentGateway.ts';
import { insertUser } from '../../src/repositories/users.ts';
import { markNotificationsRead } from '../../src/services/notifications.ts';
import { refreshPayoutAccount, startPayoutOnboarding } from '../../src/services/payoutAccounts.ts';
import { updateProfile } from '../../src/services/profile.ts';
import { DEV_PAYMENT_SERVICE_KEY } from '../createDevSettings.ts';
import type { PaymentService } from '../payment-service/startPaymentService.ts';
import { submitPageForm } from '../payment-service/submitPageForm.ts';
import { generateParticipants, MAYA_OKAFOR } from './content/seedParticipants.ts';
import { SEED_PROVIDERS } from './content/seedProviders.ts';
import { Random } from './Random.ts';
import { scheduleProject } from './scheduleProject.ts';
import type { SeedContext } from './SeedContext.ts';
import type { SeedUser } from './seedModel.ts';
import { Timeline } from './Timeline.ts';

const RANDOM_SEED = 20_270_111;
const SIGN_UP_DAYS_AGO = 60;
const NOTIFICATIONS_READ_DAYS_AGO = 2;

/** Replays two months of a marketplace through the real services. */
export async function seedMarketplace(
  database: Database,
  paymentStandIn: PaymentService,
  publicUrl: string,
): Promise<void> {
  const context: SeedContext = {
    database,
    publicUrl,
    clock: new Timeline(),
    random: new Random(RANDOM_SEED),
    paymentGateway: new HttpPaymentGateway({ baseUrl: paymentStandIn.url, apiKey: DEV_PAYMENT_SERVICE_KEY }),
    paymentFaults: paymentStandIn.faults,
    usersByEmail: new Map(),
    generatedParticipants: [],
  };
  // Records of an earlier database with the same name belong to users who no longer exist.
  paymentStandIn.ledger.deleteRecords();

  context.clock.addStep(SIGN_UP_DAYS_AGO, async () => {
    for (const user of [MAYA_OKAFOR, ...SEED_PROVIDERS]) {
      context.usersByEmail.set(user.email, await createUser(context, user));
    }
    context.generatedParticipants = await Promise.all(
      generateParticipants(context.random).map((user) => createUser(context, user)),
    );
    for (const provider of SEED_PROVIDERS) {
      for (const project of provider.projects) scheduleProject(context, provider, project);
    }
  });
  context.clock.addStep(NOTIFICATIONS_READ_DAYS_AGO, async () => {
    for (const { id } of context.usersByEmail.values()) await markNotificationsRead(context, id, undefined);
  });
  await context.clock.runSteps();

  // The queued payments are done, and the queued emails would flood the mailbox.
  await sql`SELECT count(*) FROM graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))`.execute(
    database,
  );
}

async function createUser(
  context: SeedContext,
  { email, profile, hasPayoutAccount }: SeedUser,
): Promise<User> {
  const { id } = await insertUser(context.database, email, context.clock.getNow());
  if (hasPayoutAccount) {
    await submitPageForm(await startPayoutOnboarding(context, id), 'active');
    await refreshPayoutAccount(context, id);
  }
  return updateProfile(context, id, profile);
}
