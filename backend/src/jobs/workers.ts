import type { JobPayloads } from '@/adapters/jobQueue'
import { toLogFields } from '@/config/logger'
import { sendReminders } from '@/jobs/reminderJob'
import { deliverSms } from '@/jobs/smsJob'
import { deliverOffer } from '@/models/offerModel'
import { deleteExpiredCredentials } from '@/models/sessionModel'
import type { Services } from '@/services'

const registerWorker = async <Name extends keyof JobPayloads>(
  { jobQueue, logger }: Services,
  name: Name,
  runJob: (payload: JobPayloads[Name]) => Promise<void>,
): Promise<void> => {
  await jobQueue.work<JobPayloads[Name]>(name, { batchSize: 20, pollingIntervalSeconds: 0.5 }, async (jobs) => {
    for (const job of jobs) {
      // A thrown error would fail the whole batch.
      await runJob(job.data).catch(async (error: unknown) => {
        logger.error('Job failed', { queue: name, jobId: job.id, ...toLogFields(error) })
        await jobQueue.fail(name, job.id)
      })
    }
  })
}

export const startWorkers = async (services: Services): Promise<void> => {
  const { database, clock, jobQueue } = services
  await registerWorker(services, 'sms', (payload) => deliverSms(services, payload))
  await registerWorker(services, 'offer', ({ offerId }) => deliverOffer(database, offerId, clock.now()))
  await registerWorker(services, 'hourly', async () => {
    await sendReminders(services)
    await deleteExpiredCredentials(database, clock.now())
  })
  await jobQueue.schedule('hourly', '0 * * * *', {}, { tz: 'Asia/Muscat' })
  // pg-boss skips ticks that fall within downtime.
  await sendReminders(services)
}
