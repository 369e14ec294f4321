import { sendReminders } from '@/jobs/reminderJob'

import { createArray, getBody, listItems } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend()
let customer, contract

// The first installment is due on 10 March.
beforeEach(async () => {
  backend.setTime('2027-03-01T08:00:00Z')
  customer = await backend.signIn()
  await backend.extendSessions()
  contract = await backend.createContract(customer, '2027-02-10')
})

const listReminders = async () =>
  (await listItems(customer, '/notifications')).filter(({ type }) => type !== 'application').reverse()

const runJobAt = async (...times) => {
  for (const time of times) {
    backend.setTime(time)
    await Promise.all(createArray(3, () => sendReminders(backend.services)))
  }
  return (await listReminders()).map(({ type }) => type)
}

test.each([
  [['2027-03-06T19:59:59Z'], []],
  [['2027-03-06T20:00:00Z', '2027-03-10T19:59:59Z'], ['payment_upcoming']],
  [
    ['2027-03-07T08:00:00Z', '2027-03-10T20:00:00Z', '2027-03-12T08:00:00Z'],
    ['payment_upcoming', 'payment_late'],
  ],
])('concurrent runs at %j write %j', async (times, expectedTypes) => {
  expect(await runJobAt(...times)).toEqual(expectedTypes)
})

test('after ten days of downtime a missed installment gets only the late notice', async () => {
  expect(await runJobAt('2027-03-05T08:00:00Z', '2027-03-15T08:00:00Z')).toEqual(['payment_late'])
})

test('installments found late together share one notice for what is unpaid', async () => {
  await getBody(backend.recordPayment(contract, '45.875'))
  await runJobAt('2027-05-20T08:00:00Z')
  expect(await listReminders()).toMatchObject([
    {
      body: 'OMR\u00a0400.000 for your Toyota Camry 2023 has been due since 10 Mar 2027. No late fee is added.',
      targetRoute: `/contracts/${contract.id}`,
    },
  ])
})

test('a paid installment gets no reminder', async () => {
  await getBody(backend.recordPayment(contract, '148.625'))
  expect(await runJobAt('2027-03-08T08:00:00Z', '2027-03-12T08:00:00Z')).toEqual([])
})

test('the state turns late at midnight in Muscat without any job, and the debt stays the same', async () => {
  backend.setTime('2027-03-10T20:00:00Z')
  const { installments, remainingOMR } = await getBody(customer.get(`/contracts/${contract.id}`))
  expect([installments[0].state, remainingOMR]).toEqual(['late', '7134.000'])
})

test('a backdated lease gets its late notice on creation, in lease wording', async () => {
  await backend.createContract(customer, '2027-01-28', { method: 'lease_to_own', downPayment: 2_000_000, months: 48 })
  expect(await listReminders()).toMatchObject([{ type: 'payment_late', title: 'Rent is late' }])
})

test('the backend schedules the job hourly in Muscat time', async () => {
  expect(await backend.services.jobQueue.getSchedules()).toMatchObject([
    { name: 'hourly', cron: '0 * * * *', timezone: 'Asia/Muscat' },
  ])
})
