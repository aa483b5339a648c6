import fc from 'fast-check';
import { expect, test } from 'vitest';
import { verifyBalances } from '../../src/services/balances.ts';
import {
  activatePayoutAccount,
  buildAnswers,
  closeProject,
  createMany,
  createParticipant,
  createPublishedProject,
  getOwnedProject,
} from '../support/fixtures.ts';
import { sendRequest } from '../support/requests.ts';
import { clock, context, paymentGateway, resetTestServer, runScheduledJobs } from '../support/testServer.ts';

const DEADLINE_DAY = 21;
const REVIEW_DAYS = 14;

/** An independent model of one project, in whole days and without the server's counters. */
class ProjectModel {
  day = 0;
  isClosed = false;
  /** By participant index. */
  applications = new Map();

  constructor(slots) {
    this.slots = slots;
  }

  count(...states) {
    return [...this.applications.values()].filter(({ state }) => states.includes(state)).length;
  }

  applyStep({ action, participantIndex, days }) {
    const transitions = {
      submit: ['inProgress', 'submitted'],
      withdraw: ['inProgress', 'withdrawn'],
      approve: ['submitted', 'approved'],
      reject: ['submitted', 'rejected'],
    };
    const application = this.applications.get(participantIndex);

    if (action === 'close') this.isClosed = true;
    else if (action === 'advanceClock') this.advanceClock(days);
    else if (action === 'apply' && !application && !this.isClosed) {
      this.applications.set(participantIndex, { state: 'inProgress' });
      this.isClosed = this.count('inProgress', 'submitted', 'approved', 'rejected') === this.slots;
    } else if (application && application.state === transitions[action]?.[0]) {
      Object.assign(application, { state: transitions[action][1], changedOnDay: this.day });
    }
  }

  advanceClock(days) {
    this.day += days;
    if (this.day >= DEADLINE_DAY) this.isClosed = true;
    for (const application of this.applications.values()) {
      if (application.state === 'inProgress' && this.day >= DEADLINE_DAY) application.state = 'expired';
      if (application.state === 'submitted' && this.day - application.changedOnDay >= REVIEW_DAYS)
        application.state = 'approved';
    }
  }
}

async function performStep({ action, participantIndex, days }, { project, participants, applicationIds }) {
  const participant = participants[participantIndex];
  const applicationId = applicationIds.get(participantIndex);

  if (action === 'advanceClock') clock.advance({ days });
  else if (action === 'close') await closeProject(project);
  else if (action === 'apply') {
    const { body } = await sendRequest(participant, `POST /projects/${project.id}/apply`);
    if (body.id) applicationIds.set(participantIndex, body.id);
  } else if (applicationId) {
    const actor = action === 'approve' || action === 'reject' ? project.provider : participant;
    const body = { ...buildAnswers(project), reason: 'Off topic.' };
    expect(
      (await sendRequest(actor, `POST /applications/${applicationId}/${action}`, body)).status,
    ).toBeLessThan(500);
  }
  await runScheduledJobs();
}

function sumAmounts(operations) {
  return operations.reduce((total, { amountCents }) => total + amountCents, 0);
}

const step = fc.record({
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('apply', 'submit') },
    { weight: 4, arbitrary: fc.constantFrom('approve', 'reject', 'withdraw') },
    { weight: 1, arbitrary: fc.constantFrom('advanceClock', 'advanceClock', 'close') },
  ),
  participantIndex: fc.nat(3),
  days: fc.constantFrom(1, 7, 14),
});

test('the money equation holds after each step of any sequence', { timeout: 180_000 }, async () => {
  const scenario = fc.record({
    rewardCents: fc.integer({ min: 50, max: 50_000 }),
    slots: fc.integer({ min: 1, max: 5 }),
    steps: fc.array(step, { minLength: 15, maxLength: 25 }),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async ({ rewardCents, slots, steps }) => {
      await resetTestServer();
      const project = await createPublishedProject({ rewardCents, slots, deadline: '2027-01-31' });
      const participants = await createMany(4, createParticipant);
      await Promise.all(participants.map(activatePayoutAccount));
      const fixtures = { project, participants, applicationIds: new Map() };
      const model = new ProjectModel(slots);
      const slotCents = rewardCents + Math.round(rewardCents / 20);

      // The last step settles whatever is still open.
      for (const nextStep of [...steps, { action: 'advanceClock', days: 40 }]) {
        await performStep(nextStep, fixtures);
        model.applyStep(nextStep);

        const approvedCount = model.count('approved');
        const heldSlotCount = model.isClosed ? model.count('inProgress', 'submitted') : slots - approvedCount;
        expect({
          chargedCents: sumAmounts(paymentGateway.charges),
          transferredCents: sumAmounts(paymentGateway.transfers),
          refundedCents: sumAmounts(paymentGateway.refunds),
          escrowCents: (await getOwnedProject(project)).statement.escrowCents,
          unbalancedCharges: (await verifyBalances(context)).unbalancedCharges,
        }).toEqual({
          chargedCents: slots * slotCents,
          transferredCents: approvedCount * rewardCents,
          refundedCents: (slots - approvedCount - heldSlotCount) * slotCents,
          escrowCents: heldSlotCount * slotCents,
          unbalancedCharges: [],
        });
      }
    }),
    { seed: 20270111, numRuns: 15 },
  );
});
