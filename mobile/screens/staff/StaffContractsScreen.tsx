import { useState } from 'react'

import { PressableCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ChipGroup } from '@/components/form/ChipGroup'
import { PagedList } from '@/components/PagedList'
import { BuyerRow, ContractSummary } from '@/components/purchase/PurchaseSummaries'
import { commonMessages } from '@/lang/commonMessages'
import { contractMessages } from '@/lang/contractMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { Screen } from '@/screens/shared/Screen'
import { staffApi } from '@/store/staffApi'

export const StaffContractsScreen = ({ navigation }: ScreenProps<'StaffContracts'>) => {
  const t = useTranslator(contractMessages)
  const tDesk = useTranslator(deskMessages)
  const tCommon = useTranslator(commonMessages)
  const [filter, setFilter] = useState<'overdue' | null>(null)
  return (
    <Screen title={t('contracts')}>
      <PagedList
        query={staffApi.useListStaffContractsInfiniteQuery({ filter })}
        header={
          <ChipGroup<typeof filter>
            label={tCommon('status')}
            options={[
              { value: null, label: tCommon('all') },
              { value: 'overdue', label: t('overdue') },
            ]}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(contract) => (
          <PressableCard onPress={() => navigation.navigate('StaffContract', { id: contract.id })}>
            <ContractSummary contract={contract} />
            <BuyerRow fullName={contract.fullName} />
          </PressableCard>
        )}
        emptyState={
          filter ? (
            <EmptyState icon="check" tone="success" title={tDesk('noOverdue')} />
          ) : (
            <EmptyState icon="receipt-long" title={t('noContracts')} body={t('noContractsBody')} />
          )
        }
      />
    </Screen>
  )
}
