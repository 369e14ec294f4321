import { type ContractDetail, decodeInstallment, paymentInputSchema } from '@qist/contract'
import { errorMessages } from '@qist/i18n'
import {
  allocatePayments,
  type Baisa,
  calculateBalance,
  formatAmount,
  type InstallmentBalance,
  parseMoney,
  sumPaid,
  sumUnpaid,
} from '@qist/rules'
import { useWatch } from 'react-hook-form'

import { Card, Divider } from '@/components/Card'
import { DateField } from '@/components/form/DateField'
import { FormInput } from '@/components/form/FormInput'
import { MoneyField } from '@/components/form/MoneyField'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { showToast } from '@/components/Toasts'
import { ValueRow, ValueRows } from '@/components/ValueRows'
import { useApiForm } from '@/hooks/useApiForm'
import { useToday } from '@/hooks/useToday'
import { deskMessages } from '@/lang/deskMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { SubmitButton } from '@/screens/shared/SubmitButton'
import { staffApi } from '@/store/staffApi'

const AllocationPreview = ({ installments, amount }: { installments: InstallmentBalance[]; amount: Baisa }) => {
  const t = useTranslator(deskMessages)
  const tError = useTranslator(errorMessages)
  const { formatDate, formatMoney } = useFormatter()
  if (amount > sumUnpaid(installments)) {
    return <Notice tone="danger" message={tError('payment_over_balance')} />
  }
  const allocated = allocatePayments(installments, sumPaid(installments) + amount)
  const rows = allocated.flatMap((installment, index) => {
    const share = installment.paid - (installments[index]?.paid ?? 0)
    const label = t(installment.paid === installment.amount ? 'paidInFull' : 'paidInPart', {
      date: formatDate(installment.dueDate),
    })
    return share > 0 ? [{ label, value: formatMoney(share) }] : []
  })
  return (
    <Card title={t('allocation')} testID="allocation">
      <ValueRows rows={rows} />
      <Divider />
      <ValueRow label={t('remainingAfter')} value={formatMoney(sumUnpaid(allocated))} emphasis="strong" />
    </Card>
  )
}

export const PaymentSheet = ({ contract, onClose }: { contract: ContractDetail; onClose: () => void }) => {
  const t = useTranslator(deskMessages)
  const today = useToday()
  const [recordPayment] = staffApi.useRecordPaymentMutation()
  const installments = contract.installments.map(decodeInstallment)
  const form = useApiForm({
    schema: paymentInputSchema,
    defaultValues: {
      id: contract.id,
      amountOMR: formatAmount(calculateBalance(installments, today).nextPayment),
      receivedOn: today,
      reference: '',
    },
    onSubmit: async (payment, idempotencyKey) => {
      await recordPayment({ ...payment, idempotencyKey }).unwrap()
      onClose()
      showToast('success', t('paymentRecorded'))
    },
  })
  const { control } = form
  const amount = parseMoney(useWatch({ control, name: 'amountOMR' }))

  return (
    <Sheet
      title={t('recordPayment')}
      onClose={onClose}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitButton form={form} label={t('confirmPayment')} />}
    >
      <FormInput as={MoneyField} control={control} name="amountOMR" label={t('amount')} isEmphasized />
      {amount ? <AllocationPreview installments={installments} amount={amount} /> : null}
      <FormInput as={DateField} control={control} name="receivedOn" label={t('receivedOn')} />
      <FormInput control={control} name="reference" label={t('reference')} />
    </Sheet>
  )
}
