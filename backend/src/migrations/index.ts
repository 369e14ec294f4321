import { Migrator } from 'kysely'

import * as accounts from '@/migrations/001_accounts'
import * as cars from '@/migrations/002_cars'
import * as catalog from '@/migrations/003_catalog'
import * as purchases from '@/migrations/004_purchases'
import * as engagement from '@/migrations/005_engagement'
import type { Database } from '@/models/database'

// A released migration never changes. Add a new one at the end.
const migrations = {
  '001_accounts': accounts,
  '002_cars': cars,
  '003_catalog': catalog,
  '004_purchases': purchases,
  '005_engagement': engagement,
}

export const migrateDatabase = async (database: Database): Promise<void> => {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => migrations } })
  const { error } = await migrator.migrateToLatest()
  if (error) {
    throw error
  }
}
