import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { Text } from '@/components/Text'
import { alertMessages } from '@/lang/alertMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { AlertCard } from '@/screens/alerts/AlertCard'
import { AlertForm } from '@/screens/alerts/AlertForm'
import { TabScreen } from '@/screens/shared/Screen'
import { SignInPrompt } from '@/screens/shared/SignInPrompt'
import { accountApi, ALL_ALERTS } from '@/store/accountApi'
import { useAppSelector } from '@/store/hooks'
import { selectIsSignedIn } from '@/store/sessionSlice'

const AlertList = () => {
  const t = useTranslator(alertMessages)
  const alertsQuery = accountApi.useListAlertsQuery(ALL_ALERTS)
  return (
    <QueryView query={alertsQuery}>
      {({ items }) => (
        <ScrollBody onRefresh={alertsQuery.refetch}>
          {items.length === 0 && <Text tone="muted">{t('noAlerts')}</Text>}
          {items.map((alert) => (
            <AlertCard key={alert.id} alert={alert} />
          ))}
          <AlertForm title={t('newAlert')} />
        </ScrollBody>
      )}
    </QueryView>
  )
}

export const AlertsScreen = () => {
  const t = useTranslator(alertMessages)
  const isSignedIn = useAppSelector(selectIsSignedIn)
  return (
    <TabScreen title={useTranslator(commonMessages)('Alerts')}>
      {isSignedIn ? <AlertList /> : <SignInPrompt icon="saved-search" body={t('signInPrompt')} />}
    </TabScreen>
  )
}
