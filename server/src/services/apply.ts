import { randomInt } from 'node:crypto';
import type { Application } from '../api/schemas/application.ts';
import { isUniqueViolation, type Database } from '../core/database.ts';
import { LIMITS } from '../domain/limits.ts';
import { getEffectiveProjectStatus } from '../domain/projectState.ts';
import { RefusalError, requireFound } from '../domain/refusal.ts';
import { countApplicationsByState } from '../repositories/applications.ts';
import { findApplyTarget, type ApplyTarget } from '../repositories/projectViews.ts';
import type { SlotRequest } from '../repositories/slotReservation.ts';
import { getApplication } from './applications.ts';
import type { ServiceContext } from './context.ts';
import { requireEligibility } from './eligibility.ts';
import type { SlotQueue } from './slotQueue.ts';

interface ApplyContext extends ServiceContext {
  slotQueue: SlotQueue;
}

type ApplyRequest = SlotRequest & { projectId: string };
type ApplyInput = Pick<ApplyRequest, 'participant' | 'projectId' | 'consentAccepted'>;

// Has no characters that are easy to confuse, such as 0 and O.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_DIGITS = '23456789';

export async function applyToProject(context: ApplyContext, input: ApplyInput): Promise<Application> {
  const request = { ...input, participantCode: generateParticipantCode(), now: context.clock.getNow() };
  const project = await requireAvailableProject(context.database, request);
  const participantId = input.participant.id;
  if (project.applicationId !== null)
    return getApplication(context, { participantId, applicationId: project.applicationId });

  try {
    const newApplicationId = await context.slotQueue.enqueueItem(project.id, request);
    if (newApplicationId !== null) return presentNewApplication(newApplicationId, request, project);
  } catch (error) {
    // A concurrent request took the same application, code or in-progress index. The next attempt sees it.
    if (isUniqueViolation(error)) return applyToProject(context, input);
    throw error;
  }

  const applicationId = await getApplicationIdOrRefuse(context.database, request);
  return getApplication(context, { participantId, applicationId });
}

/** Refuses unless the project has a slot open to the participant or holds their application already. */
async function requireAvailableProject(
  database: Database,
  { participant, projectId, now }: ApplyRequest,
): Promise<ApplyTarget> {
  const project = requireFound(await findApplyTarget(database, projectId, participant.id));
  if (project.applicationId !== null) return project;

  if (project.providerId === participant.id) throw new RefusalError('OWN_PROJECT');
  if (project.isFull) throw new RefusalError('FULL');
  if (getEffectiveProjectStatus(project, now).state !== 'published') throw new RefusalError('CLOSED');
  return project;
}

/** Explains a request that got no slot: a concurrent one created the application, or a rule fails. */
async function getApplicationIdOrRefuse(database: Database, request: ApplyRequest): Promise<string> {
  const { participant, projectId, consentAccepted, now } = request;
  const project = await requireAvailableProject(database, request);
  if (project.applicationId !== null) return project.applicationId;

  await requireEligibility(database, projectId, participant, now);
  const { inProgress } = await countApplicationsByState(database, participant.id);
  if (inProgress < LIMITS.inProgressApplicationCount && project.hasConsentText && !consentAccepted)
    throw new RefusalError('CONSENT_REQUIRED');
  // The limit is the only rule left, even if inProgress has dropped since the reservation.
  throw new RefusalError('TOO_MANY_IN_PROGRESS');
}

/** Saves reading the application back. The tasks cannot have changed, because publishing freezes them. */
function presentNewApplication(id: string, request: ApplyRequest, project: ApplyTarget): Application {
  return {
    id,
    projectId: project.id,
    participantId: request.participant.id,
    participantCode: request.participantCode,
    state: 'inProgress',
    startedAt: request.now,
    stateChangedAt: request.now,
    submittedAt: null,
    reviewedAt: null,
    autoApprovesAt: null,
    isAutoApproved: false,
    rejectReason: null,
    answeredCount: 0,
    payoutStatus: null,
    paidAt: null,
    project,
    tasks: project.tasks,
    answers: [],
  };
}

/** Alternates letters and digits, so that a spreadsheet reads no code as a number or a date. */
function generateParticipantCode(): string {
  return [CODE_LETTERS, CODE_DIGITS, CODE_LETTERS, CODE_DIGITS, CODE_LETTERS, CODE_LETTERS]
    .map((alphabet) => alphabet.charAt(randomInt(alphabet.length)))
    .join('');
}
