import { errorMessages } from '@qist/i18n'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { QueryView } from '@/components/QueryView'
import { accountMessages } from '@/lang/accountMessages'
import { useTranslator } from '@/lang/language'
import { SignInView } from '@/screens/account/SignInScreen'
import { Screen } from '@/screens/shared/Screen'
import { accountApi } from '@/store/accountApi'
import { useAppSelector } from '@/store/hooks'
import { selectIsSignedIn } from '@/store/sessionSlice'

/** Shows Sign-in in place of the screen, so that the route and its parameters survive it. */
export const SessionGuard = ({ children }: { children: ReactNode }) =>
  useAppSelector(selectIsSignedIn) ? children : <SignInView />

const RoleGuard = ({ children }: { children: ReactNode }) => {
  const t = useTranslator(accountMessages)
  const tError = useTranslator(errorMessages)
  const userQuery = accountApi.useGetMeQuery({}, { refetchOnMountOrArgChange: false })
  if (userQuery.currentData?.role === 'staff') {
    return children
  }
  return (
    <Screen title={t('staffArea')}>
      <QueryView query={userQuery}>{() => <EmptyState icon="lock-outline" title={tError('forbidden')} />}</QueryView>
    </Screen>
  )
}

export const StaffGuard = ({ children }: { children: ReactNode }) => (
  <SessionGuard>
    <RoleGuard>{children}</RoleGuard>
  </SessionGuard>
)
