import type { RequestOf } from '@qist/contract'
import { vocabulary } from '@qist/i18n'
import { type CatalogName, findMake, FUELS, TRANSMISSIONS } from '@qist/rules'
import { useFormContext, useWatch } from 'react-hook-form'

import { Columns } from '@/components/Columns'
import { FormChips } from '@/components/form/ChipGroup'
import { type Option, toOptions } from '@/components/form/choice'
import { FormSelect } from '@/components/form/SelectField'
import { useCatalog } from '@/hooks/useCatalog'
import { carMessages } from '@/lang/carMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useLanguage, useTranslator } from '@/lang/language'

// Fields that the filters, the alert form and the car editor share. They need a FormProvider.

type CriteriaValues = RequestOf<'listCars'>

const LISTED_YEAR_COUNT = 40
// Next year's models go on sale this year.
const NEWEST_YEAR = new Date().getFullYear() + 1
const YEAR_OPTIONS = toOptions(
  Array.from({ length: LISTED_YEAR_COUNT }, (_, index) => String(NEWEST_YEAR - index)),
  String,
)

const useAnyOption = (): Option<string> => ({ value: '', label: useTranslator(commonMessages)('any') })

/** The car editor requires both names and may add new ones. */
export const CarNameFields = ({ isEditor }: { isEditor?: boolean }) => {
  const t = useTranslator(carMessages)
  const { control, setValue } = useFormContext<CriteriaValues>()
  const make = useWatch({ control, name: 'make' })
  const catalog = useCatalog()
  const isArabic = useLanguage() === 'ar'
  const toOption = ({ name, nameAr, aliases }: CatalogName): Option<string> => ({
    value: name,
    label: isArabic ? nameAr : name,
    keywords: [name, nameAr, ...aliases],
  })
  const makes = catalog.makes.map(toOption)
  const models = findMake(catalog, make ?? '')?.models.map(toOption) ?? []
  const anyOption = useAnyOption()
  const leadingOptions = isEditor ? [] : [anyOption]
  return (
    <Columns>
      <FormSelect
        control={control}
        name="make"
        label={t('make')}
        options={[...leadingOptions, ...makes]}
        allowsNewOption={isEditor}
        onValueChange={() => setValue('model', '')}
      />
      <FormSelect
        control={control}
        name="model"
        label={t('model')}
        options={[...leadingOptions, ...models]}
        allowsNewOption={isEditor}
        isDisabled={!make}
      />
    </Columns>
  )
}

export const YearRangeFields = () => {
  const t = useTranslator(carMessages)
  const { control } = useFormContext<CriteriaValues>()
  const options = [useAnyOption(), ...YEAR_OPTIONS]
  return (
    <Columns>
      <FormSelect control={control} name="yearFrom" label={t('yearFrom')} options={options} />
      <FormSelect control={control} name="yearTo" label={t('yearTo')} options={options} />
    </Columns>
  )
}

export const SpecChoiceField = ({ name, isEditor }: { name: 'fuel' | 'transmission'; isEditor?: boolean }) => {
  const t = useTranslator(carMessages)
  const { control } = useFormContext<CriteriaValues>()
  const anyOption = { ...useAnyOption(), value: null }
  const options = toOptions(name === 'fuel' ? FUELS : TRANSMISSIONS, useTranslator(vocabulary))
  return (
    <FormChips control={control} name={name} label={t(name)} options={isEditor ? options : [anyOption, ...options]} />
  )
}
