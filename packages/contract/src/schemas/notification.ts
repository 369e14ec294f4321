import { z } from 'zod/v3'

import * as fields from '../fields'
import { timestampString } from './scalars'
import type { UserToggle } from './user'

export const notificationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(['application', 'payment_upcoming', 'payment_late', 'offer', 'car_alert']),
    title: z.string(),
    body: z.string(),
    /** An app path, such as `/cars/12`. */
    targetRoute: z.string(),
    read: z.boolean(),
    createdAt: timestampString,
  })
  .describe('Notification')

export type Notification = z.infer<typeof notificationSchema>
export type NotificationType = Notification['type']

/** The account toggle that governs pushes and SMS of each type. The inbox always fills. */
export const TOGGLE_BY_NOTIFICATION_TYPE: Record<NotificationType, UserToggle> = {
  application: 'notifyApplications',
  payment_upcoming: 'notifyPayments',
  payment_late: 'notifyPayments',
  offer: 'notifyOffers',
  car_alert: 'notifyCarAlerts',
}

const offerTitle = fields.createLineField(100)
const offerBody = fields.createParagraphField(500)

export const offerInputSchema = z.object({
  title: z.object({ ar: offerTitle, en: offerTitle }),
  body: z.object({ ar: offerBody, en: offerBody }),
  carId: fields.makeOptional(fields.id),
})
