import {
  type ContractDetail,
  decodeInstallment,
  type Notification,
  TOGGLE_BY_NOTIFICATION_TYPE,
  type User,
} from '@qist/contract'
import { renderNotification } from '@qist/i18n'
import { getMuscatInstant } from '@qist/rules'

import type { PushMessage } from '@/services/pushChannel'

import type { ScheduledMessage } from './presenter'

const DUE_DATE_NOTICE_TIME = '09:00'
const SCHEDULED_MESSAGES_PER_CONTRACT = 3

/** Applies the user's toggles and merges one car's alerts. `notifications` is newest first, the result oldest first. */
export const toPushMessages = (notifications: Notification[], user: User): PushMessage[] => {
  const messagesByKey = new Map<string, PushMessage>()
  for (const { id, type, title, body, targetRoute, read } of [...notifications].reverse()) {
    if (!read && user[TOGGLE_BY_NOTIFICATION_TYPE[type]]) {
      const key = type === 'car_alert' ? targetRoute : id
      const earlier = messagesByKey.get(key)
      messagesByKey.set(key, { title, targetRoute, body: earlier ? `${earlier.body}\n${body}` : body })
    }
  }
  return [...messagesByKey.values()]
}

/** Notices for the morning of each next due date. The backend's own reminder comes three days earlier. */
export const toDueDateMessages = ({ id, car, method, installments }: ContractDetail, user: User): ScheduledMessage[] =>
  installments
    .map(decodeInstallment)
    .map((installment) => ({ ...installment, date: getMuscatInstant(installment.dueDate, DUE_DATE_NOTICE_TIME) }))
    .filter(({ amount, paid, date }) => user.notifyPayments && paid < amount && date > new Date())
    .slice(0, SCHEDULED_MESSAGES_PER_CONTRACT)
    .map(({ amount, paid, dueDate, date }) => ({
      ...renderNotification({ key: 'payment_upcoming', car, method, amount: amount - paid, dueDate }, user.language),
      targetRoute: `/contracts/${id}`,
      date,
    }))
