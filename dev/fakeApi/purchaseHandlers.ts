import {
  ApiError,
  type ContractDetail,
  decodeCarCosts,
  decodePricing,
  decodeQuote,
  encodeContract,
  encodeInstallment,
  formatApplicationNumber,
  getApplicationTerms,
  requireFound,
  type StaffApplication,
  verifyQuote,
} from '@qist/contract'
import {
  allocatePayments,
  type ApplicationStatus,
  buildSchedule,
  calculateBalance,
  canTransition,
  decodeMoney,
  expandStatusFilter,
  getCarStatusAfter,
  maskNationalId,
  OPEN_APPLICATION_STATUSES,
  sumAmounts,
  type TransitionActor,
} from '@qist/rules'

import {
  addNotification,
  createId,
  createRecord,
  type FakeApplication,
  type FakeContract,
  type FakeHandlers,
  type FakeState,
  filterOwned,
  getById,
  getTimestamp,
  getToday,
  paginateItems,
  prependItem,
} from './state'

/** The response schema removes the staff-only fields from a customer's response. */
const toApplication = (state: FakeState, application: FakeApplication): StaffApplication => ({
  ...application,
  nationalId: application.nationalId && maskNationalId(application.nationalId),
  carStatus: getById(state.cars, application.carId).status,
})

const applyTransition = (
  state: FakeState,
  application: FakeApplication,
  actor: TransitionActor,
  status: ApplicationStatus,
  reason: string | null = null,
): StaffApplication => {
  if (!canTransition(actor, application.status, status)) {
    throw new ApiError('invalid_transition')
  }
  const { id, userId, carId, number } = application
  const car = getById(state.cars, carId)
  car.status = getCarStatusAfter(application.status, status) ?? car.status
  application.timeline.push({ status, at: getTimestamp() })
  addNotification(state, userId, 'application', `/applications/${id}`, {
    key: `application_${status}`,
    number,
    car,
    reason,
  })
  return toApplication(state, Object.assign(application, { status, reason }))
}

const toContract = (contract: FakeContract): ContractDetail => {
  const { payments } = contract
  const totalPaid = sumAmounts(
    payments.filter(({ reversedAt }) => !reversedAt).map(({ amountOMR }) => decodeMoney(amountOMR)),
  )
  const installments = allocatePayments(contract.installments, totalPaid)
  return {
    ...encodeContract({ ...contract, ...calculateBalance(installments, getToday()) }, getToday()),
    installments: installments.map((installment) => encodeInstallment(installment, getToday())),
    payments,
  }
}

export const purchaseHandlers = {
  createApplication: ({ state, user }, input) => {
    const { carId, fullName, phone, nationalId } = input
    const car = getById(state.cars, carId)
    const duplicate = filterOwned(state.applications, user).find(
      (other) => other.carId === carId && OPEN_APPLICATION_STATUSES.includes(other.status),
    )
    if (duplicate) {
      throw new ApiError('duplicate_application', { applicationId: duplicate.id })
    }
    if (car.status !== 'available') {
      throw new ApiError('car_unavailable')
    }
    const quote = verifyQuote(input, decodeCarCosts(car), decodePricing(requireFound(state.pricing)))
    const { id, createdAt } = createRecord(state)
    const application = prependItem(state.applications, {
      ...getApplicationTerms(quote),
      id,
      number: formatApplicationNumber(id),
      userId: user.id,
      carId,
      car,
      quote,
      fullName,
      phone,
      nationalId,
      status: 'submitted',
      timeline: [{ status: 'submitted', at: createdAt }],
      reason: null,
      staffNote: null,
      contractId: null,
      createdAt,
      consentAt: createdAt,
      updatedAt: createdAt,
    })
    return toApplication(state, application)
  },
  listApplications: ({ state, user }, query) =>
    paginateItems(
      filterOwned(state.applications, user).map((application) => toApplication(state, application)),
      query,
    ),
  getApplication: ({ state, user }, { id }) => toApplication(state, getById(filterOwned(state.applications, user), id)),
  cancelApplication: ({ state, user }, { id }) =>
    applyTransition(state, getById(filterOwned(state.applications, user), id), 'customer', 'cancelled'),

  listStaffApplications: ({ state }, query) => {
    const applications = state.applications.filter(
      ({ status }) => !query.status || expandStatusFilter(query.status).includes(status),
    )
    return paginateItems(applications.map((application) => toApplication(state, application)).reverse(), query)
  },
  getStaffApplication: ({ state }, { id }) => toApplication(state, getById(state.applications, id)),
  saveStaffNote: ({ state }, changes) =>
    toApplication(state, Object.assign(getById(state.applications, changes.id), changes)),
  changeApplicationStatus: ({ state }, { id, status, reason }) =>
    applyTransition(state, getById(state.applications, id), 'staff', status, reason),
  revealNationalId: ({ state }, { id }) => ({ nationalId: requireFound(getById(state.applications, id).nationalId) }),

  createContract: ({ state }, { applicationId, startDate }) => {
    const application = getById(state.applications, applicationId)
    applyTransition(state, application, 'contract', 'converted')
    const id = createId(state)
    application.contractId = id
    const installments = buildSchedule(decodeQuote(application.quote), startDate).map((row) => ({
      ...row,
      id: createId(state),
      contractId: id,
      paid: 0,
      paidAt: null,
    }))
    return toContract(
      prependItem(state.contracts, {
        ...application,
        id,
        applicationId,
        startDate,
        installments,
        payments: [],
        defaulted: false,
      }),
    )
  },
  listContracts: ({ state, user }, query) => paginateItems(filterOwned(state.contracts, user).map(toContract), query),
  getContract: ({ state, user }, { id }) => toContract(getById(filterOwned(state.contracts, user), id)),
  listStaffContracts: ({ state }, query) =>
    paginateItems(
      state.contracts.map(toContract).filter(({ overdue }) => !query.filter || overdue),
      query,
    ),
  getStaffContract: ({ state }, { id }) => toContract(getById(state.contracts, id)),
  setContractDefault: ({ state }, changes) => toContract(Object.assign(getById(state.contracts, changes.id), changes)),
  recordPayment: ({ state, user }, { id, amountOMR, receivedOn, reference = null }) => {
    const contract = getById(state.contracts, id)
    if (decodeMoney(amountOMR) > decodeMoney(toContract(contract).remainingOMR)) {
      throw new ApiError('payment_over_balance')
    }
    return prependItem(contract.payments, {
      ...createRecord(state),
      contractId: id,
      amountOMR,
      receivedOn: receivedOn ?? getToday(),
      reference,
      recordedBy: user.id,
      reversedAt: null,
      reversalReason: null,
    })
  },
  reversePayment: ({ state }, { id, reason }) =>
    Object.assign(
      getById(
        state.contracts.flatMap(({ payments }) => payments),
        id,
      ),
      { reversedAt: getTimestamp(), reversalReason: reason },
    ),
} satisfies Partial<FakeHandlers>
