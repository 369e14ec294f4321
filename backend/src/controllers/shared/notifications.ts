import { enqueueJobs } from '@/adapters/jobQueue'
import { insertNotifications, type NotificationSource } from '@/models/notificationModel'
import type { Services } from '@/services'

/** Fills the inboxes and, in the same transaction, queues an SMS for each user who asked for them. */
export const sendNotifications = async (
  scope: Services,
  source: NotificationSource,
  { allowSms } = { allowSms: true },
): Promise<void> => {
  const smsPayloads = await insertNotifications(scope.database, source, scope.clock.now())
  if (allowSms && scope.senders.sms) {
    await enqueueJobs(scope, 'sms', smsPayloads)
  }
}
