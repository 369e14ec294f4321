import { countOutcomes, createArray, getBody, getInvalidFields, getOutcome, listItems } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend()
let customer, contract

beforeEach(async () => {
  backend.setTime('2028-01-31T08:00:00Z')
  await backend.savePricing()
  customer = await backend.signIn()
  contract = await backend.createContract(customer, '2028-01-31')
})

const getContract = () => getBody(customer.get(`/contracts/${contract.id}`))
const recordPayment = (amountOMR, details?) => backend.recordPayment(contract, amountOMR, details)
const reversePayment = ({ id }) => backend.staff.post(`/staff/payments/${id}/reversal`, { reason: 'Entered twice' })
const setDefault = (defaulted) => backend.staff.patch(`/staff/contracts/${contract.id}`, { defaulted })

describe('creating', () => {
  test('the amounts come from the quote', () => {
    expect(contract).toMatchObject({
      principalOMR: '6150.000',
      totalPayableOMR: '9134.000',
      remainingOMR: '7134.000',
      status: 'active',
    })
  })

  test('due dates are cut to the end of the month, in a leap year too', () => {
    const dueDates = contract.installments.map(({ dueDate }) => dueDate)
    expect([...dueDates.slice(0, 3), dueDates[12]]).toEqual(['2028-02-29', '2028-03-31', '2028-04-30', '2029-02-28'])
  })

  test('a later rate does not reach the schedule', async () => {
    const { id } = await backend.advanceApplication(await backend.submitApplication(customer))
    await backend.savePricing({ installmentProfitRatePct: '9' })
    const { installments } = await getBody(
      backend.staff.post('/staff/contracts', { applicationId: id, startDate: '2028-02-01' }),
    )
    expect(installments.map(({ amountOMR }) => amountOMR)).toEqual(createArray(48, () => '148.625'))
  })

  test('cash has one installment, due on the start date', async () => {
    const { installments } = await backend.createContract(customer, '2028-01-31', { method: 'cash' })
    expect(installments).toMatchObject([{ amountOMR: '7750.000', dueDate: '2028-01-31', state: 'due' }])
  })
})

describe('payments', () => {
  test('a payment spans installments, oldest first', async () => {
    await recordPayment('200').expect(201)
    const { installments, remainingOMR, nextDueDate } = await getContract()
    expect(installments.slice(0, 3).map(({ paidOMR }) => paidOMR)).toEqual(['148.625', '51.375', '0.000'])
    expect([remainingOMR, nextDueDate]).toEqual(['6934.000', '2028-03-31'])
  })

  test('one baisa over the balance is refused', async () => {
    expect(await getOutcome(recordPayment('7134.001'))).toBe('409 payment_over_balance')
  })

  test('a future date is refused', async () => {
    expect(await getInvalidFields(recordPayment('1', { receivedOn: '2028-02-01' }))).toEqual(['receivedOn'])
  })

  test('paying the balance completes the contract', async () => {
    await getBody(recordPayment('7134'))
    expect(await getContract()).toMatchObject({ status: 'completed', remainingOMR: '0.000', nextDueDate: null })
  })

  test('simultaneous payments never overpay', async () => {
    expect(await countOutcomes(createArray(10, () => recordPayment('2000')))).toEqual({
      201: 3,
      '409 payment_over_balance': 7,
    })
    expect((await getContract()).remainingOMR).toBe('1134.000')
  })

  test('a repeated payment counts once', async () => {
    await Promise.all(createArray(10, () => getBody(recordPayment('100').set('Idempotency-Key', 'payment-1'))))
    expect((await getContract()).remainingOMR).toBe('7034.000')
  })

  test('a reversal reopens a completed contract and stays in the ledger', async () => {
    const payment = await getBody(recordPayment('134'))
    await getBody(recordPayment('7000'))
    await reversePayment(payment).expect(201)
    expect(await getContract()).toMatchObject({
      status: 'active',
      remainingOMR: '134.000',
      nextDueDate: '2032-01-31',
      payments: [{ reversalReason: null }, { reversalReason: 'Entered twice' }],
    })
  })

  test('a payment is reversed once', async () => {
    const payment = await getBody(recordPayment('100'))
    expect(await countOutcomes(createArray(4, () => reversePayment(payment)))).toEqual({
      201: 1,
      '409 payment_already_reversed': 3,
    })
  })
})

describe('default', () => {
  test('a defaulted contract still takes payments', async () => {
    await getBody(setDefault(true))
    await getBody(recordPayment('134'))
    expect(await getContract()).toMatchObject({ status: 'defaulted', remainingOMR: '7000.000' })
  })

  test('a default can be withdrawn', async () => {
    await getBody(setDefault(true))
    expect((await getBody(setDefault(false))).status).toBe('active')
  })
})

test('the overdue filter lists only contracts with a late installment', async () => {
  const { id } = await backend.createContract(customer, '2027-12-30')
  expect(await listItems(backend.staff, '/staff/contracts', { filter: 'overdue' })).toMatchObject([
    { id, overdue: true },
  ])
})
