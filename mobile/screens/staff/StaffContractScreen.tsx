import type { ContractDetail, Payment } from '@qist/contract'
import { useState } from 'react'

import { CallButton } from '@/components/CallButton'
import { Card } from '@/components/Card'
import { BalanceCard } from '@/components/purchase/BalanceCard'
import { InstallmentsCard } from '@/components/purchase/InstallmentsCard'
import { PaymentsCard } from '@/components/purchase/PaymentsCard'
import { BuyerRow } from '@/components/purchase/PurchaseSummaries'
import { QueryView } from '@/components/QueryView'
import { FrozenQuoteCard } from '@/components/quote/BreakdownCard'
import { ScrollBody } from '@/components/ScrollBody'
import { ValueRow } from '@/components/ValueRows'
import { contractMessages } from '@/lang/contractMessages'
import { deskMessages } from '@/lang/deskMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { ConfirmButton } from '@/screens/shared/ConfirmSheet'
import { Screen } from '@/screens/shared/Screen'
import { OnlineButton } from '@/screens/shared/SubmitButton'
import { PaymentSheet } from '@/screens/staff/PaymentSheet'
import { ReasonSheet } from '@/screens/staff/ReasonSheet'
import { staffApi } from '@/store/staffApi'

const Ledger = ({ payments }: { payments: Payment[] }) => {
  const t = useTranslator(deskMessages)
  const { formatDate, formatMoney } = useFormatter()
  const [reversePayment] = staffApi.useReversePaymentMutation()
  const [payment, setPayment] = useState<Payment | null>(null)
  return (
    <>
      <PaymentsCard payments={payments} onReverse={setPayment} />
      {payment && (
        <ReasonSheet
          label={t('reversePayment')}
          onSubmit={(reason) => reversePayment({ id: payment.id, reason }).unwrap()}
          onClose={() => setPayment(null)}
        >
          <ValueRow label={formatDate(payment.receivedOn)} value={formatMoney(payment.amountOMR)} emphasis="strong" />
        </ReasonSheet>
      )}
    </>
  )
}

const DefaultButton = ({ contract: { id, status } }: { contract: ContractDetail }) => {
  const t = useTranslator(deskMessages)
  const [setContractDefault] = staffApi.useSetContractDefaultMutation()
  const isActive = status === 'active'
  return (
    <ConfirmButton
      isDestructive={isActive}
      label={t(isActive ? 'markDefault' : 'clearDefault')}
      message={t('defaultBody')}
      onConfirm={() => setContractDefault({ id, defaulted: isActive })}
    />
  )
}

export const StaffContractScreen = ({ route }: ScreenProps<'StaffContract'>) => {
  const t = useTranslator(deskMessages)
  const tContract = useTranslator(contractMessages)
  const contractQuery = staffApi.useGetStaffContractQuery({ id: route.params.id })
  const [isRecordingPayment, setRecordingPayment] = useState(false)
  const hasBalance = contractQuery.currentData?.status !== 'completed'
  // Disabled during a refetch, so that the form is not prefilled from an outdated balance.
  const footer = hasBalance && (
    <OnlineButton
      label={t('recordPayment')}
      isDisabled={contractQuery.isFetching}
      onPress={() => setRecordingPayment(true)}
    />
  )

  return (
    <Screen title={tContract('contract')}>
      <QueryView query={contractQuery}>
        {(contract) => (
          <ScrollBody onRefresh={contractQuery.refetch} footer={footer}>
            <BalanceCard contract={contract} />
            <Card>
              <BuyerRow fullName={contract.fullName} />
              <CallButton phone={contract.phone} />
            </Card>
            <InstallmentsCard contract={contract} />
            <Ledger payments={contract.payments} />
            <FrozenQuoteCard quote={contract.quote} />
            {hasBalance && <DefaultButton contract={contract} />}
            {isRecordingPayment && <PaymentSheet contract={contract} onClose={() => setRecordingPayment(false)} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}
