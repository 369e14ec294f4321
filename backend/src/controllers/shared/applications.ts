import { ApiError, type Application, formatApplicationNumber, getApplicationTerms, requireFound } from '@qist/contract'
import { type Language, type NotificationMessage, notificationMessages } from '@qist/i18n'
import {
  type ApplicationStatus,
  canTransition,
  getCarStatusAfter,
  type NextApplicationStatus,
  type TransitionActor,
} from '@qist/rules'

import { changeCar } from '@/controllers/shared/carChanges'
import { sendNotifications } from '@/controllers/shared/notifications'
import {
  type ApplicationRow,
  findApplication,
  listOpenApplications,
  updateApplication,
} from '@/models/applicationModel'
import { lockCar } from '@/models/carModel'
import { buildSingleSource } from '@/models/notificationModel'
import type { Services } from '@/services'

interface Transition<Status = ApplicationStatus> {
  actor: TransitionActor
  status: Status
  reason?: string | null
  staffNote?: string | null
}

const DECISIONS: ApplicationStatus[] = ['approved', 'rejected', 'cancelled']

export const toApplication = (row: ApplicationRow, language: Language): Application => ({
  id: row.id,
  number: formatApplicationNumber(row.id),
  userId: row.userId,
  carId: row.carId,
  car: row.car,
  ...getApplicationTerms(row.quote),
  quote: row.quote,
  fullName: row.fullName,
  phone: row.phone,
  nationalId: row.nationalIdMasked,
  status: row.status,
  reason: row.cancelledBySale ? notificationMessages[language]('carSoldReason') : row.reason,
  timeline: row.timeline,
  contractId: row.contractId,
  consentAt: row.consentAt.toISOString(),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
})

const recordTransition = async (
  scope: Services,
  application: ApplicationRow,
  { actor, status, reason = null, staffNote }: Transition<NextApplicationStatus>,
): Promise<ApplicationRow> => {
  const { id, userId, car } = application
  const cancelledBySale = actor === 'contract' && status === 'cancelled'
  const message: NotificationMessage = {
    key: cancelledBySale ? 'application_car_sold' : `application_${status}`,
    number: formatApplicationNumber(id),
    car,
    reason,
  }
  await sendNotifications(scope, buildSingleSource(userId, 'application', message, `/applications/${id}`), {
    allowSms: actor !== 'customer' && DECISIONS.includes(status),
  })

  const updatedAt = scope.clock.now()
  const timeline = JSON.stringify([...application.timeline, { status, at: updatedAt }])
  return updateApplication(scope.database, id, { status, reason, staffNote, cancelledBySale, timeline, updatedAt })
}

/** Moves an application one step, with the effect on its car and on other applicants. Requires a transaction. */
export const transitionApplication = async (
  scope: Services,
  id: string,
  transition: Transition,
): Promise<ApplicationRow> => {
  const { database } = scope
  const { actor, status } = transition
  const { carId } = requireFound(await findApplication(database, id))
  const car = requireFound(await lockCar(database, carId))
  // Read again, because the status may have changed while waiting for the lock.
  const application = requireFound(await findApplication(database, id))

  if (!canTransition(actor, application.status, status)) {
    throw new ApiError('invalid_transition')
  }
  if (status === 'approved' && car.status !== 'available') {
    throw new ApiError('car_unavailable')
  }

  const carStatus = getCarStatusAfter(application.status, status)
  if (carStatus) {
    await changeCar(scope, car, { status: carStatus })
  }
  const updated = await recordTransition(scope, application, { ...transition, status })
  if (carStatus === 'sold') {
    for (const otherApplication of await listOpenApplications(database, 'carId', carId)) {
      await recordTransition(scope, otherApplication, { actor, status: 'cancelled' })
    }
  }
  return updated
}
