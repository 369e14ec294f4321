import { formatters, type Language, vocabulary } from '@qist/i18n'
import { type Baisa, BAISA_PER_OMR, formatAmount, parseAlternativeMoney, parseMoney } from '@qist/rules'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { Text } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useLanguage, useTranslator } from '@/lang/language'

const describeReading = (text: string, amount: Baisa, language: Language): string | undefined => {
  const t = commonMessages[language]
  // Echoing "2.000" as "OMR 2.000" would not tell the user that it is two rials.
  if (parseAlternativeMoney(text) !== null) {
    return t('readAsUnits', { rials: Math.floor(amount / BAISA_PER_OMR), baisa: amount % BAISA_PER_OMR })
  }
  return text === formatAmount(amount) ? undefined : t('readAs', { value: formatters[language].formatMoney(amount) })
}

/** Puts how `text` was read above `hint`. */
export const useMoneyHint = (text: string, amount: Baisa | null, hint?: string): string => {
  const language = useLanguage()
  return [amount !== null && describeReading(text, amount, language), hint].filter(Boolean).join('\n')
}

export const MoneyField = ({ value = '', hint, ...props }: TextFieldProps) => {
  const isArabic = useLanguage() === 'ar'
  const currency = (
    <Text variant="button" weight="regular" tone="muted" className={isArabic ? 'pe-3' : 'ps-3'}>
      {useTranslator(vocabulary)('currency')}
    </Text>
  )
  return (
    <TextField
      {...props}
      value={value}
      hint={useMoneyHint(value, parseMoney(value), hint)}
      inputMode="decimal"
      leading={!isArabic && currency}
      trailing={isArabic && currency}
    />
  )
}
