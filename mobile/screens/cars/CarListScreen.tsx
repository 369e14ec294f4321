import { useNavigation } from '@react-navigation/native'

import { BrandMark } from '@/components/BrandMark'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { useDebouncedValue } from '@/hooks/useDebounce'
import { usePricing } from '@/hooks/usePricing'
import { carMessages } from '@/lang/carMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { CarListHeader } from '@/screens/cars/CarListHeader'
import { CarListItem } from '@/screens/cars/CarListItem'
import { CompareButton } from '@/screens/cars/CompareButton'
import { TabScreen } from '@/screens/shared/Screen'
import { omitUnset, resetSearch } from '@/store/carSearchSlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { publicApi } from '@/store/publicApi'

export const CarListScreen = () => {
  const t = useTranslator(carMessages)
  const tCommon = useTranslator(commonMessages)
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { searchText, filters, sort } = useAppSelector((state) => state.carSearch)
  const criteria = omitUnset({ ...filters, q: useDebouncedValue(searchText.trim()) })
  const carsQuery = publicApi.useListCarsInfiniteQuery({ ...criteria, sort })
  const pricingQuery = usePricing()

  return (
    <TabScreen title={tCommon('appName')} logo={<BrandMark size={32} />} actions={<CompareButton />}>
      <PagedList
        query={{ ...carsQuery, refetch: () => Promise.all([carsQuery.refetch(), pricingQuery.refetch()]) }}
        header={<CarListHeader carCount={carsQuery.currentData?.pages[0]?.total} />}
        renderItem={(car) => <CarListItem car={car} pricing={pricingQuery.currentData} />}
        emptyState={
          <EmptyState icon="search-off" title={t('noMatches')} body={t('noMatchesBody')}>
            <Button label={t('createAlert')} onPress={() => navigation.navigate('NewAlert', criteria)} />
            <Button variant="link" label={t('clearFilters')} onPress={() => dispatch(resetSearch({}))} />
          </EmptyState>
        }
      />
    </TabScreen>
  )
}
