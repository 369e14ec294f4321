import type { Page, PageQuery } from '@qist/contract'
import { sql } from 'kysely'

import type { CarRow } from '@/models/carModel'
import type { Database } from '@/models/database'
import { fetchPageById } from '@/models/paging'

// An unpublished car stays saved, and shows again when it is republished.
const selectVisibleFavorites = (database: Database, userId: string) =>
  database
    .selectFrom('favorites')
    .innerJoin('cars', 'cars.id', 'favorites.carId')
    .where('userId', '=', userId)
    .where('status', '<>', 'draft')

export const listFavoriteCarIds = async (database: Database, userId: string): Promise<string[]> => {
  const rows = await selectVisibleFavorites(database, userId).select('carId').orderBy('favorites.id', 'desc').execute()
  return rows.map(({ carId }) => carId)
}

export const fetchFavoritePage = (database: Database, userId: string, page: PageQuery): Promise<Page<CarRow>> => {
  const query = selectVisibleFavorites(database, userId).selectAll('cars').select('favorites.id as favoriteId')
  return fetchPageById(query, 'favorites.id', page, 'desc', (row) => row.favoriteId)
}

/** Skips ids that name no car or are already saved. The last id becomes the newest favorite. */
export const insertFavorites = async (
  database: Database,
  userId: string,
  carIds: string[],
  createdAt: Date,
): Promise<void> => {
  await sql`
    insert into favorites (user_id, car_id, created_at)
    select ${userId}, id, ${createdAt}
    from unnest(${carIds}::bigint[]) with ordinality as requested (id, position) join cars using (id)
    order by position
    on conflict do nothing
  `.execute(database)
}

export const deleteFavorite = async (database: Database, userId: string, carId: string): Promise<void> => {
  await database.deleteFrom('favorites').where('userId', '=', userId).where('carId', '=', carId).execute()
}
