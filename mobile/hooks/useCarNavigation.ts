import { type Car, encodeQuote } from '@qist/contract'
import type { Quote } from '@qist/rules'
import { useNavigation } from '@react-navigation/native'

import { setQuoteDraft } from '@/store/calculatorSlice'
import { type CarFilters, resetSearch } from '@/store/carSearchSlice'
import { useAppDispatch } from '@/store/hooks'
import { publicApi } from '@/store/publicApi'

interface CarNavigation {
  openCar: (car: Car) => void
  openCarList: (filters?: CarFilters) => void
  openApply: (car: Car, quote: Quote) => void
}

export const useCarNavigation = (): CarNavigation => {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  return {
    openCar: (car) => {
      // A list item is a whole car, so its details open at once, offline too.
      dispatch(publicApi.util.upsertQueryEntries([{ endpointName: 'getCar', arg: { id: car.id }, value: car }]))
      navigation.navigate('CarDetails', { id: car.id })
    },
    openCarList: (filters = {}) => {
      dispatch(resetSearch(filters))
      navigation.navigate('Tabs', { screen: 'Cars' }, { pop: true })
    },
    openApply: (car, quote) => {
      dispatch(setQuoteDraft({ car, quote: encodeQuote(quote) }))
      navigation.navigate('Apply', { id: car.id })
    },
  }
}
