import { ApiError, requireFound } from '@qist/contract'

import { enqueueJobs } from '@/adapters/jobQueue'
import type { Controller } from '@/controllers/controller'
import { findCar } from '@/models/carModel'
import { countOfferAudience, insertOffer } from '@/models/offerModel'
import { runInTransaction } from '@/services'

export const getOfferAudience: Controller<'getOfferAudience'> = async ({ database }) => ({
  count: await countOfferAudience(database),
})

export const sendOffer: Controller<'sendOffer'> = (context, { title, body, carId }) =>
  runInTransaction(context, async (scope) => {
    const { database, session } = scope
    if (carId && requireFound(await findCar(database, carId)).status !== 'available') {
      throw new ApiError('car_unavailable')
    }
    const { id } = await insertOffer(database, {
      message: { key: 'offer', title, body },
      targetRoute: carId ? `/cars/${carId}` : '/',
      createdBy: session.userId,
    })
    await enqueueJobs(scope, 'offer', [{ offerId: id }])
    return { id }
  })
