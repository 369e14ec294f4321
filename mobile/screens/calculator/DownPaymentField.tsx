import { describeFieldError, describeTermsError, type Language, vocabulary } from '@qist/i18n'
import { type FinancingMethod, formatAmount, getDownPaymentRange, isInRange, parseAlternativeMoney } from '@qist/rules'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { useMoneyHint } from '@/components/form/MoneyField'
import { TextField } from '@/components/form/TextField'
import { SegmentedControl } from '@/components/SegmentedControl'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import { useCalculatorContext } from '@/screens/calculator/CalculatorContext'
import type { Calculator } from '@/screens/calculator/useCalculator'

export interface FinancingControlProps {
  method: FinancingMethod
}

const describeError = ({ evaluation: { error }, values }: Calculator, language: Language): string | undefined => {
  if (error?.code === 'unreadable') {
    return describeFieldError(values.downPayment.unit === 'omr' ? 'invalid_money' : 'invalid_percent', language)
  }
  return error && describeTermsError(error, language)
}

/** One-tap corrections for an amount that is out of range. */
const Corrections = ({ method }: FinancingControlProps) => {
  const calculator = useCalculatorContext()
  const t = useTranslator(calculatorMessages)
  const { formatMoney } = useFormatter()
  const { carTotal, pricing, values, evaluation, setDownPaymentAmount } = calculator
  const { error } = evaluation
  const range = getDownPaymentRange(carTotal, pricing, method)
  if (!error || !('limit' in error) || !isInRange(error.limit, range)) {
    return null
  }
  const alternative = values.downPayment.unit === 'omr' ? parseAlternativeMoney(values.downPayment.text) : null
  return (
    <View className="items-start">
      {alternative !== null && isInRange(alternative, range) && (
        <Button
          variant="link"
          label={t('misread', { amount: formatAmount(alternative).replace(/\.000$/, '') })}
          onPress={() => setDownPaymentAmount(alternative)}
        />
      )}
      <Button
        variant="link"
        className="max-w-full"
        label={t(error.code, { amount: formatMoney(error.limit) })}
        onPress={() => setDownPaymentAmount(error.limit)}
      />
    </View>
  )
}

export const DownPaymentField = ({ method }: FinancingControlProps) => {
  const calculator = useCalculatorContext()
  const t = useTranslator(calculatorMessages)
  const tQuote = useTranslator(quoteMessages)
  const language = useLanguage()
  const { formatMoney, formatPercent } = useFormatter()
  const { carTotal, pricing, downPaymentAmount, setDownPaymentText, switchUnit } = calculator
  const { text, unit } = calculator.values.downPayment
  const minimumHint = t('minimumHint', {
    amount: formatMoney(getDownPaymentRange(carTotal, pricing, method).min),
    percent: formatPercent(pricing.minDownPercent[method]),
  })

  return (
    <View>
      <TextField
        label={tQuote(`${method}_down`)}
        isEmphasized
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={setDownPaymentText}
        error={describeError(calculator, language)}
        hint={useMoneyHint(text, downPaymentAmount, calculator.evaluation.error ? undefined : minimumHint)}
        accessory={
          <SegmentedControl
            label={t('unit')}
            options={[
              { value: 'omr', label: vocabulary[language]('currency') },
              { value: 'percent', label: '%' },
            ]}
            value={unit}
            onChange={switchUnit}
          />
        }
      />
      <Corrections method={method} />
    </View>
  )
}
