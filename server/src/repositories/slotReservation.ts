import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../core/database.ts';
import { addMilliseconds, DAY_MS } from '../domain/duration.ts';
import { LIMITS } from '../domain/limits.ts';
import type { Viewer } from '../domain/model.ts';
import { buildIsEligible } from './eligibility.ts';

const PROFILE_CHANGE_WINDOW_MS = 7 * DAY_MS;

export interface SlotRequest {
  participant: Omit<Viewer, 'sessionId'>;
  projectId: string;
  consentAccepted: boolean;
  participantCode: string;
  now: Date;
}

/**
 * Takes a slot and creates the application in one statement, which holds the project's lock for no
 * round trip. Returns undefined when any rule fails or fewer than `requiredFreeSlots` are free.
 * A unique violation must roll the statement back: ON CONFLICT DO NOTHING would keep the increment.
 */
export async function reserveSlot(
  database: Database,
  request: SlotRequest,
  requiredFreeSlots: number,
): Promise<string | undefined> {
  const { rows } = await buildSlotReservation(request, requiredFreeSlots).execute(database);
  return rows[0]?.id;
}

export function buildSlotReservation(
  { participant, projectId, consentAccepted, participantCode, now }: SlotRequest,
  requiredFreeSlots: number,
): RawBuilder<{ id: string }> {
  return sql`
    with free_index as (
      select min(candidate) as in_progress_index
      from generate_series(1, ${sql.lit(LIMITS.inProgressApplicationCount)}) as candidate
      where candidate not in (
        select in_progress_index from applications where participant_id = ${participant.id} and state = 'inProgress'
      )
    ), reserved as (
      update projects set slots_filled = slots_filled + 1
      where id = ${projectId}
        and state = 'published'
        and closes_at > ${now}
        and slots - slots_filled >= ${requiredFreeSlots}
        and provider_id <> ${participant.id}
        and (consent_text is null or ${consentAccepted})
        and ${buildIsEligible(participant, now)}
        and (select in_progress_index from free_index) is not null
        and not exists (select from applications where project_id = ${projectId} and participant_id = ${participant.id})
      returning id, provider_id, consent_text is not null as has_consent_text
    )
    insert into applications (
      project_id, provider_id, participant_id, participant_code, in_progress_index,
      started_at, state_changed_at, consented_at, is_profile_changed
    )
    select reserved.id, provider_id, ${participant.id}, ${participantCode}, in_progress_index,
      ${now}, ${now}, case when has_consent_text then ${now}::timestamptz end,
      exists (
        select from profile_changes join eligibility_conditions using (field)
        where user_id = ${participant.id} and project_id = reserved.id
          and changed_at > ${addMilliseconds(now, -PROFILE_CHANGE_WINDOW_MS)}
      )
    from reserved, free_index
    returning id
  `;
}
