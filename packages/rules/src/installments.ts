import { addCalendarDays, type IsoDate } from './calendar'
import { type Baisa, sumAmounts } from './money'

export const INSTALLMENT_STATES = ['upcoming', 'due', 'paid', 'late'] as const
export type InstallmentState = (typeof INSTALLMENT_STATES)[number]

export const CONTRACT_STATUSES = ['active', 'completed', 'defaulted'] as const
export type ContractStatus = (typeof CONTRACT_STATUSES)[number]

const DUE_NOTICE_DAYS = 3

export interface InstallmentBalance {
  dueDate: IsoDate
  amount: Baisa
  paid: Baisa
}

export interface ContractBalance {
  remaining: Baisa
  /** Everything late or due, or else the rest of the next installment. */
  nextPayment: Baisa
  nextDueDate: IsoDate | null
}

/** An unpaid installment is `due` when its date is between `today` and this date, inclusive. */
export const getDueWindowEnd = (today: IsoDate): IsoDate => addCalendarDays(today, DUE_NOTICE_DAYS)

export const getInstallmentState = (installment: InstallmentBalance, today: IsoDate): InstallmentState => {
  if (installment.paid >= installment.amount) {
    return 'paid'
  }
  if (installment.dueDate < today) {
    return 'late'
  }
  return installment.dueDate <= getDueWindowEnd(today) ? 'due' : 'upcoming'
}

/** Distributes the ledger's net total over `installments`, oldest first. Serves payments and reversals alike. */
export const allocatePayments = <Installment extends InstallmentBalance>(
  installments: readonly Installment[],
  totalPaid: Baisa,
): Installment[] => {
  let unallocated = totalPaid
  return installments.map((installment) => {
    const paid = Math.min(installment.amount, unallocated)
    unallocated -= paid
    return { ...installment, paid }
  })
}

export const sumPaid = (installments: readonly InstallmentBalance[]): Baisa =>
  sumAmounts(installments.map(({ paid }) => paid))

export const sumUnpaid = (installments: readonly InstallmentBalance[]): Baisa =>
  sumAmounts(installments.map(({ amount, paid }) => amount - paid))

/** `installments` must be in `seq` order. */
export const calculateBalance = (installments: readonly InstallmentBalance[], today: IsoDate): ContractBalance => {
  const unpaid = installments.filter(({ amount, paid }) => paid < amount)
  const dueWindowEnd = getDueWindowEnd(today)
  const payableNow = unpaid.filter(({ dueDate }) => dueDate <= dueWindowEnd)
  return {
    remaining: sumUnpaid(unpaid),
    nextPayment: sumUnpaid(payableNow.length > 0 ? payableNow : unpaid.slice(0, 1)),
    nextDueDate: unpaid[0]?.dueDate ?? null,
  }
}

export const getContractStatus = (remaining: Baisa, isDefaulted: boolean): ContractStatus => {
  if (remaining === 0) {
    return 'completed'
  }
  return isDefaulted ? 'defaulted' : 'active'
}
