import { createDatabaseIfMissing, getDatabaseName, runQuery } from './postgres'

const listTableNames = async (databaseUrl: string): Promise<string[]> => {
  const rows = await runQuery<{ tablename: string }>(
    databaseUrl,
    `select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  )
  return rows.map(({ tablename }) => tablename)
}

/** Claims an empty database with a `dev_seed` table, and refuses any other database that has tables. */
export const prepareDevDatabase = async (databaseUrl: string): Promise<{ isSeeded: boolean }> => {
  await createDatabaseIfMissing(databaseUrl)
  const tableNames = await listTableNames(databaseUrl)
  if (tableNames.includes('dev_seed')) {
    if ((await runQuery(databaseUrl, 'select from dev_seed')).length > 0) {
      return { isSeeded: true }
    }
    // An interrupted seed left partial demo data.
    await runQuery(databaseUrl, 'drop schema if exists public, pgboss cascade; create schema public')
  } else if (tableNames.length > 0) {
    throw new Error(
      `Database "${getDatabaseName(databaseUrl)}" holds data that \`npm run dev\` did not seed. Set DATABASE_URL to an empty or new database.`,
    )
  }
  await runQuery(databaseUrl, 'create table dev_seed (completed_at timestamptz not null)')
  return { isSeeded: false }
}

export const markSeeded = async (databaseUrl: string): Promise<void> => {
  await runQuery(databaseUrl, 'insert into dev_seed values (now())')
}
