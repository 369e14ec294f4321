import { useLinkTo } from '@react-navigation/native'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useServices } from '@/services/appServices'
import { accountApi } from '@/store/accountApi'
import { registerForPush } from '@/store/accountThunks'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

/** Connects the push channel, if the entry handed one in. Mount it once per session. */
export const usePushChannel = (): void => {
  const dispatch = useAppDispatch()
  const linkTo = useLinkTo()
  const { pushChannel } = useServices()
  const isPushDenied = useAppSelector((state) => state.session.isPushDenied)

  useEffect(() => {
    void dispatch(registerForPush())
  }, [dispatch])

  // The user may grant permission in the system settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' && isPushDenied) {
        void dispatch(registerForPush())
      }
    })
    return () => subscription.remove()
  }, [dispatch, isPushDenied])

  useEffect(
    () => pushChannel?.onMessage(() => dispatch(accountApi.util.invalidateTags(['InboxSummary']))),
    [dispatch, pushChannel],
  )

  useEffect(() => pushChannel?.onOpen(({ targetRoute }) => linkTo(targetRoute)), [linkTo, pushChannel])
}
