import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type charge_status as enum ('pending', 'actionRequired', 'succeeded', 'declined');
    create type payout_status as enum ('pending', 'paid', 'failed');
    create type refund_status as enum ('pending', 'refunded');
    create type payment_job as enum ('resolveCharge', 'refreshPayoutAccount', 'sendTransfer', 'sendRefund');

    -- The id is the idempotency key. project_id has no foreign key, because a charge outlives a deleted draft.
    create table charges (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      provider_id uuid not null references users,
      project_id uuid not null,
      project_revision integer not null,
      project_title text not null,
      amount_cents integer not null check (amount_cents > 0),
      status charge_status not null default 'pending',
      reference text unique,
      action_url text,
      created_at timestamptz(3) not null,
      check ((status = 'pending') = (reference is null))
    );
    create index on charges (project_id, project_revision, sequence_number);
    create unique index on charges (project_id, project_revision) where status in ('pending', 'actionRequired');

    alter table projects
      add funding_charge_id uuid unique references charges,
      add check ((state = 'draft') = (funding_charge_id is null));

    create table payouts (
      id uuid primary key default gen_random_uuid(),
      application_id uuid not null unique references applications,
      participant_id uuid not null references users,
      amount_cents integer not null check (amount_cents between 50 and 50000),
      fee_cents integer not null check (fee_cents >= 0),
      status payout_status not null default 'pending',
      idempotency_key uuid not null default gen_random_uuid(),
      transfer_ref text,
      created_at timestamptz(3) not null,
      paid_at timestamptz(3),
      check ((status = 'paid') = (paid_at is not null and transfer_ref is not null))
    );
    create index on payouts (participant_id, created_at, id) include (status, amount_cents);

    create table refunds (
      id uuid primary key default gen_random_uuid(),
      charge_id uuid not null references charges,
      amount_cents integer not null check (amount_cents > 0),
      status refund_status not null default 'pending',
      idempotency_key uuid not null default gen_random_uuid(),
      reference text,
      created_at timestamptz(3) not null,
      check ((status = 'refunded') = (reference is not null))
    );
    create index on refunds (charge_id);

    -- Calls to the payment service that have no final outcome yet. A scheduled job enqueues them again,
    -- which covers lost webhooks and jobs that a crashed worker still holds.
    create table open_payment_operations (
      job_name payment_job not null,
      subject_id uuid not null,
      check_count integer not null default 0,
      started_at timestamptz(3) not null,
      next_check_at timestamptz(3) not null,
      primary key (job_name, subject_id)
    );
    create index on open_payment_operations (next_check_at);
  `.execute(database);
}
