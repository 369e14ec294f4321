import { getMuscatDate, type IsoDate } from '@qist/rules'
import type PgBoss from 'pg-boss'

import type { DataKey } from '@/adapters/dataKey'
import type { PhotoStore } from '@/adapters/photoStore'
import type { RateLimiters } from '@/adapters/rateLimiter'
import type { Senders } from '@/adapters/sender'
import type { Logger } from '@/config/logger'
import type { Database } from '@/models/database'
import type { ReferenceLoader } from '@/models/referenceCache'

export interface Clock {
  now: () => Date
}

export const systemClock: Clock = { now: () => new Date() }

export const getToday = (clock: Clock): IsoDate => getMuscatDate(clock.now())

/** What an entry point hands in. */
export interface Adapters {
  clock: Clock
  dataKey: DataKey
  logger: Logger
  photoStore: PhotoStore
  senders: Senders
}

export interface Services extends Adapters {
  database: Database
  jobQueue: PgBoss
  rateLimiters: RateLimiters
  loadReferenceData: ReferenceLoader
}

/** Runs `operation` with `database` replaced by a transaction. Joins the current transaction if there is one. */
export const runInTransaction = <Scope extends Services, Result>(
  scope: Scope,
  operation: (scope: Scope) => Promise<Result>,
): Promise<Result> =>
  scope.database.isTransaction
    ? operation(scope)
    : scope.database.transaction().execute((database) => operation({ ...scope, database }))

/** Runs several reads against one snapshot of the database. */
export const runInSnapshot = <Result>(
  services: Services,
  operation: (scope: Services) => Promise<Result>,
): Promise<Result> =>
  services.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((database) => operation({ ...services, database }))
