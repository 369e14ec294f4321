import { useEffect } from 'react'

import { showFailure } from '@/components/Toasts'
import { useLanguage } from '@/lang/language'
import { accountApi, SMALLEST_PAGE } from '@/store/accountApi'
import { selectIsOffline } from '@/store/connectionSlice'
import { mergeGuestFavorites } from '@/store/favoriteThunks'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

const INBOX_POLL_INTERVAL_MS = 10_000

/** Keeps the signed-in user's shared data current. Mount it once per session. */
export const useAccountSync = (): void => {
  const dispatch = useAppDispatch()
  const language = useLanguage()
  const isOffline = useAppSelector(selectIsOffline)
  const accountLanguage = accountApi.useGetMeQuery({}).data?.language
  const inbox = accountApi.useGetInboxSummaryQuery(SMALLEST_PAGE, {
    pollingInterval: INBOX_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  })
  const newestNotificationId = inbox.data?.items[0]?.id
  accountApi.useGetFavoriteIdsQuery(SMALLEST_PAGE)

  useEffect(() => {
    if (newestNotificationId) {
      dispatch(accountApi.util.invalidateTags(['Inbox', 'Purchases', 'Alerts']))
    }
  }, [dispatch, newestNotificationId])

  // SMS is worded in the account's language.
  useEffect(() => {
    if (!isOffline && accountLanguage && accountLanguage !== language) {
      void dispatch(accountApi.endpoints.updateMe.initiate({ language }))
    }
  }, [accountLanguage, dispatch, isOffline, language])

  useEffect(() => {
    if (!isOffline) {
      void dispatch(mergeGuestFavorites()).then(showFailure)
    }
  }, [dispatch, isOffline])
}
