import { carQuerySchema } from '@qist/contract'
import { FormProvider } from 'react-hook-form'

import { Button } from '@/components/Button'
import { Columns } from '@/components/Columns'
import { FormInput } from '@/components/form/FormInput'
import { MoneyField } from '@/components/form/MoneyField'
import { Sheet } from '@/components/Sheet'
import { useApiForm } from '@/hooks/useApiForm'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import { CarNameFields, SpecChoiceField, YearRangeFields } from '@/screens/shared/CriteriaFields'
import { type CarFilters, setFilters } from '@/store/carSearchSlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

/** `filters` is the group of all filters. */
export const FILTER_GROUPS = ['filters', 'make', 'price', 'year'] as const
export type FilterGroup = (typeof FILTER_GROUPS)[number]

const GROUP_BY_FILTER: Record<string, FilterGroup> = {
  make: 'make',
  model: 'make',
  minPriceOMR: 'price',
  maxPriceOMR: 'price',
  maxMonthlyOMR: 'price',
  yearFrom: 'year',
  yearTo: 'year',
} satisfies Partial<Record<keyof CarFilters, FilterGroup>>

export const isInGroup = (filterName: string, group: FilterGroup): boolean =>
  group === 'filters' || GROUP_BY_FILTER[filterName] === group

export const FilterSheet = ({ group, onClose }: { group: FilterGroup; onClose: () => void }) => {
  const t = useTranslator(carMessages)
  const dispatch = useAppDispatch()
  const filters = useAppSelector((state) => state.carSearch.filters)

  const applyFilters = (nextFilters: CarFilters): void => {
    dispatch(setFilters(nextFilters))
    onClose()
  }
  const clearGroup = (): void =>
    applyFilters(Object.fromEntries(Object.entries(filters).filter(([name]) => !isInGroup(name, group))))
  const form = useApiForm({ schema: carQuerySchema, defaultValues: filters, onSubmit: applyFilters })
  const { control } = form

  const footer = (
    <Columns>
      <Button variant="secondary" label={t('clearFilters')} onPress={clearGroup} />
      <Button label={t('showCars')} onPress={form.submitForm} />
    </Columns>
  )
  return (
    <Sheet title={t(group)} onClose={onClose} hasUnsavedChanges={form.hasUnsavedChanges} footer={footer}>
      <FormProvider {...form}>
        {isInGroup('make', group) && <CarNameFields />}
        {isInGroup('yearFrom', group) && <YearRangeFields />}
        {isInGroup('minPriceOMR', group) && (
          <>
            <Columns>
              <FormInput as={MoneyField} control={control} name="minPriceOMR" label={t('minPrice')} />
              <FormInput as={MoneyField} control={control} name="maxPriceOMR" label={t('maxPrice')} />
            </Columns>
            <FormInput
              as={MoneyField}
              control={control}
              name="maxMonthlyOMR"
              label={t('maxMonthly')}
              hint={t('maxMonthlyHint')}
            />
          </>
        )}
        {isInGroup('fuel', group) && <SpecChoiceField name="fuel" />}
        {isInGroup('transmission', group) && <SpecChoiceField name="transmission" />}
      </FormProvider>
    </Sheet>
  )
}
