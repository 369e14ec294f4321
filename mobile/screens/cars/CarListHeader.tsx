import { CAR_SORTS } from '@qist/contract'
import { useState } from 'react'
import { Pressable, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { toOptions } from '@/components/form/choice'
import { OptionSheet } from '@/components/form/OptionSheet'
import { SearchField } from '@/components/form/SearchField'
import { IconLabel } from '@/components/IconLabel'
import { Text } from '@/components/Text'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import { FILTER_GROUPS, type FilterGroup, FilterSheet, isInGroup } from '@/screens/cars/FilterSheet'
import { setSearchText, setSort } from '@/store/carSearchSlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

export const CarListHeader = ({ carCount }: { carCount: number | undefined }) => {
  const t = useTranslator(carMessages)
  const dispatch = useAppDispatch()
  const { searchText, filters, sort } = useAppSelector((state) => state.carSearch)
  const [openSheet, setOpenSheet] = useState<FilterGroup | 'sort' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  return (
    <>
      <SearchField
        label={t('searchPlaceholder')}
        value={searchText}
        onChangeText={(text) => dispatch(setSearchText(text))}
      />
      <View className="flex-row flex-wrap gap-2">
        {FILTER_GROUPS.map((group) => (
          <Chip
            key={group}
            label={t(group)}
            icon={group === 'filters' ? 'tune' : undefined}
            trailingIcon={group === 'filters' ? undefined : 'expand-more'}
            isSelected={Object.keys(filters).some((name) => isInGroup(name, group))}
            onPress={() => setOpenSheet(group)}
          />
        ))}
      </View>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="note" tone="muted" aria-live="polite">
          {carCount !== undefined && t('carCount', { count: carCount })}
        </Text>
        <Pressable
          role="button"
          aria-label={`${t('sortBy')}: ${t(sort)}`}
          onPress={() => setOpenSheet('sort')}
          className="min-h-11 justify-center active:opacity-60"
        >
          <IconLabel icon="swap-vert" variant="label" tone="ink">
            {t(sort)}
          </IconLabel>
        </Pressable>
      </View>
      {openSheet === 'sort' && (
        <OptionSheet
          label={t('sortBy')}
          options={toOptions(CAR_SORTS, t)}
          value={sort}
          onChange={(value) => dispatch(setSort(value))}
          onClose={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== 'sort' && <FilterSheet group={openSheet} onClose={closeSheet} />}
    </>
  )
}
