import { type ContractDetail, decodeInstallment } from '@qist/contract'
import { decodeMoney, sumPaid, sumUnpaid } from '@qist/rules'

import { Card, Divider } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { ProportionBar } from '@/components/ProportionBar'
import { ContractHeader, NextDueDateRow } from '@/components/purchase/PurchaseSummaries'
import { HeadlineAmount } from '@/components/quote/HeadlineAmount'
import { ValueRow } from '@/components/ValueRows'
import { contractMessages } from '@/lang/contractMessages'
import { useFormatter, useTranslator } from '@/lang/language'

export const BalanceCard = ({ contract }: { contract: ContractDetail }) => {
  const t = useTranslator(contractMessages)
  const { formatDate, formatMoney } = useFormatter()
  const remaining = decodeMoney(contract.remainingOMR)
  const paid = sumPaid(contract.installments.map(decodeInstallment))
  const overdue = sumUnpaid(contract.installments.filter(({ state }) => state === 'late').map(decodeInstallment))
  return (
    <Card>
      <ContractHeader contract={contract} />
      <Divider />
      <HeadlineAmount label={t('remaining')} amount={remaining} />
      <ProportionBar
        segments={[
          { weight: paid, className: 'bg-success' },
          { weight: remaining, className: 'bg-line' },
        ]}
      />
      <ValueRow label={t('paidSoFar')} value={formatMoney(paid)} />
      <ValueRow label={t('startDate')} value={formatDate(contract.startDate)} />
      <NextDueDateRow contract={contract} />
      {overdue > 0 && <Notice tone="danger" message={t('overdueNotice', { amount: formatMoney(overdue) })} />}
    </Card>
  )
}
