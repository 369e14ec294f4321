import { decodePricing, PRICING_DEFAULTS, pricingInputSchema, type RequestOf } from '@qist/contract'
import { LIMITS } from '@qist/rules'
import { useWatch } from 'react-hook-form'

import { Card } from '@/components/Card'
import { Columns } from '@/components/Columns'
import { FormInput } from '@/components/form/FormInput'
import { PhoneField } from '@/components/form/PhoneField'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { Text } from '@/components/Text'
import { useApiForm } from '@/hooks/useApiForm'
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave'
import { useFreshSnapshot } from '@/hooks/useFreshSnapshot'
import { commonMessages } from '@/lang/commonMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { staffMessages } from '@/lang/staffMessages'
import { Screen } from '@/screens/shared/Screen'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { UnsavedChangesGuard } from '@/screens/shared/UnsavedChangesGuard'
import { PricingExample } from '@/screens/staff/PricingExample'
import { publicApi } from '@/store/publicApi'
import { staffApi } from '@/store/staffApi'

const PERCENT_FIELDS = [
  { name: 'cashDiscountPct', max: LIMITS.cashDiscount },
  { name: 'installmentProfitRatePct', max: LIMITS.profitRate },
  { name: 'leaseProfitRatePct', max: LIMITS.profitRate },
  { name: 'minDownPct', max: LIMITS.minDownPercent },
  { name: 'leaseMinDownPct', max: LIMITS.minDownPercent },
] as const

const UNSET_PRICING = {
  ...PRICING_DEFAULTS,
  cashDiscountPct: '',
  installmentProfitRatePct: '',
  leaseProfitRatePct: '',
  contactPhone: '',
  paymentInstructionsAr: '',
  paymentInstructionsEn: '',
}

const PricingForm = ({ settings }: { settings: RequestOf<'savePricing'> }) => {
  const t = useTranslator(staffMessages)
  const tCommon = useTranslator(commonMessages)
  const { formatPercent } = useFormatter()
  const closeAfterSave = useCloseAfterSave()
  const [savePricing] = staffApi.useSavePricingMutation()
  const form = useApiForm({
    schema: pricingInputSchema,
    defaultValues: settings,
    onSubmit: (values) => savePricing(values).unwrap().then(closeAfterSave),
  })
  const { control } = form
  const validSettings = pricingInputSchema.safeParse(useWatch({ control })).data

  return (
    <ScrollBody footer={<SubmitButton form={form} label={tCommon('save')} />}>
      <Card title={t('rates')}>
        {PERCENT_FIELDS.map(({ name, max }) => (
          <FormInput
            key={name}
            control={control}
            name={name}
            label={t(name)}
            hint={t('percentBounds', { max: formatPercent(max) })}
            inputMode="decimal"
            trailing={
              <Text tone="muted" className="pe-3">
                %
              </Text>
            }
          />
        ))}
        <Columns>
          <FormInput
            control={control}
            name="minMonths"
            label={t('minMonths')}
            hint={t('monthBounds')}
            inputMode="numeric"
          />
          <FormInput
            control={control}
            name="maxMonths"
            label={t('maxMonths')}
            hint={t('monthBounds')}
            inputMode="numeric"
          />
        </Columns>
      </Card>
      <PricingExample pricing={validSettings && decodePricing(validSettings)} />
      <Card title={t('dealerContact')}>
        <FormInput as={PhoneField} control={control} name="contactPhone" label={t('contactPhone')} />
        <FormInput
          multiline
          control={control}
          name="paymentInstructionsAr"
          label={t('paymentInstructionsAr')}
          direction="rtl"
        />
        <FormInput
          multiline
          control={control}
          name="paymentInstructionsEn"
          label={t('paymentInstructionsEn')}
          direction="ltr"
        />
      </Card>
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </ScrollBody>
  )
}

export const PricingScreen = () => {
  const t = useTranslator(staffMessages)
  const pricingQuery = useFreshSnapshot(publicApi.useGetPricingQuery({}))
  return (
    <Screen title={t('pricing')}>
      <QueryView query={pricingQuery} notFound={<PricingForm key="unset" settings={UNSET_PRICING} />}>
        {(settings) => <PricingForm settings={settings} />}
      </QueryView>
    </Screen>
  )
}
