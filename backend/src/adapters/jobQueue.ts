import { CompiledQuery } from 'kysely'
import PgBoss from 'pg-boss'

import { type Logger, toLogFields } from '@/config/logger'
import type { Database } from '@/models/database'

export interface JobPayloads {
  sms: { notificationId: string }
  offer: { offerId: string }
  hourly: Record<string, never>
}

type QueueName = keyof JobPayloads

const QUEUE_NAMES: QueueName[] = ['sms', 'offer', 'hourly']

export const startJobQueue = async (connectionString: string, logger: Logger): Promise<PgBoss> => {
  const jobQueue = new PgBoss({ connectionString, max: 2 })
  jobQueue.on('error', (error) => logger.error('Job queue error', toLogFields(error)))
  await jobQueue.start()
  for (const name of QUEUE_NAMES) {
    await jobQueue.createQueue(name, { name, retryLimit: 10, retryDelay: 5, retryBackoff: true, expireInSeconds: 300 })
  }
  return jobQueue
}

/** Writes through `database`, so the jobs commit or roll back with the caller's transaction. */
export const enqueueJobs = async <Name extends QueueName>(
  { jobQueue, database }: { jobQueue: PgBoss; database: Database },
  name: Name,
  payloads: JobPayloads[Name][],
  delaySeconds = 0,
): Promise<void> => {
  if (payloads.length === 0) {
    return
  }
  await jobQueue.insert(
    payloads.map((data) => ({ name, data, startAfter: `${delaySeconds} seconds` })),
    { db: { executeSql: (text, values) => database.executeQuery(CompiledQuery.raw(text, values)) } },
  )
}
