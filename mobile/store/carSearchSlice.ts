import type { CarQuery, CarSort } from '@qist/contract'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { endSession } from '@/store/sessionSlice'

export type CarFilters = Omit<CarQuery, 'q' | 'sort' | 'cursor' | 'limit'>

interface CarSearchState {
  searchText: string
  /** Holds only the filters that are set. */
  filters: CarFilters
  sort: CarSort
}

const initialState: CarSearchState = { searchText: '', filters: {}, sort: 'newest' }

export const omitUnset = <Fields extends object>(fields: Fields): Partial<Fields> =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value)) as Partial<Fields>

export const carSearchSlice = createSlice({
  name: 'carSearch',
  initialState,
  reducers: {
    setSearchText: (state, { payload }: PayloadAction<string>) => {
      state.searchText = payload
    },
    setFilters: (state, { payload }: PayloadAction<CarFilters>) => {
      state.filters = omitUnset(payload)
    },
    setSort: (state, { payload }: PayloadAction<CarSort>) => {
      state.sort = payload
    },
    resetSearch: (_, { payload }: PayloadAction<CarFilters>) => ({ ...initialState, filters: omitUnset(payload) }),
  },
  // The filters can hold a monthly budget.
  extraReducers: (builder) => builder.addCase(endSession, () => initialState),
})

export const { setSearchText, setFilters, setSort, resetSearch } = carSearchSlice.actions
