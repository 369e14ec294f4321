import type { Car } from '@qist/contract'

import { showFailure } from '@/components/Toasts'
import { selectIsFavorite, toggleFavorite } from '@/store/favoriteThunks'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

export const useFavorite = (car: Car): { isFavorite: boolean; onToggleFavorite: () => void } => {
  const dispatch = useAppDispatch()
  return {
    isFavorite: useAppSelector((state) => selectIsFavorite(state, car.id)),
    onToggleFavorite: () => void dispatch(toggleFavorite(car)).then(showFailure),
  }
}
