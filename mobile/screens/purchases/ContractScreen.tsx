import { BalanceCard } from '@/components/purchase/BalanceCard'
import { InstallmentsCard } from '@/components/purchase/InstallmentsCard'
import { PaymentsCard } from '@/components/purchase/PaymentsCard'
import { QueryView } from '@/components/QueryView'
import { FrozenQuoteCard } from '@/components/quote/BreakdownCard'
import { ScrollBody } from '@/components/ScrollBody'
import { contractMessages } from '@/lang/contractMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { DealerCard } from '@/screens/shared/DealerCard'
import { Screen } from '@/screens/shared/Screen'
import { accountApi, SLOW_POLLING } from '@/store/accountApi'

export const ContractScreen = ({ route }: ScreenProps<'Contract'>) => {
  const t = useTranslator(contractMessages)
  const contractQuery = accountApi.useGetContractQuery({ id: route.params.id }, SLOW_POLLING)
  return (
    <Screen title={t('contract')}>
      <QueryView query={contractQuery}>
        {(contract) => (
          <ScrollBody onRefresh={contractQuery.refetch}>
            <BalanceCard contract={contract} />
            <InstallmentsCard contract={contract} />
            <PaymentsCard payments={contract.payments} />
            <DealerCard />
            <FrozenQuoteCard quote={contract.quote} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}
