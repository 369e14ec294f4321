import { formatters, type Language } from '@qist/i18n'
import type { Quote } from '@qist/rules'
import { View } from 'react-native'

import { announceOnIos } from '@/components/announce'
import { Text } from '@/components/Text'
import { useTextBasis } from '@/components/useTextBasis'
import { useDebouncedEffect } from '@/hooks/useDebounce'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useLanguage, useTranslator } from '@/lang/language'
import { useCalculatorContext } from '@/screens/calculator/CalculatorContext'
import { ConnectNotice, OnlineButton } from '@/screens/shared/SubmitButton'

const describeResult = (quote: Quote | undefined, language: Language): { amount: string; terms: string } => {
  const t = calculatorMessages[language]
  const { formatMoney, formatMonths } = formatters[language]
  if (!quote) {
    return { amount: '', terms: t('needsValidAmount') }
  }
  return quote.method === 'cash'
    ? { amount: formatMoney(quote.total), terms: t('footerCash') }
    : { amount: formatMoney(quote.monthly), terms: t('footerMonthly', { period: formatMonths(quote.months) }) }
}

/** Keeps the result in view above the keyboard, and announces it to screen readers. */
export const CalculatorFooter = () => {
  const calculator = useCalculatorContext()
  const t = useTranslator(calculatorMessages)
  const { quote } = calculator.evaluation
  const { amount, terms } = describeResult(quote, useLanguage())
  useDebouncedEffect(() => announceOnIos(`${amount} ${terms}`), amount + terms)

  return (
    <>
      <ConnectNotice />
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <View accessible aria-live="polite" testID="live-result">
          {quote && <Text variant="heading">{amount}</Text>}
          <Text variant="caption" tone="muted">
            {terms}
          </Text>
        </View>
        <View className="shrink grow" style={useTextBasis(8)}>
          <OnlineButton label={t('applyWithTerms')} isDisabled={!quote} onPress={calculator.applyWithTerms} />
        </View>
      </View>
    </>
  )
}
