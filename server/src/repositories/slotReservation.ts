import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../core/database.ts';
import { addMilliseconds, DAY_MS } from '../domain/duration.ts';
import { LIMITS } from '../domain/limits.ts';
import type { Viewer } from '../domain/model.ts';
import { calculateAge } from '../domain/profile.ts';
import { buildIsEligible } from './eligibility.ts';

const PROFILE_CHANGE_WINDOW_MS = 7 * DAY_MS;

export interface SlotRequest {
  participant: Omit<Viewer, 'sessionId'>;
  consentAccepted: boolean;
  participantCode: string;
  now: Date;
}

/** The new application's id, or null when the request got no slot. */
export type SlotResult = string | null;

interface SlotReservation {
  projectId: string;
  requests: SlotRequest[];
  /** No request gets a slot unless this many stay free afterwards. */
  minFreeSlotCount: number;
}

/**
 * Takes the slots and creates the applications in one statement, which holds the project's lock for no
 * round trip. Skips each request that fails a rule, and returns the results in the order of the requests.
 * A unique violation must roll the statement back: ON CONFLICT DO NOTHING would keep the increment.
 */
export async function reserveSlots(database: Database, reservation: SlotReservation): Promise<SlotResult[]> {
  const { rows } = await buildSlotReservation(reservation).execute(database);
  return reservation.requests.map(
    ({ participant, participantCode }) =>
      rows.find((row) => row.participantId === participant.id && row.participantCode === participantCode)
        ?.id ?? null,
  );
}

export function buildSlotReservation({
  projectId,
  requests,
  minFreeSlotCount,
}: SlotReservation): RawBuilder<{ id: string; participantId: string; participantCode: string }> {
  // The scalar subquery on applications stays an index lookup, where NOT EXISTS could scan all of the project's rows.
  // Inserting in participant order keeps the statements of two projects from deadlocking on the in-progress index.
  return sql`
    with admitted as (
      select distinct on (applicant_id) requests.*, in_progress_index
      from json_to_recordset(${JSON.stringify(requests.map(buildRequestRecord))}) as requests (
        applicant_id uuid, participant_code text, has_consented boolean, applied_at timestamptz,
        profile_window_start timestamptz, age integer, country text, gender text, languages text[]
      ), projects, lateral (
        select min(candidate) as in_progress_index
        from generate_series(1, ${sql.lit(LIMITS.inProgressApplicationCount)}) as candidate
        where candidate not in (
          select in_progress_index from applications where participant_id = applicant_id and state = 'inProgress'
        )
      ) as free_index
      where projects.id = ${projectId}
        and closes_at > applied_at
        and provider_id <> applicant_id
        and (consent_text is null or has_consented)
        and ${buildIsEligible(sql`age, country, gender, languages`)}
        and in_progress_index is not null
        and (select id from applications where project_id = projects.id and participant_id = applicant_id) is null
    ), reserved as (
      update projects set slots_filled = slots_filled + admitted_count
      from (select count(*) from admitted) as totals (admitted_count)
      where id = ${projectId}
        and state = 'published'
        and slots - slots_filled - admitted_count >= ${minFreeSlotCount}
        and admitted_count > 0
      returning id, provider_id, consent_text is not null as has_consent_text
    )
    insert into applications (
      project_id, provider_id, participant_id, participant_code, in_progress_index,
      started_at, state_changed_at, consented_at, is_profile_changed
    )
    select reserved.id, provider_id, applicant_id, participant_code, in_progress_index,
      applied_at, applied_at, case when has_consent_text then applied_at end,
      exists (
        select from profile_changes join eligibility_conditions using (field)
        where user_id = applicant_id and project_id = reserved.id and changed_at > profile_window_start
      )
    from reserved, admitted
    order by applicant_id
    returning id, participant_id, participant_code
  `;
}

function buildRequestRecord({ participant, consentAccepted, participantCode, now }: SlotRequest): object {
  return {
    applicant_id: participant.id,
    participant_code: participantCode,
    has_consented: consentAccepted,
    applied_at: now,
    profile_window_start: addMilliseconds(now, -PROFILE_CHANGE_WINDOW_MS),
    age: calculateAge(participant.birthYear, now),
    country: participant.country,
    gender: participant.gender,
    languages: participant.languages,
  };
}
