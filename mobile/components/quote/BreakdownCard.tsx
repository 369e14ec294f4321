import { decodeQuote, type QuoteJson } from '@qist/contract'

import { Card, Divider } from '@/components/Card'
import { IconLabel } from '@/components/IconLabel'
import { getTotalRow, listQuoteRows } from '@/components/quote/quoteRows'
import { Text } from '@/components/Text'
import { ValueRow, type ValueRowProps, ValueRows } from '@/components/ValueRows'
import { useLanguage, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'

interface BreakdownCardProps {
  title: string
  badge: string
  rows: ValueRowProps[]
  totalRow: ValueRowProps
}

export const BreakdownCard = ({ title, badge, rows, totalRow }: BreakdownCardProps) => {
  const t = useTranslator(quoteMessages)
  return (
    <Card
      testID="breakdown"
      title={title}
      accessory={
        <IconLabel icon="verified-user" variant="label" tone="success">
          {badge}
        </IconLabel>
      }
    >
      <ValueRows rows={rows} />
      <Divider />
      <ValueRow {...totalRow} emphasis="heading" />
      <Text variant="caption" tone="muted" className="-mt-2">
        {t('vatNote')}
      </Text>
    </Card>
  )
}

export const FrozenQuoteCard = ({ quote: quoteJson }: { quote: QuoteJson }) => {
  const t = useTranslator(quoteMessages)
  const language = useLanguage()
  const quote = decodeQuote(quoteJson)
  return (
    <BreakdownCard
      title={t('frozenTitle')}
      badge={t('frozenBadge')}
      rows={listQuoteRows(quote, language)}
      totalRow={getTotalRow(quote, language)}
    />
  )
}
