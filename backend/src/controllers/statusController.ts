import type { Controller } from '@/controllers/controller'
import { hasApplication } from '@/models/applicationModel'
import { hasPublishedCar } from '@/models/carModel'
import { pingDatabase } from '@/models/database'
import { findPricing } from '@/models/pricingModel'

export const getHealth: Controller<'getHealth'> = async ({ database }) => {
  await pingDatabase(database)
  return { status: 'ok' }
}

export const getSetupProgress: Controller<'getSetupProgress'> = async ({ database }) => ({
  hasPricing: (await findPricing(database)) !== undefined,
  hasPublishedCar: await hasPublishedCar(database),
  hasApplication: await hasApplication(database),
})
