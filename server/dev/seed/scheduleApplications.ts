import type { User } from '../../src/api/schemas/account.ts';
import type { Application } from '../../src/api/schemas/application.ts';
import { DAY_MS, MINUTE_MS } from '../../src/domain/duration.ts';
import type { OwnedProjectKey, SubmissionKey } from '../../src/domain/model.ts';
import { RefusalError } from '../../src/domain/refusal.ts';
import { applyToProject } from '../../src/services/apply.ts';
import { approveApplication } from '../../src/services/approval.ts';
import { saveDraftAnswers } from '../../src/services/draftAnswers.ts';
import { updateProfile } from '../../src/services/profile.ts';
import { rejectApplication } from '../../src/services/rejection.ts';
import { createSlotQueue } from '../../src/services/slotQueue.ts';
import { submitApplication } from '../../src/services/submit.ts';
import { withdrawApplication } from '../../src/services/withdraw.ts';
import { planApplications } from './planApplications.ts';
import { getSeededUser, type SeedContext } from './SeedContext.ts';
import type { SeedApplication, SeedProject } from './seedModel.ts';
import { sendPendingPayments } from './sendPendingPayments.ts';

const DEFAULT_REJECT_REASON = 'Several answers contradict each other.';
const DRAFT_ANSWER_SHARE = 0.6;

export function scheduleApplications(context: SeedContext, key: OwnedProjectKey, project: SeedProject): void {
  const candidates = context.random.shuffleItems(context.generatedParticipants);

  for (const plan of planApplications(context.random, project)) {
    context.clock.addStep(plan.startedDaysAgo, async () => {
      const applicants = plan.email ? [getSeededUser(context, plan.email)] : candidates;
      const application = await applyAsFirstEligible(context, key.projectId, applicants, plan);
      scheduleCompletion(context, key.providerId, project, plan, application);
    });
  }
}

/** Removes from `candidates` everyone it tries, so that nobody applies twice. */
async function applyAsFirstEligible(
  context: SeedContext,
  projectId: string,
  candidates: User[],
  plan: SeedApplication,
): Promise<Application> {
  const applyContext = { ...context, slotQueue: createSlotQueue(context) };
  for (let candidate = candidates.pop(); candidate; candidate = candidates.pop()) {
    const participant = plan.isProfileChanged
      ? await updateProfile(context, candidate.id, { birthYear: Number(candidate.birthYear) + 1 })
      : candidate;
    try {
      return await applyToProject(applyContext, { participant, projectId, consentAccepted: true });
    } catch (error) {
      if (!(error instanceof RefusalError && error.code === 'NOT_ELIGIBLE')) throw error;
    }
  }
  throw new Error(`No eligible participant is left: projectId=${projectId}`);
}

function scheduleCompletion(
  context: SeedContext,
  providerId: string,
  project: SeedProject,
  plan: SeedApplication,
  { id: applicationId, participantId, tasks }: Application,
): void {
  const { clock, random } = context;
  const key = { participantId, applicationId };
  const answers = tasks.map(({ id, order }) => ({
    taskId: id,
    value: project.tasks[order]?.createAnswer(random) ?? null,
    revision: 1,
  }));
  const minutesTaken = project.estMinutes * (plan.isFast ? 0.15 : random.getCenteredNumber(0.55, 1.45));
  const finishedDaysAgo = plan.startedDaysAgo - (minutesTaken * MINUTE_MS) / DAY_MS;

  if (plan.outcome === 'withdrawn') {
    clock.addStep(finishedDaysAgo, () => withdrawApplication(context, key));
  } else if (plan.outcome === 'inProgress') {
    const draftAnswers = answers.slice(0, Math.floor(answers.length * DRAFT_ANSWER_SHARE));
    clock.addStep(finishedDaysAgo, () => saveDraftAnswers(context, key, draftAnswers));
  } else {
    clock.addStep(finishedDaysAgo, () => submitApplication(context, key, answers));
    if (plan.outcome === 'submitted') return;
    const reviewDelayDays = Math.min(random.getNumber(0.3, 1.8), finishedDaysAgo * 0.8);
    clock.addStep(finishedDaysAgo - reviewDelayDays, () =>
      reviewSubmission(context, { providerId, applicationId }, plan),
    );
  }
}

async function reviewSubmission(
  context: SeedContext,
  key: SubmissionKey,
  plan: SeedApplication,
): Promise<void> {
  if (plan.outcome === 'rejected')
    await rejectApplication(context, key, plan.rejectReason ?? DEFAULT_REJECT_REASON);
  else await approveApplication(context, key);

  context.paymentFaults.setRates({ failTransfer: plan.outcome === 'payoutFailed' ? 1 : 0 });
  await sendPendingPayments(context);
  context.paymentFaults.setRates({});
}
