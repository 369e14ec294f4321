import type { Car } from '@qist/contract'
import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { useCarNavigation } from '@/hooks/useCarNavigation'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import { BrowseCarsButton } from '@/screens/shared/BrowseCarsButton'

const SimilarCarButtons = ({ car: { make, model } }: { car: Car }) => {
  const t = useTranslator(carMessages)
  const navigation = useNavigation()
  const { openCarList } = useCarNavigation()
  return (
    <>
      <Button label={t('similarCars')} onPress={() => openCarList({ make })} />
      <Button
        variant="link"
        label={t('similarAlert')}
        onPress={() => navigation.navigate('NewAlert', { make, model })}
      />
    </>
  )
}

/** Replaces the Apply button of a car that is off sale. */
export const UnavailableCarFooter = ({ car }: { car: Car }) => (
  <>
    <Notice tone="warning" message={useTranslator(carMessages)('unavailable')} />
    <SimilarCarButtons car={car} />
  </>
)

/** Replaces a screen whose car is unpublished. `car` is the cached copy, if there is one. */
export const UnpublishedCarView = ({ car }: { car: Car | undefined }) => {
  const t = useTranslator(carMessages)
  return (
    <EmptyState icon="directions-car" title={t('unavailable')} body={t('unavailableBody')}>
      {car ? <SimilarCarButtons car={car} /> : <BrowseCarsButton />}
    </EmptyState>
  )
}
