import type { Car } from '@qist/contract'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** Whole cars are kept, so that the lists still show them offline and after a car is unpublished. */
interface SavedCarsState {
  compared: Car[]
  guestFavorites: Car[]
}

type ListName = keyof SavedCarsState

const initialState: SavedCarsState = { compared: [], guestFavorites: [] }

export const savedCarsSlice = createSlice({
  name: 'savedCars',
  initialState,
  reducers: {
    addSavedCar: (state, { payload: { list, car } }: PayloadAction<{ list: ListName; car: Car }>) => {
      state[list] = [...state[list].filter(({ id }) => id !== car.id), car]
    },
    removeSavedCars: (state, { payload: { list, carIds } }: PayloadAction<{ list: ListName; carIds: string[] }>) => {
      state[list] = state[list].filter(({ id }) => !carIds.includes(id))
    },
  },
})

export const { addSavedCar, removeSavedCars } = savedCarsSlice.actions
