import type { Car } from '@qist/contract'
import { LIMITS } from '@qist/rules'
import { useState } from 'react'

import { OptionList } from '@/components/form/OptionSheet'
import { SearchField } from '@/components/form/SearchField'
import { QueryView } from '@/components/QueryView'
import { Sheet } from '@/components/Sheet'
import { useDebouncedValue } from '@/hooks/useDebounce'
import { carMessages } from '@/lang/carMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { staffMessages } from '@/lang/staffMessages'
import { publicApi } from '@/store/publicApi'

interface OfferCarSheetProps {
  selectedCar: Car | undefined
  onSelect: (car: Car | undefined) => void
  onClose: () => void
}

export const OfferCarSheet = ({ selectedCar, onSelect, onClose }: OfferCarSheetProps) => {
  const t = useTranslator(staffMessages)
  const tCar = useTranslator(carMessages)
  const { formatCarTitle, formatMoney } = useFormatter()
  const [searchText, setSearchText] = useState('')
  const carsQuery = publicApi.useGetCarPageQuery({ q: useDebouncedValue(searchText), limit: LIMITS.pageSize })
  return (
    <Sheet title={t('offerCar')} onClose={onClose}>
      <SearchField label={tCar('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={carsQuery}>
        {({ items }) => (
          <OptionList
            label={t('offerCar')}
            options={[
              { value: undefined, label: t('noOfferCar') },
              ...items.map((car) => ({
                value: car.id,
                label: `${formatCarTitle(car)} · ${formatMoney(car.priceOMR)}`,
              })),
            ]}
            value={selectedCar?.id}
            onChange={(carId) => {
              onSelect(items.find(({ id }) => id === carId))
              onClose()
            }}
          />
        )}
      </QueryView>
    </Sheet>
  )
}
