import { vocabulary } from '@qist/i18n'
import { type Baisa, formatAmount } from '@qist/rules'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { useLanguage, useTranslator } from '@/lang/language'

interface HeadlineAmountProps {
  label: string
  amount: Baisa
  note?: string
}

export const HeadlineAmount = ({ label, amount, note }: HeadlineAmountProps) => {
  const isArabic = useLanguage() === 'ar'
  const currency = (
    <Text variant="heading" tone="muted">
      {useTranslator(vocabulary)('currency')}
    </Text>
  )
  return (
    <View accessible>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        {!isArabic && currency}
        <Text testID="headline-amount" variant="display" maxFontSizeMultiplier={1.2} className="shrink">
          {formatAmount(amount)}
        </Text>
        {isArabic && currency}
      </View>
      {note !== undefined && (
        <Text variant="note" tone="muted">
          {note}
        </Text>
      )}
    </View>
  )
}
