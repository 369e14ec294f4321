import { canTransition } from '@qist/rules'

import { Button } from '@/components/Button'
import { PressableCard } from '@/components/Card'
import { ApplicationHeader } from '@/components/purchase/PurchaseSummaries'
import { Timeline } from '@/components/purchase/Timeline'
import { QueryView } from '@/components/QueryView'
import { FrozenQuoteCard } from '@/components/quote/BreakdownCard'
import { ScrollBody } from '@/components/ScrollBody'
import { applicationMessages } from '@/lang/applicationMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { ConfirmButton } from '@/screens/shared/ConfirmSheet'
import { Screen } from '@/screens/shared/Screen'
import { accountApi } from '@/store/accountApi'

export const ApplicationScreen = ({ route, navigation }: ScreenProps<'Application'>) => {
  const t = useTranslator(applicationMessages)
  const { id } = route.params
  const applicationQuery = accountApi.useGetApplicationQuery({ id })
  const [cancelApplication] = accountApi.useCancelApplicationMutation()
  const contractId = applicationQuery.currentData?.contractId

  return (
    <Screen title={t('application')}>
      <QueryView query={applicationQuery}>
        {(application) => (
          <ScrollBody
            onRefresh={applicationQuery.refetch}
            footer={
              contractId && (
                <Button label={t('viewContract')} onPress={() => navigation.navigate('Contract', { id: contractId })} />
              )
            }
          >
            <PressableCard onPress={() => navigation.navigate('CarDetails', { id: application.carId })}>
              <ApplicationHeader application={application} />
            </PressableCard>
            <Timeline application={application} />
            <FrozenQuoteCard quote={application.quote} />
            {canTransition('customer', application.status, 'cancelled') && (
              <ConfirmButton
                isDestructive
                label={t('cancel')}
                message={t('cancelBody')}
                onConfirm={() => cancelApplication({ id })}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}
