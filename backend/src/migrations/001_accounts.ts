import { type QueryExecutorProvider, sql } from 'kysely'

export const up = async (database: QueryExecutorProvider): Promise<void> => {
  await sql`
    create table users (
      id bigint generated always as identity primary key,
      auth_id text unique,
      role text not null default 'customer' check (role in ('customer', 'staff')),
      full_name text,
      phone text,
      national_id_encrypted text,
      national_id_masked text,
      language text not null default 'ar' check (language in ('ar', 'en')),
      push_id text,
      notify_applications boolean not null default true,
      notify_payments boolean not null default true,
      notify_car_alerts boolean not null default true,
      notify_offers boolean not null default true,
      sms_enabled boolean not null default false,
      -- Kept on the user, so that deleting a review and posting again does not undo hiding.
      review_hidden boolean not null default false,
      deletion_requested_at timestamptz,
      purged_at timestamptz,
      -- True from a deletion request until no personal data remains.
      purge_pending boolean not null default false,
      receives_offers boolean generated always as (role = 'customer' and deletion_requested_at is null) stored
    );
    create index users_purge_queue on users (deletion_requested_at, id) where purge_pending;
    create index users_sms_enabled on users (id) where sms_enabled;
    create index users_push_id on users (push_id) where push_id is not null;

    create table sessions (
      token_hash text primary key,
      user_id bigint not null references users,
      expires_at timestamptz not null
    );
    create index sessions_user on sessions (user_id);

    create table sign_in_codes (
      recipient_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);

    create table idempotency_keys (
      user_id bigint not null references users,
      key text not null,
      request_hash text not null,
      response jsonb,
      primary key (user_id, key)
    );
    create index idempotency_keys_contract on idempotency_keys ((response ->> 'contractId'));
  `.execute(database)
}
