import type { RequestOf } from '@qist/contract'
import { findMake, findModel } from '@qist/rules'
import { useFormContext, useWatch } from 'react-hook-form'

import { Card } from '@/components/Card'
import { Columns } from '@/components/Columns'
import { FormInput } from '@/components/form/FormInput'
import { MoneyField } from '@/components/form/MoneyField'
import { COST_NAMES } from '@/components/quote/quoteRows'
import { Text } from '@/components/Text'
import { useCatalog } from '@/hooks/useCatalog'
import { carEditorMessages } from '@/lang/carEditorMessages'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import { CarNameFields, SpecChoiceField } from '@/screens/shared/CriteriaFields'

export const CarFields = () => {
  const t = useTranslator(carEditorMessages)
  const tCar = useTranslator(carMessages)
  const tQuote = useTranslator(quoteMessages)
  const catalog = useCatalog()
  const { control } = useFormContext<RequestOf<'createCar'>>()
  const [make, model] = useWatch({ control, name: ['make', 'model'] })
  const isNewMake = make !== '' && !findMake(catalog, make)
  const isNewModel = model !== '' && !findModel(catalog, { make, model })

  return (
    <>
      <Card title={t('specs')}>
        <CarNameFields isEditor />
        {isNewMake && <FormInput control={control} name="makeAr" label={t('makeAr')} direction="rtl" />}
        {isNewModel && <FormInput control={control} name="modelAr" label={t('modelAr')} direction="rtl" />}
        <Columns>
          <FormInput control={control} name="year" label={tCar('year')} inputMode="numeric" />
          <FormInput control={control} name="mileageKm" label={t('mileageKm')} inputMode="numeric" />
        </Columns>
        <SpecChoiceField isEditor name="fuel" />
        <SpecChoiceField isEditor name="transmission" />
        <FormInput control={control} name="color" label={tCar('color')} />
      </Card>
      <Card title={t('costs')}>
        <Text variant="note" tone="muted" className="-mt-3">
          {t('costsHint')}
        </Text>
        {COST_NAMES.map((name) => (
          <FormInput key={name} as={MoneyField} control={control} name={`${name}OMR`} label={tQuote(name)} />
        ))}
      </Card>
    </>
  )
}
