import { ApiError, requireFound } from '@qist/contract'
import { countDaysBetween, getMuscatDate, LIMITS } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { transitionApplication } from '@/controllers/shared/applications'
import { toUser } from '@/controllers/shared/users'
import { deactivateAlerts } from '@/models/alertModel'
import { listOpenApplications } from '@/models/applicationModel'
import { lockCar } from '@/models/carModel'
import { erasePersonalData, fetchDeletionPage } from '@/models/deletionModel'
import { mapPage } from '@/models/paging'
import { revokeAllSessions } from '@/models/sessionModel'
import { lockUser, updateUser } from '@/models/userModel'
import { getToday, runInTransaction, type Services } from '@/services'

const cancelOpenApplications = async (scope: Services, userId: string): Promise<void> => {
  for (const { carId } of await listOpenApplications(scope.database, 'userId', userId)) {
    await lockCar(scope.database, carId)
  }
  // Listed again, because staff may have closed one while this waited for the locks.
  for (const { id } of await listOpenApplications(scope.database, 'userId', userId)) {
    await transitionApplication(scope, id, { actor: 'staff', status: 'cancelled' })
  }
}

export const requestDeletion: Controller<'requestDeletion'> = (context) =>
  runInTransaction(context, async (scope) => {
    const { database, clock, session } = scope
    const user = requireFound(await lockUser(database, session.userId))
    await updateUser(database, user.id, {
      deletionRequestedAt: user.deletionRequestedAt ?? clock.now(),
      purgePending: true,
      pushId: null,
      smsEnabled: false,
    })
    await revokeAllSessions(database, user.id)
    await deactivateAlerts(database, user.id)
    await cancelOpenApplications(scope, user.id)
    return {}
  })

export const withdrawDeletion: Controller<'withdrawDeletion'> = (context) =>
  runInTransaction(context, async ({ database, session }) =>
    toUser(context, await updateUser(database, session.userId, { deletionRequestedAt: null, purgePending: false })),
  )

export const listDeletionRequests: Controller<'listDeletionRequests'> = async ({ database, clock }, query) =>
  mapPage(await fetchDeletionPage(database, query), ({ deletionRequestedAt, ...request }) => ({
    ...request,
    requestedAt: deletionRequestedAt.toISOString(),
    daysLeft: LIMITS.purgeDays - countDaysBetween(getMuscatDate(deletionRequestedAt), getToday(clock)),
  }))

export const purgeUser: Controller<'purgeUser'> = (context, { id }) =>
  runInTransaction(context, async ({ database, clock }) => {
    const user = requireFound(await lockUser(database, id))
    if (!user.deletionRequestedAt) {
      throw new ApiError('deletion_not_requested')
    }
    await erasePersonalData(database, id, clock.now())
    return {}
  })
