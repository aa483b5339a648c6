import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A participant's list sorts by this type in descending order.
    create type application_state as enum (
      'withdrawn', 'expired', 'approved', 'rejected', 'submitted', 'inProgress'
    );

    create table applications (
      id uuid primary key default gen_random_uuid(),
      project_id uuid not null references projects,
      participant_id uuid not null references users,
      -- Copied from the project, so that one index serves a provider's whole queue.
      provider_id uuid not null check (provider_id <> participant_id),
      participant_code text not null,
      -- Unique among a participant's in-progress applications, which limits them to 10 without a lock.
      in_progress_index integer not null check (in_progress_index between 1 and 10),
      state application_state not null default 'inProgress',
      is_profile_changed boolean not null,
      is_auto_approved boolean not null default false,
      attributes jsonb not null default '{}',
      reject_reason text check (char_length(reject_reason) between 1 and 1000),
      consented_at timestamptz(3),
      started_at timestamptz(3) not null,
      state_changed_at timestamptz(3) not null,
      submitted_at timestamptz(3),
      reviewed_at timestamptz(3),
      unique (project_id, participant_id),
      unique (project_id, participant_code),
      check ((state in ('submitted', 'approved', 'rejected')) = (submitted_at is not null)),
      check ((state in ('approved', 'rejected')) = (reviewed_at is not null)),
      check ((state = 'rejected') = (reject_reason is not null))
    );
    create unique index on applications (participant_id, in_progress_index) where state = 'inProgress';
    create index on applications (participant_id, state, state_changed_at, id);
    create index on applications (project_id, state, submitted_at, id);
    create index on applications (provider_id, submitted_at, id) where state = 'submitted';
    create index on applications (submitted_at) where state = 'submitted';
    create index on applications (provider_id, reviewed_at) where reviewed_at is not null;

    -- A cleared draft answer keeps its row, so that a late write with a lower revision cannot restore it.
    create table answers (
      id uuid primary key default gen_random_uuid(),
      application_id uuid not null references applications,
      task_id uuid not null references tasks,
      value jsonb check (jsonb_typeof(value) in ('string', 'number', 'array')),
      revision bigint not null,
      unique (application_id, task_id)
    );
    create index on answers (task_id);
  `.execute(database);
}
