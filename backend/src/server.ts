import { once } from 'node:events'
import { type AddressInfo, isIPv6 } from 'node:net'

import { getKeyId } from '@/adapters/dataKey'
import { startJobQueue } from '@/adapters/jobQueue'
import { createRateLimiters } from '@/adapters/rateLimiter'
import { createApp, type HttpOptions } from '@/app'
import { closeHttpServer, createHttpServer, type TlsCredentials } from '@/httpServer'
import { startWorkers } from '@/jobs/workers'
import { migrateDatabase } from '@/migrations'
import { findEncryptedSample } from '@/models/applicationModel'
import { acquireAdvisoryLock, createDatabase, createPool } from '@/models/database'
import { createReferenceLoader } from '@/models/referenceCache'
import type { Adapters, Services } from '@/services'

export interface ServerOptions extends HttpOptions {
  databaseUrl: string
  host: string
  port: number
  tls?: TlsCredentials
}

export interface RunningServer {
  url: string
  services: Services
  /** Finishes requests and jobs in progress, then closes the database connections. */
  stop: () => Promise<void>
}

const SHUTDOWN_TIMEOUT_MS = 10_000

const createServices = async (adapters: Adapters, databaseUrl: string): Promise<Services> => {
  const { logger, dataKey } = adapters
  const pool = createPool(databaseUrl, logger)
  const database = createDatabase(pool)
  await migrateDatabase(database)

  const sample = await findEncryptedSample(database)
  if (sample && getKeyId(sample) !== dataKey.id) {
    throw new Error(`DATA_KEY has id ${dataKey.id}, but this database is encrypted with key id ${getKeyId(sample)}`)
  }

  // Servers that create the queues at the same moment would deadlock.
  const jobQueue = await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'job queue setup')
    return startJobQueue(databaseUrl, logger)
  })
  const rateLimiters = createRateLimiters(pool, dataKey)
  return { ...adapters, database, jobQueue, rateLimiters, loadReferenceData: createReferenceLoader() }
}

/** Migrates the database, starts the job workers and listens. */
export const startServer = async (adapters: Adapters, options: ServerOptions): Promise<RunningServer> => {
  const { host, tls } = options
  const services = await createServices(adapters, options.databaseUrl)
  await startWorkers(services)

  const server = createHttpServer(createApp(services, options), tls)
  await once(server.listen(options.port, host), 'listening')
  const { port } = server.address() as AddressInfo

  return {
    url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    services,
    stop: async () => {
      await closeHttpServer(server, SHUTDOWN_TIMEOUT_MS)
      await services.jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS })
      await services.database.destroy()
    },
  }
}
