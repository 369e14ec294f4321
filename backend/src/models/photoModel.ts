import { sql } from 'kysely'

import type { Database } from '@/models/database'

export const insertPhoto = async (database: Database, url: string): Promise<void> => {
  await database
    .insertInto('photos')
    .values({ url })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

export const arePhotosStored = async (database: Database, urls: string[]): Promise<boolean> => {
  const rows = await database
    .selectFrom('photos')
    .select('url')
    .where('url', '=', sql<string>`any(${urls})`)
    .execute()
  return rows.length === new Set(urls).size
}
