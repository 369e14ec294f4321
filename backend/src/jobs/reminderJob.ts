import { sendNotifications } from '@/controllers/shared/notifications'
import { buildReminderSource } from '@/models/contractModel'
import { acquireAdvisoryLock } from '@/models/database'
import { getToday, runInTransaction, type Services } from '@/services'

export const sendReminders = (services: Services): Promise<void> =>
  runInTransaction(services, async (scope) => {
    // Two servers running at once could split one contract's late rows into two notices.
    await acquireAdvisoryLock(scope.database, 'reminders')
    await sendNotifications(scope, buildReminderSource(getToday(scope.clock)))
  })
