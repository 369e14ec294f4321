import { ApiError } from '@qist/contract'
import { LIMITS } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { toCar } from '@/models/carModel'
import { deleteFavorite, fetchFavoritePage, insertFavorites, listFavoriteCarIds } from '@/models/favoriteModel'
import { mapPage } from '@/models/paging'
import { lockUser } from '@/models/userModel'
import { runInTransaction } from '@/services'

export const listFavorites: Controller<'listFavorites'> = async ({ database, session }, query) => ({
  ...mapPage(await fetchFavoritePage(database, session.userId, query), toCar),
  carIds: await listFavoriteCarIds(database, session.userId),
})

export const addFavorites: Controller<'addFavorites'> = (context, { carIds }) =>
  runInTransaction(context, async (scope) => {
    const { database, session, clock } = scope
    await lockUser(database, session.userId)
    await insertFavorites(database, session.userId, carIds, clock.now())
    const favorites = await listFavorites(scope, {})
    if (favorites.carIds.length > LIMITS.favoritesPerUser) {
      throw new ApiError('favorite_limit')
    }
    return favorites
  })

export const removeFavorite: Controller<'removeFavorite'> = async (context, { id }) => {
  await deleteFavorite(context.database, context.session.userId, id)
  return listFavorites(context, {})
}
