import type { Car } from '@qist/contract'
import { vocabulary } from '@qist/i18n'
import { getColorName } from '@qist/rules'

import type { IconName } from '@/components/Icon'
import { carMessages } from '@/lang/carMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'

export interface CarSpec {
  icon: IconName
  label: string
  value: string
}

export const useCarSpecs = (car: Car): Record<'year' | 'mileage' | 'transmission' | 'fuel' | 'color', CarSpec> => {
  const t = useTranslator(carMessages)
  const tVocabulary = useTranslator(vocabulary)
  const { formatMileage } = useFormatter()
  const language = useLanguage()
  return {
    year: { icon: 'calendar-today', label: t('year'), value: String(car.year) },
    mileage: { icon: 'speed', label: t('mileage'), value: formatMileage(car.mileageKm) },
    transmission: { icon: 'settings', label: t('transmission'), value: tVocabulary(car.transmission) },
    fuel: { icon: 'local-gas-station', label: t('fuel'), value: tVocabulary(car.fuel) },
    color: { icon: 'palette', label: t('color'), value: getColorName(car.color)[language] },
  }
}
