import { type ContractDetail, decodeInstallment, type Installment } from '@qist/contract'
import { formatAmount } from '@qist/rules'
import { useState } from 'react'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { InstallmentStatePill } from '@/components/StatusPills'
import { Table } from '@/components/Table'
import { Text } from '@/components/Text'
import { contractMessages } from '@/lang/contractMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'

const COLLAPSED_ROW_COUNT = 12
const COLLAPSED_PAID_ROW_COUNT = 3

/** The latest paid rows and the rows after them. */
const selectCurrentRows = (installments: Installment[]): Installment[] => {
  const paidCount = installments.filter(({ state }) => state === 'paid').length
  const endIndex = Math.max(paidCount - COLLAPSED_PAID_ROW_COUNT, 0) + COLLAPSED_ROW_COUNT
  return installments.slice(0, endIndex).slice(-COLLAPSED_ROW_COUNT)
}

const AmountCell = ({ installment }: { installment: Installment }) => {
  const t = useTranslator(contractMessages)
  const { amount, paid } = decodeInstallment(installment)
  return (
    <>
      <Text variant="note">{formatAmount(amount)}</Text>
      {paid > 0 && paid < amount && (
        <Text variant="caption" tone="success" align="end">
          {t('partlyPaid', { amount: formatAmount(paid) })}
        </Text>
      )}
    </>
  )
}

export const InstallmentsCard = ({ contract: { installments, method } }: { contract: ContractDetail }) => {
  const t = useTranslator(contractMessages)
  const tQuote = useTranslator(quoteMessages)
  const { formatDate } = useFormatter()
  const [isExpanded, setExpanded] = useState(false)
  const title = tQuote(`${method}_schedule`)
  return (
    <Card title={title}>
      <Table
        label={title}
        headers={[tQuote('dueDate'), tQuote('amountColumn'), t('stateColumn')]}
        rows={(isExpanded ? installments : selectCurrentRows(installments)).map((installment) => [
          formatDate(installment.dueDate),
          <AmountCell key="amount" installment={installment} />,
          <InstallmentStatePill key="state" state={installment.state} />,
        ])}
      />
      {installments.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? t('showFewerRows') : t('showAllRows', { rowCount: installments.length })}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </Card>
  )
}
