import { type QueryExecutorProvider, sql } from 'kysely'

export const up = async (database: QueryExecutorProvider): Promise<void> => {
  await sql`
    create table makes (
      key text primary key,
      position integer generated always as identity,
      name text not null,
      name_ar text not null,
      aliases text[] not null default '{}'
    );

    create table models (
      id integer generated always as identity primary key,
      make_key text not null references makes,
      key text not null,
      name text not null,
      name_ar text not null,
      aliases text[] not null default '{}',
      unique (make_key, key)
    );

    -- The row with the highest id is in force.
    create table pricing_revisions (
      id integer generated always as identity primary key,
      settings jsonb not null,
      created_by bigint not null references users,
      created_at timestamptz not null
    );

    create table photos (url text primary key);

    -- Amounts are in baisa.
    create table cars (
      id bigint generated always as identity primary key,
      model_id integer not null references models,
      make_key text not null,
      make text not null,
      make_ar text not null,
      model_key text not null,
      model text not null,
      model_ar text not null,
      year integer not null,
      mileage_km integer not null,
      fuel text not null check (fuel in ('petrol', 'diesel', 'hybrid', 'electric')),
      transmission text not null check (transmission in ('automatic', 'manual')),
      color text not null,
      price integer not null check (price > 0),
      registration_fee integer not null check (registration_fee >= 0),
      delivery_fee integer not null check (delivery_fee >= 0),
      roadside_assistance integer not null check (roadside_assistance >= 0),
      total integer generated always as (price + registration_fee + delivery_fee + roadside_assistance) stored,
      photo_urls jsonb not null,
      status text not null check (status in ('draft', 'available', 'reserved', 'sold')),
      was_published boolean not null,
      created_at timestamptz not null
    );
    create index cars_by_status on cars (status, id);
    create index cars_by_model on cars (model_id, status, id);
    create index cars_by_price on cars (price, id) include (year, fuel, transmission) where status = 'available';
    create index cars_by_year on cars (year, id) include (price, fuel, transmission) where status = 'available';
    create index cars_by_mileage on cars (mileage_km, id) where status = 'available';
    create index cars_by_total on cars (total) where status = 'available';
    create index cars_by_name on cars (make_key, model_key, year)
      include (price, total, fuel, transmission) where status = 'available';
  `.execute(database)
}
