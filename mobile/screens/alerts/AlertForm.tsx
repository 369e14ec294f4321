import { alertInputSchema, type CriteriaInput, type RequestOf } from '@qist/contract'
import { LIMITS, parseMoney } from '@qist/rules'
import { FormProvider, useWatch } from 'react-hook-form'

import { useLowestMonthly } from '@/components/car/useLowestMonthly'
import { Card } from '@/components/Card'
import { FormInput } from '@/components/form/FormInput'
import { MoneyField } from '@/components/form/MoneyField'
import { IconLabel } from '@/components/IconLabel'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toasts'
import { useApiForm } from '@/hooks/useApiForm'
import { useDebouncedValue } from '@/hooks/useDebounce'
import { usePricing } from '@/hooks/usePricing'
import { alertMessages } from '@/lang/alertMessages'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import { CarNameFields, SpecChoiceField, YearRangeFields } from '@/screens/shared/CriteriaFields'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { accountApi, SMALLEST_PAGE } from '@/store/accountApi'
import { publicApi } from '@/store/publicApi'

/** Every criterion is present, so that saving an edit clears the ones that are unset. */
export const pickCriteria = ({
  make = null,
  model = null,
  yearFrom = null,
  yearTo = null,
  maxPriceOMR = null,
  fuel = null,
}: CriteriaInput): CriteriaInput => ({ make, model, yearFrom, yearTo, maxPriceOMR, fuel })

const LiveMatchCount = () => {
  const t = useTranslator(alertMessages)
  const criteria = alertInputSchema.safeParse(useDebouncedValue(useWatch<RequestOf<'createAlert'>>())).data
  const count = publicApi.useGetCarPageQuery({ ...criteria, ...SMALLEST_PAGE }, { skip: !criteria }).currentData?.total
  return (
    <IconLabel aria-live="polite" icon="directions-car" variant="label" tone={count ? 'success' : 'muted'}>
      {count === undefined ? '…' : t('matchCount', { count })}
    </IconLabel>
  )
}

interface AlertFormProps {
  title?: string
  /** Set when editing. */
  alertId?: string
  initialCriteria?: CriteriaInput
  /** Set when the form has a screen of its own, which it closes. */
  onSaved?: () => void
}

export const AlertForm = ({ title, alertId, initialCriteria = {}, onSaved }: AlertFormProps) => {
  const t = useTranslator(alertMessages)
  const tCar = useTranslator(carMessages)
  const [createAlert] = accountApi.useCreateAlertMutation()
  const [updateAlert] = accountApi.useUpdateAlertMutation()
  const form = useApiForm({
    schema: alertInputSchema,
    defaultValues: pickCriteria(initialCriteria),
    onSubmit: async (criteria) => {
      await (alertId ? updateAlert({ ...criteria, id: alertId }) : createAlert(criteria)).unwrap()
      showToast('success', t('alertSaved'))
      form.reset()
      onSaved?.()
    },
  })
  const maxPrice = parseMoney(useWatch({ control: form.control, name: 'maxPriceOMR' }) ?? '')
  const monthly = useLowestMonthly(
    maxPrice !== null && maxPrice <= LIMITS.price ? maxPrice : null,
    usePricing().currentData,
  )

  return (
    <Card title={title}>
      <Text variant="note" tone="muted" className={title ? '-mt-3' : ''}>
        {t('intro')}
      </Text>
      <FormProvider {...form}>
        <CarNameFields />
        <YearRangeFields />
        <FormInput
          as={MoneyField}
          control={form.control}
          name="maxPriceOMR"
          label={tCar('maxPrice')}
          hint={monthly ? t('roughMonthly', monthly) : undefined}
        />
        <SpecChoiceField name="fuel" />
        <LiveMatchCount />
      </FormProvider>
      <SubmitButton form={form} label={t('saveAlert')} />
      {onSaved && <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />}
    </Card>
  )
}
