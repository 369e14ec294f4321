import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ApplicationHeader } from '@/components/purchase/PurchaseSummaries'
import { QueryView } from '@/components/QueryView'
import { FrozenQuoteCard } from '@/components/quote/BreakdownCard'
import { ScrollBody } from '@/components/ScrollBody'
import { Text } from '@/components/Text'
import { applicationMessages } from '@/lang/applicationMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { DealerCard } from '@/screens/shared/DealerCard'
import { Screen } from '@/screens/shared/Screen'
import { accountApi } from '@/store/accountApi'

export const ConfirmationScreen = ({ route, navigation }: ScreenProps<'Confirmation'>) => {
  const t = useTranslator(applicationMessages)
  const applicationQuery = accountApi.useGetApplicationQuery({ id: route.params.id })
  return (
    <Screen title={t('confirmationTitle')}>
      <QueryView query={applicationQuery}>
        {(application) => (
          <ScrollBody
            footer={
              <Button label={t('openPurchases')} onPress={() => navigation.popTo('Tabs', { screen: 'Purchases' })} />
            }
          >
            <EmptyState icon="check" tone="success" title={t('teamWillContact')} body={t('number')}>
              <Text selectable variant="title" align="center" className="-my-4">
                {application.number}
              </Text>
            </EmptyState>
            <Card>
              <ApplicationHeader application={application} />
            </Card>
            <FrozenQuoteCard quote={application.quote} />
            <DealerCard />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}
