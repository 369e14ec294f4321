import { type QueryExecutorProvider, sql } from 'kysely'

export const up = async (database: QueryExecutorProvider): Promise<void> => {
  await sql`
    -- A total can exceed the range of integer.
    create domain baisa as numeric(13, 0) check (value >= 0);

    create table applications (
      id bigint generated always as identity primary key,
      user_id bigint not null references users,
      car_id bigint not null references cars,
      car jsonb not null,
      quote jsonb not null,
      full_name text,
      phone text,
      national_id_encrypted text,
      national_id_masked text,
      search_terms text[] not null,
      status text not null check (
        status in ('submitted', 'contacted', 'under_review', 'approved', 'rejected', 'cancelled', 'converted')
      ),
      reason text,
      cancelled_by_sale boolean not null default false,
      staff_note text,
      timeline jsonb not null,
      consent_at timestamptz not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create unique index applications_one_open on applications (car_id, user_id)
      where status in ('submitted', 'contacted', 'under_review', 'approved');
    create index applications_open_queue on applications (id)
      where status in ('submitted', 'contacted', 'under_review', 'approved');
    create index applications_by_user on applications (user_id, id);
    create index applications_by_status on applications (status, id);
    create unique index applications_one_holder on applications (car_id) where status in ('approved', 'converted');
    create index applications_search on applications using gin (array_to_tsvector(search_terms));

    create table national_id_reveals (
      application_id bigint not null references applications,
      staff_id bigint not null references users,
      revealed_at timestamptz not null
    );

    create table contracts (
      id bigint generated always as identity primary key,
      application_id bigint not null unique references applications,
      user_id bigint not null references users,
      start_date date not null,
      remaining baisa not null,
      next_due_date date,
      defaulted boolean not null default false
    );
    create index contracts_by_user on contracts (user_id, id);
    create index contracts_by_next_due_date on contracts (next_due_date);

    create table installments (
      id bigint generated always as identity,
      contract_id bigint not null references contracts,
      seq integer not null,
      due_date date not null,
      amount baisa not null check (amount > 0),
      paid baisa not null default 0 check (paid <= amount),
      paid_at timestamptz,
      last_reminder text not null default 'none' check (last_reminder in ('none', 'payment_upcoming', 'payment_late')),
      primary key (contract_id, seq)
    );
    create index installments_to_remind on installments (due_date)
      where paid_at is null and last_reminder <> 'payment_late';

    create table payments (
      id bigint generated always as identity primary key,
      contract_id bigint not null references contracts,
      amount baisa not null check (amount > 0),
      received_on date not null,
      reference text,
      recorded_by bigint not null references users,
      created_at timestamptz not null
    );
    create index payments_by_contract on payments (contract_id, id);

    create table payment_reversals (
      payment_id bigint primary key references payments,
      reason text,
      recorded_by bigint not null references users,
      created_at timestamptz not null
    );
  `.execute(database)
}
