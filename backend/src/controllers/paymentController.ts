import { ApiError, createFieldError, requireFound } from '@qist/contract'
import { allocatePayments, type Baisa, calculateBalance, decodeMoney, sumPaid } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { listInstallments, lockContract, savePaidAmounts, updateContract } from '@/models/contractModel'
import { findPayment, insertPayment, insertReversal } from '@/models/paymentModel'
import { getToday, runInTransaction, type Services } from '@/services'

/** `change` is negative for a reversal. The contract must be locked. */
const applyLedgerChange = async ({ database, clock }: Services, contractId: string, change: Baisa): Promise<void> => {
  const previous = await listInstallments(database, contractId)
  const installments = allocatePayments(previous, sumPaid(previous) + change)
  const { remaining, nextDueDate } = calculateBalance(installments, getToday(clock))
  await savePaidAmounts(database, contractId, installments, clock.now())
  await updateContract(database, contractId, { remaining, nextDueDate })
}

export const recordPayment: Controller<'recordPayment'> = (context, input) =>
  runInTransaction(context, async (scope) => {
    const { database, clock, session } = scope
    const receivedOn = input.receivedOn ?? getToday(clock)
    if (receivedOn > getToday(clock)) {
      throw createFieldError('receivedOn', 'future_date')
    }
    const amount = decodeMoney(input.amountOMR)
    const contract = requireFound(await lockContract(database, input.id))
    if (amount > contract.remaining) {
      throw new ApiError('payment_over_balance')
    }

    const { id } = await insertPayment(database, {
      contractId: contract.id,
      amount,
      receivedOn,
      reference: input.reference,
      recordedBy: session.userId,
      createdAt: clock.now(),
    })
    await applyLedgerChange(scope, contract.id, amount)
    return requireFound(await findPayment(database, id))
  })

export const reversePayment: Controller<'reversePayment'> = (context, { id, reason }) =>
  runInTransaction(context, async (scope) => {
    const { database, clock, session } = scope
    const { contractId, amountOMR } = requireFound(await findPayment(database, id))
    await lockContract(database, contractId)
    const reversal = { paymentId: id, reason, recordedBy: session.userId, createdAt: clock.now() }
    if (!(await insertReversal(database, reversal))) {
      throw new ApiError('payment_already_reversed')
    }
    await applyLedgerChange(scope, contractId, -decodeMoney(amountOMR))
    return requireFound(await findPayment(database, id))
  })
