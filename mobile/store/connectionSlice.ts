import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export const connectionSlice = createSlice({
  name: 'connection',
  /** An unreachable backend counts as offline. */
  initialState: { isOffline: false },
  reducers: {
    setOffline: (state, { payload }: PayloadAction<boolean>) => {
      state.isOffline = payload
    },
  },
  selectors: { selectIsOffline: (state) => state.isOffline },
})

export const { setOffline } = connectionSlice.actions
export const { selectIsOffline } = connectionSlice.selectors
