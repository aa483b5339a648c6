import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type gender as enum ('female', 'male', 'nonbinary', 'undisclosed');
    create type payout_account_status as enum ('none', 'pending', 'active');
    create type condition_field as enum ('age', 'country', 'gender', 'language');

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique check (email = lower(email)),
      display_name text not null default '' check (char_length(display_name) <= 80),
      roles text[] not null default '{}' check (roles <@ '{participant,provider}'),
      birth_year integer check (birth_year >= 1900),
      country text check (country ~ '^[A-Z]{2}$'),
      gender gender,
      languages text[] not null default '{}',
      payout_account_id text unique,
      payout_status payout_account_status not null default 'none',
      push_enabled boolean not null default true,
      submission_email_enabled boolean not null default true,
      created_at timestamptz(3) not null,
      suspended_at timestamptz(3),
      deleted_at timestamptz(3),
      check ((email is null) = (deleted_at is not null)),
      check ((payout_account_id is null) = (payout_status = 'none'))
    );

    -- The latest change of each attribute. Entering an attribute for the first time is not a change.
    create table profile_changes (
      user_id uuid not null references users,
      field condition_field not null,
      changed_at timestamptz(3) not null,
      primary key (user_id, field)
    );

    create table sign_in_codes (
      id bigint generated always as identity primary key,
      email text not null,
      code_hash bytea not null,
      ip_address text not null,
      failed_attempt_count integer not null default 0,
      created_at timestamptz(3) not null,
      last_failed_at timestamptz(3),
      used_at timestamptz(3)
    );
    create index on sign_in_codes (email, id);
    create index on sign_in_codes (ip_address, created_at);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      user_id uuid not null references users,
      expires_at timestamptz(3) not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table push_tokens (
      token text primary key,
      session_id uuid not null unique references sessions on delete cascade
    );

    create table hidden_providers (
      user_id uuid not null references users,
      provider_id uuid not null references users,
      created_at timestamptz(3) not null,
      primary key (user_id, provider_id)
    );
  `.execute(database);
}
