import { PERIOD_STEP_MONTHS } from '@qist/rules'
import { View } from 'react-native'

import { getBoxClasses } from '@/components/form/Field'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import { useCalculatorContext } from '@/screens/calculator/CalculatorContext'
import type { FinancingControlProps } from '@/screens/calculator/DownPaymentField'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export const PeriodStepper = ({ method }: FinancingControlProps) => {
  const calculator = useCalculatorContext()
  const t = useTranslator(calculatorMessages)
  const label = useTranslator(quoteMessages)(`${method}_period`)
  const { formatMonths } = useFormatter()
  const { minMonths, maxMonths } = calculator.pricing
  const { months } = calculator.values
  const { setMonths } = calculator
  const stepPeriod = (direction: 1 | -1): void => setMonths(months + direction * PERIOD_STEP_MONTHS)

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="grow">
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="muted">
          {t('periodHint', { minMonths, maxMonths })}
        </Text>
      </View>
      <View className={`grow ${getBoxClasses(false)}`}>
        <IconButton
          icon="remove"
          tone="accent"
          label={t('shorterPeriod')}
          isDisabled={months <= minMonths}
          onPress={() => stepPeriod(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={minMonths}
          aria-valuemax={maxMonths}
          aria-valuenow={months}
          aria-valuetext={formatMonths(months)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => stepPeriod(nativeEvent.actionName === 'increment' ? 1 : -1)}
          className="min-h-11 min-w-21 grow justify-center"
        >
          <Text variant="button" align="center">
            {formatMonths(months)}
          </Text>
        </View>
        <IconButton
          icon="add"
          tone="accent"
          label={t('longerPeriod')}
          isDisabled={months >= maxMonths}
          onPress={() => stepPeriod(1)}
        />
      </View>
    </View>
  )
}
