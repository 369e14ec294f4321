import { errorMessages } from '@qist/i18n'

import { EmptyState } from '@/components/EmptyState'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { alertMessages } from '@/lang/alertMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { AlertForm } from '@/screens/alerts/AlertForm'
import { Screen } from '@/screens/shared/Screen'
import { accountApi, ALL_ALERTS } from '@/store/accountApi'

export const EditAlertScreen = ({ route, navigation }: ScreenProps<'EditAlert'>) => {
  const t = useTranslator(alertMessages)
  const tError = useTranslator(errorMessages)
  const alertsQuery = accountApi.useListAlertsQuery(ALL_ALERTS)
  const alert = alertsQuery.currentData?.items.find(({ id }) => id === route.params.id)
  return (
    <Screen title={t('editAlert')}>
      <QueryView query={alertsQuery}>
        {() => (
          <ScrollBody>
            {alert ? (
              <AlertForm alertId={alert.id} initialCriteria={alert} onSaved={navigation.goBack} />
            ) : (
              <EmptyState icon="search-off" title={tError('not_found')} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}
