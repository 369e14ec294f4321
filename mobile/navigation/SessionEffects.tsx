import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { hideToast } from '@/components/Toasts'
import { useAccountSync } from '@/hooks/useAccountSync'
import { usePushChannel } from '@/hooks/usePushChannel'
import { WithdrawDeletionPrompt } from '@/screens/account/AccountDeletion'
import { useAppSelector } from '@/store/hooks'
import { selectIsSignedIn } from '@/store/sessionSlice'

const SignedInEffects = () => {
  useAccountSync()
  usePushChannel()
  // A toast can hold this user's text.
  useEffect(() => hideToast, [])
  return <WithdrawDeletionPrompt />
}

/** Work that follows the session and not a screen. */
export const SessionEffects = () => {
  const navigation = useNavigation()
  const hasExpired = useAppSelector((state) => state.session.hasExpired)

  useEffect(() => {
    if (hasExpired) {
      navigation.navigate('SignIn')
    }
  }, [hasExpired, navigation])

  return useAppSelector(selectIsSignedIn) && <SignedInEffects />
}
