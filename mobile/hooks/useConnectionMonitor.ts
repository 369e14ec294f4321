import { setupListeners } from '@reduxjs/toolkit/query'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useServices } from '@/services/appServices'
import { callApi } from '@/store/callApi'
import { selectIsOffline, setOffline } from '@/store/connectionSlice'
import { useAppStore } from '@/store/hooks'
import type { AppStore } from '@/store/store'

const PROBE_INTERVAL_MS = 3000

/** Tells RTK Query when the app returns to the foreground or the backend answers again. */
const connectRefetchTriggers = (store: AppStore): (() => void) =>
  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) => {
    const appState = AppState.addEventListener('change', (status) =>
      dispatch(status === 'active' ? onFocus() : onFocusLost()),
    )
    let wasOffline = false
    const unsubscribe = store.subscribe(() => {
      const isOffline = selectIsOffline(store.getState())
      const hasReconnected = wasOffline && !isOffline
      wasOffline = isOffline
      if (hasReconnected) {
        dispatch(onOnline())
      }
    })
    return () => {
      appState.remove()
      unsubscribe()
    }
  })

export const useConnectionMonitor = (): void => {
  const store = useAppStore()
  const { networkStatus } = useServices()

  useEffect(() => connectRefetchTriggers(store), [store])

  useEffect(() => {
    // Only an answer from the backend ends the offline state.
    const probeIfOffline = (): void => {
      if (selectIsOffline(store.getState())) {
        void store.dispatch(callApi('getHealth', {}))
      }
    }
    const interval = setInterval(probeIfOffline, PROBE_INTERVAL_MS)
    const removeListener = networkStatus.addListener((isConnected) =>
      isConnected ? probeIfOffline() : store.dispatch(setOffline(true)),
    )
    return () => {
      clearInterval(interval)
      removeListener()
    }
  }, [networkStatus, store])
}
