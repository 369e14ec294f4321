import type { RequestOf } from '@qist/contract'
import { APPLICATION_STATUSES } from '@qist/rules'
import { useState } from 'react'

import { PressableCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { type Option, toOptions } from '@/components/form/choice'
import { SearchField } from '@/components/form/SearchField'
import { Select } from '@/components/form/SelectField'
import { PagedList } from '@/components/PagedList'
import { ApplicationSummary, BuyerRow } from '@/components/purchase/PurchaseSummaries'
import { useDebouncedValue } from '@/hooks/useDebounce'
import { applicationMessages } from '@/lang/applicationMessages'
import { commonMessages } from '@/lang/commonMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { Screen } from '@/screens/shared/Screen'
import { SLOW_POLLING } from '@/store/accountApi'
import { staffApi } from '@/store/staffApi'

type StatusFilter = RequestOf<'listStaffApplications'>['status']

export const ApplicationQueueScreen = ({ navigation }: ScreenProps<'ApplicationQueue'>) => {
  const t = useTranslator(deskMessages)
  const tApplication = useTranslator(applicationMessages)
  const tCommon = useTranslator(commonMessages)
  const [searchText, setSearchText] = useState('')
  const [status, setStatus] = useState<StatusFilter>('open')
  const queueQuery = staffApi.useListStaffApplicationsInfiniteQuery(
    { status, q: useDebouncedValue(searchText) },
    SLOW_POLLING,
  )
  const statusOptions: Option<StatusFilter>[] = [
    { value: 'open', label: t('open') },
    ...toOptions(APPLICATION_STATUSES, tApplication),
    { value: null, label: tCommon('all') },
  ]

  const header = (
    <>
      <SearchField label={t('searchApplications')} value={searchText} onChangeText={setSearchText} />
      <Select label={tCommon('status')} options={statusOptions} value={status} onChange={setStatus} />
    </>
  )
  return (
    <Screen title={tApplication('applications')}>
      <PagedList
        query={queueQuery}
        header={header}
        renderItem={(application) => (
          <PressableCard onPress={() => navigation.navigate('StaffApplication', { id: application.id })}>
            <ApplicationSummary application={application} />
            <BuyerRow fullName={application.fullName} />
          </PressableCard>
        )}
        emptyState={<EmptyState icon="assignment" title={t('noApplications')} body={t('noApplicationsBody')} />}
      />
    </Screen>
  )
}
