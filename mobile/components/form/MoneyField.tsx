import { vocabulary } from '@qist/i18n'
import { type Baisa, formatAmount, parseAlternativeMoney, parseMoney } from '@qist/rules'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { Text } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'

/** Puts how `text` was read above `hint`, unless the text already spells out `amount` unambiguously. */
export const useMoneyHint = (text: string, amount: Baisa | null, hint?: string): string => {
  const t = useTranslator(commonMessages)
  const { formatMoney } = useFormatter()
  const needsReading = amount !== null && (text !== formatAmount(amount) || parseAlternativeMoney(text) !== null)
  return [needsReading && t('readAs', { value: formatMoney(amount) }), hint].filter(Boolean).join('\n')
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
