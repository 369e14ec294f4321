import { type QueryExecutorProvider, sql } from 'kysely'

export const up = async (database: QueryExecutorProvider): Promise<void> => {
  await sql`
    create table favorites (
      id bigint generated always as identity,
      user_id bigint not null references users,
      car_id bigint not null references cars,
      created_at timestamptz not null,
      primary key (user_id, car_id)
    );

    create table alerts (
      id bigint generated always as identity primary key,
      user_id bigint not null references users,
      make_key text,
      model_key text,
      year_from integer,
      year_to integer,
      max_price integer,
      fuel text,
      -- The same criteria with display names. A notification copies it.
      criteria jsonb not null,
      active boolean not null,
      created_at timestamptz not null,
      unique nulls not distinct (user_id, make_key, model_key, year_from, year_to, max_price, fuel)
    );
    create index alerts_by_name on alerts (make_key, model_key) where active;

    -- No foreign keys: an alert deleted while a car is being published must not fail the publishing.
    create table alert_matches (alert_id bigint, car_id bigint, primary key (alert_id, car_id));

    create table notifications (
      id bigint generated always as identity primary key,
      -- No foreign key: user rows are never deleted, and the check would double the cost of a mass insert.
      user_id bigint not null,
      type text not null check (type in ('application', 'payment_upcoming', 'payment_late', 'offer', 'car_alert')),
      message jsonb not null,
      target_route text not null,
      read boolean not null default false,
      sms_sent_on date,
      created_at timestamptz not null
    );
    create index notifications_by_user on notifications (user_id, id);
    create index notifications_unread on notifications (user_id) where not read;
    create index notifications_sms_sent on notifications (user_id, sms_sent_on) where sms_sent_on is not null;

    create table offers (
      id bigint generated always as identity primary key,
      message jsonb not null,
      target_route text not null,
      created_by bigint not null references users,
      delivered boolean not null default false
    );

    -- One row, so that reading the audience size does not scan the users.
    create table offer_audience (count integer not null);
    insert into offer_audience values (0);

    create function count_inserted_users() returns trigger language plpgsql as $$
    begin
      update offer_audience set count = count + (select count(*) from inserted_users where receives_offers)
      where exists (select from inserted_users);
      return null;
    end
    $$;
    create trigger users_join_audience after insert on users referencing new table as inserted_users
      for each statement execute function count_inserted_users();

    create function count_updated_user() returns trigger language plpgsql as $$
    begin
      update offer_audience set count = count + case when new.receives_offers then 1 else -1 end;
      return null;
    end
    $$;
    create trigger users_change_audience after update on users
      for each row when (old.receives_offers <> new.receives_offers) execute function count_updated_user();

    create table reviews (
      id bigint generated always as identity primary key,
      user_id bigint not null unique references users,
      rating integer not null check (rating between 1 and 5),
      text text not null,
      hidden boolean not null,
      created_at timestamptz not null
    );

    -- One row, so that reading the average does not scan the reviews.
    create table review_totals (review_count integer not null, rating_sum integer not null);
    insert into review_totals values (0, 0);

    create function update_review_totals() returns trigger language plpgsql as $$
    begin
      if tg_op <> 'INSERT' and not old.hidden then
        update review_totals set review_count = review_count - 1, rating_sum = rating_sum - old.rating;
      end if;
      if tg_op <> 'DELETE' and not new.hidden then
        update review_totals set review_count = review_count + 1, rating_sum = rating_sum + new.rating;
      end if;
      return null;
    end
    $$;
    create trigger reviews_update_totals after insert or update or delete on reviews
      for each row execute function update_review_totals();
  `.execute(database)
}
