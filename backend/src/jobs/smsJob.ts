import { TOGGLE_BY_NOTIFICATION_TYPE } from '@qist/contract'
import { renderNotification } from '@qist/i18n'
import { addCalendarDays, getMuscatDate, getMuscatInstant, getMuscatTime } from '@qist/rules'

import { enqueueJobs, type JobPayloads } from '@/adapters/jobQueue'
import { acquireAdvisoryLock } from '@/models/database'
import { countSmsSent, findNotification, markSmsSent, type NotificationRow } from '@/models/notificationModel'
import { getUser } from '@/models/userModel'
import { getToday, runInTransaction, type Services } from '@/services'

const WINDOW_START = '08:00'
const WINDOW_END = '21:00'
const DAILY_LIMIT = 5

const getSecondsUntilWindow = (now: Date): number => {
  const time = getMuscatTime(now)
  if (time >= WINDOW_START && time < WINDOW_END) {
    return 0
  }
  const date = addCalendarDays(getMuscatDate(now), time < WINDOW_START ? 0 : 1)
  return Math.ceil((getMuscatInstant(date, WINDOW_START).getTime() - now.getTime()) / 1000)
}

/** A failed send rolls back the sent mark, so that the job's retry sends it. */
const sendWithinDailyLimit = (services: Services, notification: NotificationRow): Promise<void> =>
  runInTransaction(services, async ({ database, clock, senders }) => {
    const user = await getUser(database, notification.userId)
    if (!senders.sms || !user.authId || !user.smsEnabled || !user[TOGGLE_BY_NOTIFICATION_TYPE[notification.type]]) {
      return
    }
    await acquireAdvisoryLock(database, `sms ${user.id}`)
    const today = getToday(clock)
    if ((await countSmsSent(database, user.id, today)) >= DAILY_LIMIT) {
      return
    }
    if (await markSmsSent(database, notification.id, today)) {
      const { title, body } = renderNotification(notification.message, user.language)
      await senders.sms({ to: user.authId, subject: title, text: `${title}\n${body}` })
    }
  })

export const deliverSms = async (services: Services, payload: JobPayloads['sms']): Promise<void> => {
  const delaySeconds = getSecondsUntilWindow(services.clock.now())
  if (delaySeconds > 0) {
    await enqueueJobs(services, 'sms', [payload], delaySeconds)
    return
  }
  const notification = await findNotification(services.database, payload.notificationId)
  if (notification) {
    await sendWithinDailyLimit(services, notification)
  }
}
