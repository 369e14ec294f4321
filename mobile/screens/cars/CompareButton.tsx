import { useNavigation } from '@react-navigation/native'

import { IconButton } from '@/components/IconButton'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import { useAppSelector } from '@/store/hooks'

/** Appears in a header once there is a car to compare. */
export const CompareButton = () => {
  const t = useTranslator(carMessages)
  const navigation = useNavigation()
  const carCount = useAppSelector((state) => state.savedCars.compared.length)
  return (
    carCount > 0 && (
      <IconButton
        icon="compare-arrows"
        label={t('openCompare')}
        badgeCount={carCount}
        onPress={() => navigation.navigate('Compare')}
      />
    )
  )
}
