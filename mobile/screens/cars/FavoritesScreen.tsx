import type { Car } from '@qist/contract'

import { EmptyState } from '@/components/EmptyState'
import { PagedList, type PagedQueryResult } from '@/components/PagedList'
import { Text } from '@/components/Text'
import { usePricing } from '@/hooks/usePricing'
import { useRefreshedCar } from '@/hooks/useRefreshedCar'
import { carMessages } from '@/lang/carMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { CarListItem, type CarListItemProps } from '@/screens/cars/CarListItem'
import { CompareButton } from '@/screens/cars/CompareButton'
import { BrowseCarsButton } from '@/screens/shared/BrowseCarsButton'
import { TabScreen } from '@/screens/shared/Screen'
import { accountApi } from '@/store/accountApi'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { publicApi } from '@/store/publicApi'
import { selectIsSignedIn } from '@/store/sessionSlice'

type FavoritesProps = Pick<CarListItemProps, 'pricing'>

const NoFavorites = () => {
  const t = useTranslator(carMessages)
  return (
    <EmptyState icon="favorite-border" title={t('noFavorites')} body={t('noFavoritesBody')}>
      <BrowseCarsButton />
    </EmptyState>
  )
}

const AccountFavorites = ({ pricing }: FavoritesProps) => (
  <PagedList
    query={accountApi.useListFavoritesInfiniteQuery({})}
    renderItem={(car) => <CarListItem car={car} pricing={pricing} />}
    emptyState={<NoFavorites />}
  />
)

const GuestFavorite = ({ car, pricing }: CarListItemProps) => (
  <CarListItem car={useRefreshedCar(car)} pricing={pricing} />
)

const GuestFavorites = ({ pricing }: FavoritesProps) => {
  const t = useTranslator(carMessages)
  const dispatch = useAppDispatch()
  const cars = useAppSelector((state) => state.savedCars.guestFavorites)
  const localQuery: PagedQueryResult<Car> = {
    currentData: { pages: [{ items: [...cars].reverse(), nextCursor: null }] },
    isFetching: false,
    hasNextPage: false,
    fetchNextPage: () => undefined,
    refetch: async () => dispatch(publicApi.util.invalidateTags(['Cars', 'Pricing'])),
  }
  return (
    <PagedList
      query={localQuery}
      header={
        cars.length > 0 && (
          <Text variant="note" tone="muted">
            {t('guestFavorites')}
          </Text>
        )
      }
      renderItem={(car) => <GuestFavorite car={car} pricing={pricing} />}
      emptyState={<NoFavorites />}
    />
  )
}

export const FavoritesScreen = () => {
  const t = useTranslator(commonMessages)
  const pricing = usePricing().currentData
  const isSignedIn = useAppSelector(selectIsSignedIn)
  return (
    <TabScreen title={t('Favorites')} actions={<CompareButton />}>
      {isSignedIn ? <AccountFavorites pricing={pricing} /> : <GuestFavorites pricing={pricing} />}
    </TabScreen>
  )
}
