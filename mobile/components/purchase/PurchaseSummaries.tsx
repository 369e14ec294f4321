import type { Application, Contract } from '@qist/contract'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { CarSummaryRow } from '@/components/car/CarSummaryRow'
import { Divider } from '@/components/Card'
import { ApplicationStatusPill, ContractStatusPill } from '@/components/StatusPills'
import { Text } from '@/components/Text'
import { ValueRow } from '@/components/ValueRows'
import { applicationMessages } from '@/lang/applicationMessages'
import { contractMessages } from '@/lang/contractMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'

interface PurchaseHeaderProps {
  purchase: Application | Contract
  number: string
  statusPill: ReactNode
}

const PurchaseHeader = ({ purchase, number, statusPill }: PurchaseHeaderProps) => (
  <>
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label" tone="muted">
        {number}
      </Text>
      <View testID="purchase-status">{statusPill}</View>
    </View>
    <CarSummaryRow car={purchase.car} subtitle={useTranslator(quoteMessages)(`${purchase.method}_full`)} />
  </>
)

export const ApplicationHeader = ({ application }: { application: Application }) => (
  <PurchaseHeader
    purchase={application}
    number={application.number}
    statusPill={<ApplicationStatusPill status={application.status} />}
  />
)

export const ContractHeader = ({ contract }: { contract: Contract }) => (
  <PurchaseHeader
    purchase={contract}
    number={contract.applicationNumber}
    statusPill={<ContractStatusPill contract={contract} />}
  />
)

export const ApplicationSummary = ({ application }: { application: Application }) => {
  const t = useTranslator(applicationMessages)
  const tQuote = useTranslator(quoteMessages)
  const { formatDateTime, formatMoney } = useFormatter()
  return (
    <>
      <ApplicationHeader application={application} />
      <Divider />
      <ValueRow label={tQuote('totalPayable')} value={formatMoney(application.totalOMR)} emphasis="strong" />
      <ValueRow label={t('appliedOn')} value={formatDateTime(application.createdAt)} />
    </>
  )
}

export const NextDueDateRow = ({ contract: { nextDueDate } }: { contract: Contract }) => {
  const t = useTranslator(contractMessages)
  const { formatDate } = useFormatter()
  return nextDueDate !== null && <ValueRow label={t('nextDueDate')} value={formatDate(nextDueDate)} />
}

export const ContractSummary = ({ contract }: { contract: Contract }) => {
  const t = useTranslator(contractMessages)
  const { formatMoney } = useFormatter()
  return (
    <>
      <ContractHeader contract={contract} />
      <Divider />
      <ValueRow label={t('remaining')} value={formatMoney(contract.remainingOMR)} emphasis="strong" />
      <NextDueDateRow contract={contract} />
    </>
  )
}

export const BuyerRow = ({ fullName }: { fullName: string | null }) => {
  const t = useTranslator(deskMessages)
  return <ValueRow label={t('buyer')} value={fullName ?? t('erased')} />
}
