import assert from 'node:assert/strict'

import { CompiledQuery } from 'kysely'

import type { Database } from '@/models/database'

/** Adds `value` to the query's parameters and returns its placeholder, such as `$1`. */
export type BindParameter = (value: unknown) => string

/**
 * Runs SQL text that returns one row. Every value must go through `bindParameter`.
 * Only the car list and the inbox use this: there, composing Kysely's syntax tree is a sixth of a request.
 */
export const fetchRowByText = async <Row>(
  database: Database,
  buildText: (bindParameter: BindParameter) => string,
): Promise<Row> => {
  const parameters: unknown[] = []
  const text = buildText((value) => `$${parameters.push(value)}`)
  const [row] = (await database.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows
  assert(row, 'query returned no row')
  return row
}

/** Formats a timestamp column as `Date.prototype.toISOString` does. */
export const toIsoTimestampSql = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
