import type { Language } from '@qist/i18n'
import type { Quote } from '@qist/rules'

import { Button } from '@/components/Button'
import { getTotalRow, listQuoteRows } from '@/components/quote/quoteRows'
import { Sheet } from '@/components/Sheet'
import { Table } from '@/components/Table'
import { Text } from '@/components/Text'
import type { ValueRowProps } from '@/components/ValueRows'
import { applicationMessages } from '@/lang/applicationMessages'
import { commonMessages } from '@/lang/commonMessages'
import { useLanguage, useTranslator } from '@/lang/language'
import { OnlineButton } from '@/screens/shared/SubmitButton'

interface QuoteChangeSheetProps {
  previousQuote: Quote
  currentQuote: Quote
  onAccept: () => void
  onClose: () => void
}

const listAllRows = (quote: Quote, language: Language): ValueRowProps[] => [
  ...listQuoteRows(quote, language),
  getTotalRow(quote, language),
]

export const QuoteChangeSheet = ({ previousQuote, currentQuote, onAccept, onClose }: QuoteChangeSheetProps) => {
  const t = useTranslator(applicationMessages)
  const tCommon = useTranslator(commonMessages)
  const language = useLanguage()
  const previousRows = listAllRows(previousQuote, language)
  const rows = listAllRows(currentQuote, language).flatMap(({ label, value, emphasis }, index) => {
    const previousValue = previousRows[index]?.value
    const currentValue = (
      <Text variant="note" weight="semibold" tone="accent" align="end">
        {value}
      </Text>
    )
    return value !== previousValue || emphasis ? [[label, previousValue, currentValue]] : []
  })

  return (
    <Sheet title={t('quoteChanged')} onClose={onClose}>
      <Text>{t('quoteChangedBody')}</Text>
      <Table label={t('quoteChanged')} headers={[t('figure'), t('before'), t('now')]} rows={rows} />
      <OnlineButton label={t('submitNewFigures')} onPress={onAccept} />
      <Button variant="link" label={tCommon('goBack')} onPress={onClose} />
    </Sheet>
  )
}
