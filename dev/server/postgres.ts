import { randomBytes } from 'node:crypto'
import { userInfo } from 'node:os'

import pg from 'pg'

export interface TemporaryDatabase {
  url: string
  drop: () => Promise<void>
}

const DEV_DATABASE_NAME = 'qist_dev'

export const getDevDatabaseUrl = (): string =>
  process.env.DATABASE_URL ||
  `postgresql://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/${DEV_DATABASE_NAME}`

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = new URL(databaseUrl)
  url.pathname = `/${name}`
  return url.href
}

export const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1))

export const runQuery = async <Row extends object>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> => {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error instanceof pg.DatabaseError ? error.message : (error.code ?? error.message)
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause}): start it, or set DATABASE_URL to postgresql://user:password@host:5432/${DEV_DATABASE_NAME}.`,
    )
  })
  try {
    return (await client.query<Row>(text, values)).rows
  } finally {
    await client.end()
  }
}

export const createDatabaseIfMissing = async (databaseUrl: string): Promise<void> => {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres')
  const name = getDatabaseName(databaseUrl)
  const existing = await runQuery(maintenanceUrl, 'select from pg_database where datname = $1', [name])
  if (existing.length === 0) {
    await runQuery(maintenanceUrl, `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`)
  }
}

/** Creates an empty database on the server of DATABASE_URL. The database that the URL names is not touched. */
export const createTemporaryDatabase = async (): Promise<TemporaryDatabase> => {
  const name = `qist_test_${randomBytes(6).toString('hex')}`
  const url = replaceDatabaseName(getDevDatabaseUrl(), name)
  await createDatabaseIfMissing(url)
  return {
    url,
    drop: async () => {
      await runQuery(replaceDatabaseName(url, 'postgres'), `drop database ${name} with (force)`)
    },
  }
}
