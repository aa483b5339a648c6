import * as builders from './builders';
import { createDatabase, type FakeDatabase } from './database';
import { FakeNetwork } from './FakeNetwork';
import { createSession } from './rules/accounts';
import { approveApplication, rejectApplication } from './rules/applications';
import { activatePayoutAccount, transferPendingPayouts } from './rules/payouts';
import { recordChargeOutcome } from './rules/projects';

/** An in-memory API with the server's routes. Give `network.adapter` to axios. */
export class FakeApi {
  readonly database: FakeDatabase = createDatabase();
  readonly network = new FakeNetwork(this.database);

  readonly addUser = builders.addUser.bind(null, this.database);
  readonly addProvider = builders.addProvider.bind(null, this.database);
  readonly addProject = builders.addProject.bind(null, this.database);
  readonly addApplication = builders.addApplication.bind(null, this.database);
  readonly addPayout = builders.addPayout.bind(null, this.database);
  readonly addNotification = builders.addNotification.bind(null, this.database);
  readonly createSession = createSession.bind(null, this.database);

  // What another user, the payment service or a job does while the app is open.
  readonly approveApplication = approveApplication.bind(null, this.database);
  readonly rejectApplication = rejectApplication.bind(null, this.database);
  readonly activatePayoutAccount = activatePayoutAccount.bind(null, this.database);
  readonly transferPendingPayouts = transferPendingPayouts.bind(null, this.database);
  readonly recordChargeOutcome = recordChargeOutcome;
}
