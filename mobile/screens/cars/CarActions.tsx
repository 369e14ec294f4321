import type { Car } from '@qist/contract'
import { LIMITS } from '@qist/rules'
import { useNavigation } from '@react-navigation/native'
import { Pressable, View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toasts'
import { useFavorite } from '@/hooks/useFavorite'
import { carMessages } from '@/lang/carMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { addSavedCar, removeSavedCars } from '@/store/savedCarsSlice'

interface ActionTileProps {
  icon: IconName
  label: string
  accessibilityLabel?: string
  isSelected?: boolean
  onPress: () => void
}

const ActionTile = ({ icon, label, accessibilityLabel, isSelected, onPress }: ActionTileProps) => (
  <Pressable
    role="button"
    aria-label={accessibilityLabel}
    onPress={onPress}
    className={`min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-field border px-2 active:opacity-60 ${isSelected ? 'border-accent bg-accent-soft' : 'border-line bg-surface'}`}
  >
    <Icon name={icon} tone="accent" />
    <Text variant="label">{label}</Text>
  </Pressable>
)

export const CarActions = ({ car }: { car: Car }) => {
  const t = useTranslator(carMessages)
  const { formatCarTitle } = useFormatter()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { isFavorite, onToggleFavorite } = useFavorite(car)
  const comparedCars = useAppSelector((state) => state.savedCars.compared)
  const isCompared = comparedCars.some(({ id }) => id === car.id)

  const toggleCompared = (): void => {
    const toastOptions = { body: t('compareHint'), onPress: () => navigation.navigate('Compare') }
    if (isCompared) {
      dispatch(removeSavedCars({ list: 'compared', carIds: [car.id] }))
    } else if (comparedCars.length >= LIMITS.comparedCars) {
      showToast('error', t('compareFull'), toastOptions)
    } else {
      dispatch(addSavedCar({ list: 'compared', car }))
      showToast('success', t('compareAdded'), toastOptions)
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionTile
        icon="compare-arrows"
        label={t('compare')}
        accessibilityLabel={t(isCompared ? 'removeFromCompare' : 'addToCompare')}
        isSelected={isCompared}
        onPress={toggleCompared}
      />
      <ActionTile
        icon={isFavorite ? 'favorite' : 'favorite-border'}
        label={t('favorite')}
        accessibilityLabel={t(isFavorite ? 'removeFavorite' : 'addFavorite', { car: formatCarTitle(car) })}
        isSelected={isFavorite}
        onPress={onToggleFavorite}
      />
      <ActionTile icon="star-border" label={t('reviews')} onPress={() => navigation.navigate('Reviews')} />
    </View>
  )
}
