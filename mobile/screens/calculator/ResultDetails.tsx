import {
  calculateExcessOverCash,
  type CashQuote,
  type FinancingQuote,
  type Pricing,
  type PurchaseMethod,
  type Quote,
} from '@qist/rules'
import { useState } from 'react'
import { View } from 'react-native'

import { Divider } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Accordion, MenuRow } from '@/components/MenuRow'
import { ProportionBar } from '@/components/ProportionBar'
import { getFinancingRows, getTotalRow, listQuoteRows } from '@/components/quote/quoteRows'
import { ScheduleTable } from '@/components/quote/ScheduleTable'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toasts'
import { ValueRow, ValueRows } from '@/components/ValueRows'
import { useToday } from '@/hooks/useToday'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import { PeriodComparison } from '@/screens/calculator/PeriodComparison'
import { toTermsParams } from '@/screens/calculator/savedTerms'
import { shareLink } from '@/services/linkSharing'

export interface ResultProps<ResultQuote> {
  quote: ResultQuote
  pricing: Pricing
  onSelectPeriod: (months: number) => void
}

const COST_PARTS = [
  { name: 'downPayment', className: 'bg-control' },
  { name: 'financed', className: 'bg-financed' },
  { name: 'profit', className: 'bg-accent' },
] as const

const CashFigures = ({ quote }: { quote: CashQuote }) => {
  const language = useLanguage()
  return (
    <>
      <ValueRows rows={listQuoteRows(quote, language)} />
      <Divider />
      <ValueRow {...getTotalRow(quote, language)} />
    </>
  )
}

const FinancingFigures = ({ quote, pricing }: { quote: FinancingQuote; pricing: Pricing }) => {
  const t = useTranslator(calculatorMessages)
  const language = useLanguage()
  const { formatMoney } = useFormatter()
  const rows = getFinancingRows(quote, language)
  return (
    <>
      {quote.last !== quote.monthly && (
        <Text variant="note" tone="muted" className="-mt-3">{`${rows.last.label}: ${rows.last.value}`}</Text>
      )}
      <ProportionBar segments={COST_PARTS.map(({ name, className }) => ({ weight: quote[name], className }))} />
      <ValueRows rows={COST_PARTS.map(({ name, className }) => ({ ...rows[name], dotClassName: className }))} />
      <Divider />
      <ValueRows
        rows={[
          getTotalRow(quote, language),
          { label: t('moreThanCash'), value: formatMoney(calculateExcessOverCash(quote, pricing)) },
        ]}
      />
      <Text variant="caption" tone="muted">
        {t('rateDisclosure', { rate: rows.rate.value, reducingRate: rows.reducingRate.value })}
      </Text>
    </>
  )
}

const OwnershipBanner = ({ method }: { method: PurchaseMethod }) => {
  const t = useTranslator(calculatorMessages)
  return (
    <View className="flex-row items-center gap-2 bg-success-soft px-4 py-3">
      <Icon name="verified-user" tone="success" />
      <Text variant="note" tone="success" className="flex-1">
        {t(`${method}_ownership`)}{' '}
        {method !== 'cash' && (
          <Text variant="note" weight="semibold" tone="success">
            {t('noLateFees')}
          </Text>
        )}
      </Text>
    </View>
  )
}

const MethodExplanation = ({ method }: { method: PurchaseMethod }) => {
  const t = useTranslator(calculatorMessages)
  return (
    <Accordion icon="help-outline" label={t('howItWorks')}>
      {t(`${method}_explanation`)
        .split('\n')
        .map((paragraph) => (
          <Text key={paragraph} tone="muted">
            {paragraph}
          </Text>
        ))}
    </Accordion>
  )
}

const IndicativeSchedule = ({ quote }: { quote: FinancingQuote }) => {
  const today = useToday()
  return (
    <>
      <Text variant="note" tone="muted">
        {useTranslator(calculatorMessages)('scheduleNote')}
      </Text>
      <ScheduleTable quote={quote} startDate={today} />
    </>
  )
}

const FinancingLinks = ({ quote, pricing, onSelectPeriod }: ResultProps<FinancingQuote>) => {
  const t = useTranslator(calculatorMessages)
  const tQuote = useTranslator(quoteMessages)
  const { formatMoney } = useFormatter()
  const [openSheet, setOpenSheet] = useState<'schedule' | 'periods' | null>(null)
  const titles = { schedule: tQuote(`${quote.method}_schedule`), periods: t('comparePeriods') }

  const selectPeriod = (months: number): void => {
    onSelectPeriod(months)
    setOpenSheet(null)
  }

  return (
    <>
      <MenuRow icon="event-note" label={titles.schedule} onPress={() => setOpenSheet('schedule')} />
      <MenuRow icon="bar-chart" label={titles.periods} onPress={() => setOpenSheet('periods')} />
      {openSheet !== null && (
        <Sheet title={titles[openSheet]} onClose={() => setOpenSheet(null)}>
          <ValueRow label={tQuote(`${quote.method}_down`)} value={formatMoney(quote.downPayment)} emphasis="strong" />
          {openSheet === 'schedule' ? (
            <IndicativeSchedule quote={quote} />
          ) : (
            <PeriodComparison pricing={pricing} quote={quote} onSelect={selectPeriod} />
          )}
        </Sheet>
      )}
    </>
  )
}

const ShareRow = ({ carId, quote }: { carId: string; quote: Quote }) => {
  const t = useTranslator(calculatorMessages)
  const shareTerms = async (): Promise<void> => {
    if ((await shareLink(`cars/${carId}/calculator`, toTermsParams(quote))) === 'copied') {
      showToast('success', t('linkCopied'))
    }
  }
  return <MenuRow icon="share" label={t('share')} accessory={null} onPress={shareTerms} />
}

export const ResultDetails = ({ carId, pricing, quote, onSelectPeriod }: ResultProps<Quote> & { carId: string }) => (
  <>
    <View className="gap-3 px-4 pt-3 pb-4">
      {quote.method === 'cash' ? <CashFigures quote={quote} /> : <FinancingFigures pricing={pricing} quote={quote} />}
    </View>
    <OwnershipBanner method={quote.method} />
    {quote.method !== 'cash' && <FinancingLinks pricing={pricing} quote={quote} onSelectPeriod={onSelectPeriod} />}
    <MethodExplanation method={quote.method} />
    <ShareRow carId={carId} quote={quote} />
  </>
)
