import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type project_category as enum ('industry', 'academic');
    create type project_state as enum ('draft', 'published', 'closed');
    create type funding_status as enum ('unfunded', 'funded', 'refunded');
    create type close_reason as enum ('provider', 'deadline', 'full', 'takedown');
    create type condition_operator as enum ('gte', 'lte', 'in', 'notIn');
    create type condition_status as enum ('met', 'unmet', 'missing');
    create type task_type as enum ('singleChoice', 'multiChoice', 'shortText', 'longText', 'rating', 'number');
    create type report_reason as enum ('personalData', 'misleading', 'offensive', 'scam', 'other');

    -- Free space in each page lets PostgreSQL update the counters without touching any index.
    create table projects (
      id uuid primary key default gen_random_uuid(),
      provider_id uuid not null references users,
      title text not null check (char_length(title) between 5 and 120),
      description text not null check (char_length(description) <= 4000),
      consent_text text check (char_length(consent_text) between 1 and 4000),
      category project_category not null,
      reward_cents integer not null check (reward_cents between 50 and 50000),
      fee_cents integer not null check (fee_cents >= 0),
      est_minutes integer not null check (est_minutes between 1 and 600),
      hourly_rate_cents integer not null generated always as (round(reward_cents * 60.0 / est_minutes)) stored,
      slots integer not null check (slots between 1 and 1000),
      slots_filled integer not null default 0,
      submitted_count integer not null default 0 check (submitted_count >= 0),
      approved_count integer not null default 0 check (approved_count >= 0),
      rejected_count integer not null default 0 check (rejected_count >= 0),
      task_count integer not null check (task_count between 0 and 100),
      deadline date not null,
      time_zone text not null,
      closes_at timestamptz(3) not null,
      revision integer not null default 1,
      creation_key text,
      state project_state not null default 'draft',
      close_reason close_reason,
      funding_status funding_status not null default 'unfunded',
      funded_cents integer not null default 0,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      published_at timestamptz(3),
      check (slots_filled between submitted_count + approved_count + rejected_count and slots),
      check ((state = 'closed') = (close_reason is not null)),
      check ((state = 'draft') = (funding_status = 'unfunded')),
      check ((state = 'draft') = (published_at is null)),
      check (state = 'draft' or (task_count >= 1 and funded_cents = (reward_cents + fee_cents) * slots))
    ) with (fillfactor = 85);
    create unique index on projects (provider_id, creation_key) where creation_key is not null;
    create index on projects (provider_id, created_at, id);
    create index on projects (provider_id, state, created_at, id);

    create table eligibility_conditions (
      id uuid primary key default gen_random_uuid(),
      project_id uuid not null references projects on delete cascade,
      "order" integer not null check ("order" between 0 and 19),
      field condition_field not null,
      operator condition_operator not null,
      value text[] not null check (cardinality(value) >= 1),
      -- A search reads the conditions from this index alone.
      unique (project_id, "order") include (field, operator, value),
      check ((field = 'age') = (operator in ('gte', 'lte'))),
      check (field <> 'age' or (cardinality(value) = 1 and value[1] ~ '^[0-9]+$'))
    );

    -- The eligibility rule. The badge, filter, project detail, Apply, Submit and audience estimate call it.
    create function evaluate_eligibility_condition(
      field condition_field, operator condition_operator, value text[],
      age integer, country text, gender text, languages text[]
    ) returns condition_status language sql immutable parallel safe
    return case (
      case field
        when 'age' then case operator when 'gte' then age >= value[1]::integer else age <= value[1]::integer end
        when 'country' then (country = any (value)) = (operator = 'in')
        when 'gender' then (gender = any (value)) = (operator = 'in')
        when 'language' then (nullif(languages, '{}') && value) = (operator = 'in')
      end
    ) when true then 'met'::condition_status when false then 'unmet' else 'missing' end;

    create table tasks (
      id uuid primary key default gen_random_uuid(),
      project_id uuid not null references projects on delete cascade,
      "order" integer not null check ("order" between 0 and 99),
      type task_type not null,
      prompt text not null check (char_length(prompt) between 1 and 500),
      options text[] not null,
      required boolean not null,
      min double precision,
      max double precision check (max >= min),
      unique (project_id, "order"),
      check (
        case when type in ('singleChoice', 'multiChoice') then cardinality(options) between 2 and 50
        else cardinality(options) = 0 end
      )
    );

    create table reports (
      id uuid primary key default gen_random_uuid(),
      project_id uuid not null references projects,
      reporter_id uuid not null references users,
      reason report_reason not null,
      details text not null check (char_length(details) <= 1000),
      created_at timestamptz(3) not null,
      unique (project_id, reporter_id)
    );
  `.execute(database);
}
