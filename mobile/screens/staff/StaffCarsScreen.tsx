import { CAR_STATUSES, type CarStatus } from '@qist/rules'
import { useState } from 'react'

import { Button } from '@/components/Button'
import { CarSummaryRow } from '@/components/car/CarSummaryRow'
import { PressableCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ChipGroup } from '@/components/form/ChipGroup'
import { toOptions } from '@/components/form/choice'
import { SearchField } from '@/components/form/SearchField'
import { PagedList } from '@/components/PagedList'
import { CarStatusPill } from '@/components/StatusPills'
import { useDebouncedValue } from '@/hooks/useDebounce'
import { carEditorMessages } from '@/lang/carEditorMessages'
import { carMessages } from '@/lang/carMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { Screen } from '@/screens/shared/Screen'
import { staffApi } from '@/store/staffApi'

export const StaffCarsScreen = ({ navigation }: ScreenProps<'StaffCars'>) => {
  const t = useTranslator(carEditorMessages)
  const tCar = useTranslator(carMessages)
  const tCommon = useTranslator(commonMessages)
  const { formatMoney } = useFormatter()
  const [searchText, setSearchText] = useState('')
  const [status, setStatus] = useState<CarStatus | null>(null)
  const carsQuery = staffApi.useListStaffCarsInfiniteQuery({ status, q: useDebouncedValue(searchText) })

  const header = (
    <>
      <Button icon="add" label={t('addCar')} onPress={() => navigation.navigate('NewCar')} />
      <SearchField label={tCar('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <ChipGroup
        label={tCommon('status')}
        options={[{ value: null, label: tCommon('all') }, ...toOptions(CAR_STATUSES, tCar)]}
        value={status}
        onChange={setStatus}
      />
    </>
  )
  return (
    <Screen title={tCommon('Cars')}>
      <PagedList
        query={carsQuery}
        header={header}
        renderItem={(car) => (
          <PressableCard onPress={() => navigation.navigate('EditCar', { id: car.id })}>
            <CarSummaryRow
              car={car}
              subtitle={formatMoney(car.priceOMR)}
              accessory={<CarStatusPill status={car.status} />}
            />
          </PressableCard>
        )}
        emptyState={<EmptyState icon="directions-car" title={t('noCars')} body={t('noCarsBody')} />}
      />
    </Screen>
  )
}
