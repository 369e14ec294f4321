import { describeFieldError } from '@qist/i18n'
import { type Financing, findLeastDownPayment, findShortestPeriod, parseMoney } from '@qist/rules'
import { Pressable, View } from 'react-native'

import { MoneyField } from '@/components/form/MoneyField'
import { Icon } from '@/components/Icon'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'
import { useCalculatorContext } from '@/screens/calculator/CalculatorContext'
import type { FinancingControlProps } from '@/screens/calculator/DownPaymentField'
import type { Calculator } from '@/screens/calculator/useCalculator'
import { setBudgetText } from '@/store/calculatorSlice'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

interface BudgetOptionProps {
  calculator: Calculator
  title: string
  financing: Financing | null
  noFitMessage: string
}

const BudgetOption = ({ calculator, title, financing, noFitMessage }: BudgetOptionProps) => {
  const t = useTranslator(calculatorMessages)
  const { formatMoney, formatMonths } = useFormatter()
  if (!financing) {
    return <Notice tone="muted" message={noFitMessage} />
  }
  const { monthly, months, downPayment } = financing
  const isApplied = months === calculator.values.months && downPayment === calculator.downPaymentAmount
  const applyOption = (): void => {
    calculator.setMonths(months)
    calculator.setDownPaymentAmount(downPayment)
  }
  return (
    <Pressable
      role="button"
      onPress={applyOption}
      className={`flex-row items-center gap-3 rounded-field border p-3 active:opacity-60 ${isApplied ? 'border-accent bg-accent-soft' : 'border-line'}`}
    >
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="note" tone="muted">
          {t('budgetOption', {
            monthly: formatMoney(monthly),
            period: formatMonths(months),
            downPayment: formatMoney(downPayment),
          })}
        </Text>
      </View>
      {isApplied ? (
        <Icon name="check" tone="accent" />
      ) : (
        <Text weight="semibold" tone="accent">
          {t('useOption')}
        </Text>
      )}
    </Pressable>
  )
}

export const BudgetFinder = ({ method }: FinancingControlProps) => {
  const calculator = useCalculatorContext()
  const t = useTranslator(calculatorMessages)
  const language = useLanguage()
  const dispatch = useAppDispatch()
  const budgetText = useAppSelector((state) => state.calculator.budgetText)
  const budget = parseMoney(budgetText)
  const { carTotal, pricing, values, evaluation } = calculator
  const { quote } = evaluation

  return (
    <>
      <MoneyField
        label={t('budget')}
        hint={t('budgetHint')}
        value={budgetText}
        error={budget === null && budgetText.trim() ? describeFieldError('invalid_money', language) : undefined}
        onChangeText={(text) => dispatch(setBudgetText(text))}
      />
      {budget !== null && quote?.method === method && (
        <BudgetOption
          calculator={calculator}
          title={t('shortestPeriod')}
          financing={findShortestPeriod(carTotal, pricing, quote, budget)}
          noFitMessage={t('noPeriodFits')}
        />
      )}
      {budget !== null && (
        <BudgetOption
          calculator={calculator}
          title={t('leastDownPayment')}
          financing={findLeastDownPayment(carTotal, pricing, { method, months: values.months }, budget)}
          noFitMessage={t('noDownPaymentFits')}
        />
      )}
    </>
  )
}
