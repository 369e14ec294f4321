import { formatAmount, PURCHASE_METHODS, type PurchaseMethod } from '@qist/rules'
import { useDeferredValue } from 'react'
import { Pressable, View } from 'react-native'

import { Text, type TextProps } from '@/components/Text'
import { useTextBasis } from '@/components/useTextBasis'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import { useCalculatorContext } from '@/screens/calculator/CalculatorContext'
import { evaluateValues } from '@/screens/calculator/calculatorForm'
import type { Calculator } from '@/screens/calculator/useCalculator'

const NO_BREAK_SPACE = '\u00a0'

/** A tile on a 320-point screen fits nine characters at heading size and ten at body size. */
const getAmountVariant = (amount: string): TextProps['variant'] => {
  if (amount.length <= 9) {
    return 'heading'
  }
  return amount.length === 10 ? 'body' : 'caption'
}

const MethodTile = ({ calculator, method }: { calculator: Calculator; method: PurchaseMethod }) => {
  const t = useTranslator(calculatorMessages)
  const tQuote = useTranslator(quoteMessages)
  const { formatMoney, formatPercent } = useFormatter()
  const { values, costs, pricing, setMethod } = calculator
  const { quote, error } = evaluateValues({ ...values, method }, costs, pricing)
  const amount = quote ? formatAmount(quote.method === 'cash' ? quote.total : quote.monthly) : ''
  const isSelected = values.method === method
  const mainTone = isSelected ? 'accent' : 'ink'
  const captionTone = isSelected ? 'accent' : 'muted'
  const border = isSelected ? 'border-2 border-accent bg-accent-soft p-1.75' : 'border border-line bg-surface p-2'

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => setMethod(method)}
      style={useTextBasis(5.6)}
      className={`shrink grow rounded-field active:opacity-70 ${border}`}
    >
      <Text variant="label" tone={mainTone} align="center" className="-mx-1.5">
        {tQuote(method)}
      </Text>
      <View className="-mx-1.5 min-h-11 justify-end">
        {quote ? (
          <>
            <Text
              variant={getAmountVariant(amount)}
              weight="semibold"
              tone={mainTone}
              align="center"
              adjustsFontSizeToFit
              numberOfLines={1}
            >
              {amount}
            </Text>
            <Text variant="caption" tone={captionTone} align="center">
              {t(method === 'cash' ? 'once' : 'perMonth')}
            </Text>
          </>
        ) : (
          <Text variant="caption" weight="medium" tone={mainTone} align="center">
            {error.code === 'down_payment_too_low'
              ? t('needsAtLeast', { amount: formatMoney(error.limit).replace(NO_BREAK_SPACE, ' ') })
              : t('needsValidAmount')}
          </Text>
        )}
      </View>
      <View className={`my-1 h-px ${isSelected ? 'bg-accent opacity-25' : 'bg-line'}`} />
      <Text variant="caption" tone={captionTone} align="center" className="-mx-1.5">
        {method === 'cash'
          ? t('discountTile', { percent: formatPercent(pricing.cashDiscount) })
          : t('rateTile', { percent: formatPercent(pricing.profitRate[method]) })}
      </Text>
    </Pressable>
  )
}

export const MethodTiles = () => {
  const t = useTranslator(calculatorMessages)
  // A keystroke first updates the field and the monthly figure. The other figures follow in a second render.
  const deferredCalculator = useDeferredValue(useCalculatorContext())
  return (
    <View role="radiogroup" aria-label={t('method')} testID="method-tiles" className="flex-row flex-wrap gap-2">
      {PURCHASE_METHODS.map((method) => (
        <MethodTile key={method} calculator={deferredCalculator} method={method} />
      ))}
    </View>
  )
}
