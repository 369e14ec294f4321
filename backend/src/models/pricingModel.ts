import type { PricingSettings } from '@qist/contract'

import type { Database } from '@/models/database'

export const findPricing = async (database: Database): Promise<PricingSettings | undefined> => {
  const revision = await database
    .selectFrom('pricingRevisions')
    .select('settings')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
  return revision?.settings
}

export const insertPricing = async (
  database: Database,
  settings: PricingSettings,
  createdBy: string,
  createdAt: Date,
): Promise<void> => {
  await database.insertInto('pricingRevisions').values({ settings, createdBy, createdAt }).execute()
}
