import type { Car } from '@qist/contract'
import { errorMessages } from '@qist/i18n'
import { LIMITS } from '@qist/rules'

import type { MutationOutcome } from '@/services/apiClient'
import { accountApi, SMALLEST_PAGE } from '@/store/accountApi'
import { addSavedCar, removeSavedCars } from '@/store/savedCarsSlice'
import { selectIsSignedIn } from '@/store/sessionSlice'
import type { AppThunk, RootState } from '@/store/store'

const { getFavoriteIds, addFavorites, removeFavorite } = accountApi.endpoints
const selectFavoriteIdsQuery = getFavoriteIds.select(SMALLEST_PAGE)

export const selectIsFavorite = (state: RootState, carId: string): boolean =>
  selectIsSignedIn(state)
    ? (selectFavoriteIdsQuery(state).data?.carIds.includes(carId) ?? false)
    : state.savedCars.guestFavorites.some(({ id }) => id === carId)

const toggleGuestFavorite =
  (car: Car): AppThunk<Promise<MutationOutcome>> =>
  async (dispatch, getState) => {
    const state = getState()
    if (selectIsFavorite(state, car.id)) {
      dispatch(removeSavedCars({ list: 'guestFavorites', carIds: [car.id] }))
      return {}
    }
    if (state.savedCars.guestFavorites.length >= LIMITS.favoritesPerUser) {
      return { error: { message: errorMessages[state.preferences.language]('favorite_limit') } }
    }
    dispatch(addSavedCar({ list: 'guestFavorites', car }))
    return {}
  }

const toggleAccountFavorite =
  ({ id }: Car): AppThunk<Promise<MutationOutcome>> =>
  async (dispatch, getState) => {
    const { token } = getState().session
    const wasFavorite = selectIsFavorite(getState(), id)
    const optimisticUpdate = dispatch(
      accountApi.util.updateQueryData('getFavoriteIds', SMALLEST_PAGE, (favorites) => {
        favorites.carIds = wasFavorite ? favorites.carIds.filter((carId) => carId !== id) : [id, ...favorites.carIds]
      }),
    )
    const result = wasFavorite
      ? await dispatch(removeFavorite.initiate({ id }))
      : await dispatch(addFavorites.initiate({ carIds: [id] }))
    // Undoing after a change of user would write this user's ids into the next user's cache.
    if (result.error && getState().session.token === token) {
      optimisticUpdate.undo()
    }
    return result
  }

export const toggleFavorite =
  (car: Car): AppThunk<Promise<MutationOutcome>> =>
  (dispatch, getState) =>
    dispatch(selectIsSignedIn(getState()) ? toggleAccountFavorite(car) : toggleGuestFavorite(car))

/** The device keeps its favorites until the backend has accepted them. */
export const mergeGuestFavorites = (): AppThunk<Promise<MutationOutcome>> => async (dispatch, getState) => {
  const carIds = getState().savedCars.guestFavorites.map(({ id }) => id)
  if (carIds.length === 0) {
    return {}
  }
  const result = await dispatch(addFavorites.initiate({ carIds }))
  if (!result.error) {
    dispatch(removeSavedCars({ list: 'guestFavorites', carIds }))
  }
  return result
}
