import { requireFound } from '@qist/contract'

import type { Controller } from '@/controllers/controller'
import { findPricing, insertPricing } from '@/models/pricingModel'

export const getPricing: Controller<'getPricing'> = async ({ database }) => requireFound(await findPricing(database))

export const savePricing: Controller<'savePricing'> = async ({ database, session, clock }, settings) => {
  await insertPricing(database, settings, session.userId, clock.now())
  return settings
}
