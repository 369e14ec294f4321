import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { type PersistConfig, type Persistor, persistReducer, persistStore } from 'redux-persist'

import type { AppServices } from '@/services/appServices'
import { accountApi } from '@/store/accountApi'
import { calculatorSlice } from '@/store/calculatorSlice'
import { carSearchSlice } from '@/store/carSearchSlice'
import { connectionSlice } from '@/store/connectionSlice'
import { createListeners } from '@/store/listeners'
import { offlineCacheTransform } from '@/store/offlineCache'
import { preferencesSlice } from '@/store/preferencesSlice'
import { publicApi } from '@/store/publicApi'
import { savedCarsSlice } from '@/store/savedCarsSlice'
import { sessionSlice, startSession } from '@/store/sessionSlice'

const rootReducer = combineSlices(
  accountApi,
  calculatorSlice,
  carSearchSlice,
  connectionSlice,
  preferencesSlice,
  publicApi,
  savedCarsSlice,
  sessionSlice,
)

interface ThunkServices extends AppServices {
  flushStorage: Persistor['flush']
}

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>
export type AppStore = Store<RootState> & { dispatch: AppDispatch }

// Changing the shape of a persisted slice needs a higher version and a `migrate` step.
const createPersistConfig = ({ storage }: AppServices): PersistConfig<RootState> => ({
  key: 'qist',
  version: 1,
  storage,
  // With the default timeout, a slow read would start with empty state and overwrite the stored state.
  timeout: 0,
  whitelist: ['preferences', 'calculator', 'savedCars', 'publicApi'],
  transforms: [offlineCacheTransform],
  // RTK Query rehydrates its own slice.
  stateReconciler: (stored: Partial<RootState>, _, reduced) => ({
    ...reduced,
    ...stored,
    publicApi: reduced.publicApi,
  }),
})

/** Resolves once the persisted state and the session token are loaded. */
export const loadStore = async (services: AppServices): Promise<AppStore> => {
  let persistor: Persistor
  const extraArgument: ThunkServices = { ...services, flushStorage: () => persistor.flush() }
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services), rootReducer),
    // The state holds the session token.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false })
        .prepend(createListeners(services))
        .concat(publicApi.middleware, accountApi.middleware),
  })
  await new Promise<void>((resolve) => {
    persistor = persistStore(store, null, resolve)
  })
  // An unreadable keychain entry means signing in again.
  const token = await services.tokenStore.loadToken().catch(services.crashReporter.reportError)
  if (token) {
    store.dispatch(startSession(token))
  }
  return store
}
