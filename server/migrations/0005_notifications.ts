import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type notification_type as enum (
      'applicationApproved', 'applicationRejected', 'applicationExpired', 'payoutPaid', 'payoutFailed',
      'payoutAccountNeeded', 'submissionReceived', 'projectClosed', 'refundIssued'
    );

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users,
      type notification_type not null,
      project_id uuid references projects on delete set null,
      application_id uuid references applications,
      project_title text not null,
      amount_cents integer not null,
      is_read boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on notifications (user_id, sequence_number);
    create index on notifications (user_id) where not is_read;
    create index on notifications (project_id);
  `.execute(database);
}
