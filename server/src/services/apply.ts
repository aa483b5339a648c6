import { randomInt } from 'node:crypto';
import type { Application } from '../api/schemas/application.ts';
import { isUniqueViolation, type Database } from '../core/database.ts';
import { LIMITS } from '../domain/limits.ts';
import { getEffectiveProjectStatus } from '../domain/projectState.ts';
import { RefusalError, requireFound } from '../domain/refusal.ts';
import { countApplicationsByState } from '../repositories/applications.ts';
import { lockProject } from '../repositories/projects.ts';
import { findProjectView } from '../repositories/projectViews.ts';
import { reserveSlot, type SlotRequest } from '../repositories/slotReservation.ts';
import { getApplication } from './applications.ts';
import type { ServiceContext } from './context.ts';
import { requireEligibility } from './eligibility.ts';
import { closeLockedProject } from './projectClosure.ts';

type ApplyInput = Pick<SlotRequest, 'participant' | 'projectId' | 'consentAccepted'>;

// Has no characters that are easy to confuse, such as 0 and O.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_DIGITS = '23456789';

export async function applyToProject(context: ServiceContext, input: ApplyInput): Promise<Application> {
  const applicationId = await obtainApplicationId(context, input);
  return getApplication(context, { participantId: input.participant.id, applicationId });
}

async function obtainApplicationId(context: ServiceContext, input: ApplyInput): Promise<string> {
  const request = { ...input, participantCode: generateParticipantCode(), now: context.clock.getNow() };
  try {
    // One statement serves the common case. It leaves the last slot, because taking that closes the project.
    return (
      (await reserveSlot(context.database, request, 2)) ??
      (await findApplicationIdOrRefuse(context.database, request)) ??
      (await reserveSlotUnderLock(context.database, request))
    );
  } catch (error) {
    // A concurrent request took the same application, code or in-progress index. The next attempt sees it.
    if (isUniqueViolation(error)) return obtainApplicationId(context, input);
    throw error;
  }
}

function reserveSlotUnderLock(database: Database, request: SlotRequest): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const project = requireFound(await lockProject(transaction, request.projectId));
    const applicationId = await reserveSlot(transaction, request, 1);
    if (applicationId === undefined) {
      const existingId = await findApplicationIdOrRefuse(transaction, request);
      if (existingId === null) throw new RefusalError('TOO_MANY_IN_PROGRESS');
      return existingId;
    }

    if (project.slotsFilled + 1 === project.slots)
      await closeLockedProject(transaction, project, 'full', request.now);
    return applicationId;
  });
}

/** Returns the participant's existing application, refuses with the rule that fails, or returns null. */
async function findApplicationIdOrRefuse(database: Database, request: SlotRequest): Promise<string | null> {
  const { participant, projectId, consentAccepted, now } = request;
  const project = requireFound(await findProjectView(database, projectId, participant.id));
  if (project.applicationId !== null) return project.applicationId;

  if (project.providerId === participant.id) throw new RefusalError('OWN_PROJECT');
  if (project.slotsFilled === project.slots) throw new RefusalError('FULL');
  if (getEffectiveProjectStatus(project, now).state !== 'published') throw new RefusalError('CLOSED');
  await requireEligibility(database, projectId, participant, now);

  const { inProgress } = await countApplicationsByState(database, participant.id);
  if (inProgress >= LIMITS.inProgressApplicationCount) throw new RefusalError('TOO_MANY_IN_PROGRESS');
  if (project.consentText !== null && !consentAccepted) throw new RefusalError('CONSENT_REQUIRED');
  return null;
}

/** Alternates letters and digits, so that a spreadsheet reads no code as a number or a date. */
function generateParticipantCode(): string {
  return [CODE_LETTERS, CODE_DIGITS, CODE_LETTERS, CODE_DIGITS, CODE_LETTERS, CODE_LETTERS]
    .map((alphabet) => alphabet.charAt(randomInt(alphabet.length)))
    .join('');
}
