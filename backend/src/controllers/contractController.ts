import {
  ApiError,
  type ContractDetail,
  decodeQuote,
  encodeContract,
  encodeInstallment,
  requireFound,
  requireOwned,
} from '@qist/contract'
import { buildSchedule, calculateBalance } from '@qist/rules'

import type { Controller } from '@/controllers/controller'
import { transitionApplication } from '@/controllers/shared/applications'
import { sendNotifications } from '@/controllers/shared/notifications'
import {
  buildReminderSource,
  fetchContractPage,
  findContract,
  insertContract,
  listInstallments,
  lockContract,
  updateContract,
} from '@/models/contractModel'
import { mapPage } from '@/models/paging'
import { listPayments } from '@/models/paymentModel'
import { getToday, runInSnapshot, runInTransaction, type Services } from '@/services'

const loadContractDetail = async ({ database, clock }: Services, id: string): Promise<ContractDetail> => {
  const today = getToday(clock)
  const contract = requireFound(await findContract(database, id))
  const installments = await listInstallments(database, id)
  return {
    ...encodeContract(contract, today),
    installments: installments.map((installment) => encodeInstallment(installment, today)),
    payments: await listPayments(database, 'contractId', id),
  }
}

export const listContracts: Controller<'listContracts'> = async ({ database, clock, session }, query) => {
  const page = await fetchContractPage(database, { userId: session.userId }, query)
  return mapPage(page, (contract) => encodeContract(contract, getToday(clock)))
}

export const listStaffContracts: Controller<'listStaffContracts'> = async ({ database, clock }, query) => {
  const today = getToday(clock)
  const page = await fetchContractPage(database, query.filter === 'overdue' ? { dueBefore: today } : {}, query)
  return mapPage(page, (contract) => encodeContract(contract, today))
}

export const getStaffContract: Controller<'getStaffContract'> = (context, { id }) =>
  runInSnapshot(context, (scope) => loadContractDetail(scope, id))

export const getContract: Controller<'getContract'> = async (context, input) =>
  requireOwned(await getStaffContract(context, input), context.session.userId)

export const createContract: Controller<'createContract'> = (context, { applicationId, startDate }) =>
  runInTransaction(context, async (scope) => {
    const today = getToday(scope.clock)
    const { userId, quote } = await transitionApplication(scope, applicationId, {
      actor: 'contract',
      status: 'converted',
    })
    const schedule = buildSchedule(decodeQuote(quote), startDate)
    const { remaining, nextDueDate } = calculateBalance(
      schedule.map((row) => ({ ...row, paid: 0 })),
      today,
    )
    const id = await insertContract(
      scope.database,
      { applicationId, userId, startDate, remaining, nextDueDate },
      schedule,
    )
    await sendNotifications(scope, buildReminderSource(today, id))
    return loadContractDetail(scope, id)
  })

export const setContractDefault: Controller<'setContractDefault'> = (context, { id, defaulted }) =>
  runInTransaction(context, async (scope) => {
    const contract = requireFound(await lockContract(scope.database, id))
    if (contract.remaining === 0) {
      throw new ApiError('contract_completed')
    }
    await updateContract(scope.database, id, { defaulted })
    return loadContractDetail(scope, id)
  })
