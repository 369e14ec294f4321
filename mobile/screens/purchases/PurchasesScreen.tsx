import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'

import { PressableCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { ApplicationSummary, ContractSummary } from '@/components/purchase/PurchaseSummaries'
import { SegmentedControl } from '@/components/SegmentedControl'
import { applicationMessages } from '@/lang/applicationMessages'
import { commonMessages } from '@/lang/commonMessages'
import { contractMessages } from '@/lang/contractMessages'
import { useTranslator } from '@/lang/language'
import { BrowseCarsButton } from '@/screens/shared/BrowseCarsButton'
import { TabScreen } from '@/screens/shared/Screen'
import { SignInPrompt } from '@/screens/shared/SignInPrompt'
import { accountApi, SLOW_POLLING } from '@/store/accountApi'
import { useAppSelector } from '@/store/hooks'
import { selectIsSignedIn } from '@/store/sessionSlice'

const ApplicationList = ({ header }: { header: ReactNode }) => {
  const t = useTranslator(applicationMessages)
  const navigation = useNavigation()
  return (
    <PagedList
      query={accountApi.useListApplicationsInfiniteQuery({})}
      header={header}
      renderItem={(application) => (
        <PressableCard onPress={() => navigation.navigate('Application', { id: application.id })}>
          <ApplicationSummary application={application} />
        </PressableCard>
      )}
      emptyState={
        <EmptyState icon="assignment" title={t('noApplications')} body={t('noApplicationsBody')}>
          <BrowseCarsButton />
        </EmptyState>
      }
    />
  )
}

const ContractList = ({ header }: { header: ReactNode }) => {
  const t = useTranslator(contractMessages)
  const navigation = useNavigation()
  return (
    <PagedList
      query={accountApi.useListContractsInfiniteQuery({}, SLOW_POLLING)}
      header={header}
      renderItem={(contract) => (
        <PressableCard onPress={() => navigation.navigate('Contract', { id: contract.id })}>
          <ContractSummary contract={contract} />
        </PressableCard>
      )}
      emptyState={<EmptyState icon="receipt-long" title={t('noContracts')} body={t('noContractsBody')} />}
    />
  )
}

const PurchaseLists = () => {
  const tApplication = useTranslator(applicationMessages)
  const tContract = useTranslator(contractMessages)
  const [tab, setTab] = useState('applications')
  const tabs = (
    <SegmentedControl
      label={useTranslator(commonMessages)('Purchases')}
      options={[
        { value: 'applications', label: tApplication('applications') },
        { value: 'contracts', label: tContract('contracts') },
      ]}
      value={tab}
      onChange={setTab}
    />
  )
  return tab === 'applications' ? <ApplicationList header={tabs} /> : <ContractList header={tabs} />
}

export const PurchasesScreen = () => {
  const t = useTranslator(applicationMessages)
  const isSignedIn = useAppSelector(selectIsSignedIn)
  return (
    <TabScreen title={useTranslator(commonMessages)('Purchases')}>
      {isSignedIn ? <PurchaseLists /> : <SignInPrompt icon="receipt-long" body={t('signInPrompt')} />}
    </TabScreen>
  )
}
