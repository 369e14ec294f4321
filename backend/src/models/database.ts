import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely'
import pg from 'pg'

import { getErrorCode, type Logger } from '@/config/logger'
import type { Tables } from '@/models/tables'

export type Database = Kysely<Tables>

// Node socket errors, and PostgreSQL's classes for connection failures and administrator shutdown.
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|57P|53300)/
// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/

export const isConnectionError = (error: unknown): boolean =>
  CONNECTION_ERROR_CODE.test(getErrorCode(error) ?? '') || CONNECTION_ERROR_MESSAGE.test(String(error))

export const createPool = (connectionString: string, logger: Logger): pg.Pool => {
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)
  types.setTypeParser(pg.types.builtins.DATE, String)
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000, application_name: 'qist' })

  // An unhandled `error` event ends the process. The pool emits it for idle clients only.
  const logDisconnect = (error: Error): void => {
    logger.warn('Database connection lost', { code: getErrorCode(error) })
  }
  pool.on('error', logDisconnect)
  pool.on('connect', (client) => client.on('error', logDisconnect))
  return pool
}

export const createDatabase = (pool: pg.Pool): Database =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })

/** Blocks other transactions that ask for `lockName` until the current one ends. */
export const acquireAdvisoryLock = async (transaction: Database, lockName: string): Promise<void> => {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction)
}

export const pingDatabase = async (database: Database): Promise<void> => {
  await sql`select 1`.execute(database)
}

export const rowCount = sql<number>`count(*)::integer`.as('count')
