import type { CarCriteria, CarName } from '@qist/rules'

import { formatters } from './format'
import { defineMessages, type Language } from './translator'
import { vocabulary } from './vocabulary'

export type NamedCriteria = CarCriteria & CarName

export const alertSentenceMessages = defineMessages({
  anyCar: { en: 'Any car', ar: 'أي سيارة' },
  anyNamed: { en: 'Any %{name}', ar: 'أي سيارة %{name}' },
  anyWithFuel: { en: 'Any %{fuel} car', ar: 'أي سيارة %{fuel}' },
  namedWithFuel: { en: 'Any %{fuel} %{name}', ar: '%{name} %{fuel}' },
  inYear: { en: ' from %{year}', ar: ' موديل %{year}' },
  betweenYears: { en: ' from %{yearFrom} to %{yearTo}', ar: ' من %{yearFrom} إلى %{yearTo}' },
  fromYear: { en: ' from %{yearFrom} onward', ar: ' من %{yearFrom} فأحدث' },
  untilYear: { en: ' from %{yearTo} or earlier', ar: ' من %{yearTo} فأقدم' },
  maxPrice: { en: ', up to %{price}', ar: '، بسعر لا يتجاوز %{price}' },
})

const describeSubject = (criteria: NamedCriteria, language: Language): string => {
  const t = alertSentenceMessages[language]
  const name = formatters[language].formatCarName(criteria)
  if (criteria.fuel === null) {
    return name ? t('anyNamed', { name }) : t('anyCar')
  }
  const fuel = vocabulary[language](criteria.fuel).toLowerCase()
  return name ? t('namedWithFuel', { name, fuel }) : t('anyWithFuel', { fuel })
}

const describeYears = ({ yearFrom, yearTo }: NamedCriteria, language: Language): string => {
  const t = alertSentenceMessages[language]
  if (yearFrom === null) {
    return yearTo === null ? '' : t('untilYear', { yearTo })
  }
  if (yearTo === null) {
    return t('fromYear', { yearFrom })
  }
  return yearFrom === yearTo ? t('inYear', { year: yearFrom }) : t('betweenYears', { yearFrom, yearTo })
}

export const describeAlert = (criteria: NamedCriteria, language: Language): string => {
  const t = alertSentenceMessages[language]
  const { maxPrice } = criteria
  const priceClause = maxPrice === null ? '' : t('maxPrice', { price: formatters[language].formatMoney(maxPrice) })
  return describeSubject(criteria, language) + describeYears(criteria, language) + priceClause
}
