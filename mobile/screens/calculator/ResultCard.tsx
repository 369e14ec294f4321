import type { Quote } from '@qist/rules'
import { memo, useDeferredValue } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { HeadlineAmount } from '@/components/quote/HeadlineAmount'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import { useCalculatorContext } from '@/screens/calculator/CalculatorContext'
import { ResultDetails, type ResultProps } from '@/screens/calculator/ResultDetails'

type QuoteResultProps = ResultProps<Quote | undefined> & { carId: string }

const ResultHeadline = ({ quote }: { quote: Quote }) => {
  const t = useTranslator(calculatorMessages)
  const tQuote = useTranslator(quoteMessages)
  const { formatMoney, formatMonths } = useFormatter()
  if (quote.method === 'cash') {
    return <HeadlineAmount label={tQuote('cashTotal')} amount={quote.total} note={t('paidOnce')} />
  }
  const note = t('paidAtSigning', { amount: formatMoney(quote.downPayment), period: formatMonths(quote.months) })
  return <HeadlineAmount label={tQuote(`${quote.method}_monthly`)} amount={quote.monthly} note={note} />
}

const QuoteResult = ({ quote, carId, pricing, onSelectPeriod }: QuoteResultProps) => {
  const deferredQuote = useDeferredValue(quote)
  return (
    <Card isFlush testID="calculator-result">
      <View className="px-4 pt-4">{quote && <ResultHeadline quote={quote} />}</View>
      {deferredQuote && (
        <ResultDetails quote={deferredQuote} carId={carId} pricing={pricing} onSelectPeriod={onSelectPeriod} />
      )}
    </Card>
  )
}

const RetainedQuoteResult = memo(QuoteResult, (_, nextProps) => nextProps.quote === undefined)

/** Hidden but still mounted while the input is invalid, because mounting it again takes longer than a frame. */
export const ResultCard = ({ carId }: { carId: string }) => {
  const { evaluation, pricing, setMonths } = useCalculatorContext()
  const { quote } = evaluation
  return (
    <View aria-hidden={!quote} style={quote ? undefined : { display: 'none' }}>
      <RetainedQuoteResult carId={carId} pricing={pricing} quote={quote} onSelectPeriod={setMonths} />
    </View>
  )
}
