import {
  ApiError,
  type Car,
  carSummarySchema,
  decodeCarCosts,
  decodePricing,
  requireFound,
  requireOwned,
  verifyQuote,
} from '@qist/contract'
import { LIMITS } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { toApplication, transitionApplication } from '@/controllers/shared/applications'
import { lockActiveUser, toNationalIdColumns } from '@/controllers/shared/users'
import {
  fetchApplicationPage,
  findApplication,
  insertApplication,
  listOpenApplications,
  toSearchTerms,
} from '@/models/applicationModel'
import { lockCar, toCar } from '@/models/carModel'
import type { Database } from '@/models/database'
import { mapPage } from '@/models/paging'
import { findPricing } from '@/models/pricingModel'
import { updateUser } from '@/models/userModel'
import { runInTransaction } from '@/services'

const assertCanApply = async (database: Database, userId: string, car: Car): Promise<void> => {
  const openApplications = await listOpenApplications(database, 'userId', userId)
  const duplicate = openApplications.find(({ carId }) => carId === car.id)
  if (duplicate) {
    throw new ApiError('duplicate_application', { applicationId: duplicate.id })
  }
  if (car.status !== 'available') {
    throw new ApiError('car_unavailable')
  }
  if (openApplications.length >= LIMITS.openApplicationsPerUser) {
    throw new ApiError('application_limit')
  }
}

export const createApplication: Controller<'createApplication'> = (context, input) =>
  runInTransaction(context, async (scope) => {
    const { database, dataKey, clock, language } = scope
    const user = await lockActiveUser(scope)
    const car = toCar(requireFound(await lockCar(database, input.carId)))
    await assertCanApply(database, user.id, car)
    const pricing = decodePricing(requireFound(await findPricing(database)))
    const quote = verifyQuote(input, decodeCarCosts(car), pricing)

    const { fullName, phone, nationalId } = input
    const now = clock.now()
    const application = await insertApplication(database, {
      userId: user.id,
      carId: car.id,
      car: carSummarySchema.parse(car),
      quote,
      fullName,
      phone,
      ...toNationalIdColumns(dataKey, nationalId),
      searchTerms: toSearchTerms(`${fullName} ${phone}`),
      status: 'submitted',
      timeline: JSON.stringify([{ status: 'submitted', at: now }]),
      consentAt: now,
      createdAt: now,
      updatedAt: now,
    })
    await updateUser(database, user.id, {
      fullName: user.fullName ?? fullName,
      phone: user.phone ?? phone,
      ...(user.nationalIdEncrypted ? {} : toNationalIdColumns(dataKey, nationalId)),
    })
    return toApplication(application, language)
  })

export const listApplications: Controller<'listApplications'> = async ({ database, session, language }, query) => {
  const page = await fetchApplicationPage(database, { userId: session.userId }, query, 'desc')
  return mapPage(page, (application) => toApplication(application, language))
}

export const getApplication: Controller<'getApplication'> = async ({ database, session, language }, { id }) =>
  toApplication(requireOwned(await findApplication(database, id), session.userId), language)

export const cancelApplication: Controller<'cancelApplication'> = (context, { id }) =>
  runInTransaction(context, async (scope) => {
    requireOwned(await findApplication(scope.database, id), scope.session.userId)
    const application = await transitionApplication(scope, id, { actor: 'customer', status: 'cancelled' })
    return toApplication(application, scope.language)
  })
