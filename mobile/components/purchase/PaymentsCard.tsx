import type { Payment } from '@qist/contract'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Pill } from '@/components/Pill'
import { Text } from '@/components/Text'
import { contractMessages } from '@/lang/contractMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useFormatter, useTranslator } from '@/lang/language'

interface PaymentsCardProps {
  payments: Payment[]
  /** Given for staff only. */
  onReverse?: (payment: Payment) => void
}

export const PaymentsCard = ({ payments, onReverse }: PaymentsCardProps) => {
  const t = useTranslator(contractMessages)
  const tDesk = useTranslator(deskMessages)
  const { formatDate, formatMoney } = useFormatter()
  return (
    <Card title={t('payments')}>
      {payments.length === 0 && <Text tone="muted">{t('noPayments')}</Text>}
      {payments.map((payment) => (
        <View key={payment.id} className="flex-row items-center gap-3 border-t border-line pt-3">
          <View className="flex-1">
            <Text weight="semibold" className={payment.reversedAt ? 'line-through' : ''}>
              {formatMoney(payment.amountOMR)}
            </Text>
            <Text variant="note" tone="muted">
              {[formatDate(payment.receivedOn), payment.reference, payment.reversalReason].filter(Boolean).join('\n')}
            </Text>
          </View>
          {payment.reversedAt ? (
            <Pill tone="muted" label={t('reversed')} />
          ) : (
            onReverse && <Button variant="link" label={tDesk('reverse')} onPress={() => onReverse(payment)} />
          )}
        </View>
      ))}
    </Card>
  )
}
