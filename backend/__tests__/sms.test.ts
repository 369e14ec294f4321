import { deliverSms } from '@/jobs/smsJob'

import { createArray, getBody, listItems, waitUntil } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend()
let customer

beforeEach(async () => {
  backend.setTime('2027-03-10T12:00:00+04:00')
  await backend.runQuery('delete from alerts; delete from pgboss.job')
  customer = await backend.signIn()
  await getBody(customer.patch('/me', { smsEnabled: true }))
  await getBody(customer.post('/alerts', { make: 'Toyota' }))
  backend.outbox.messages.length = 0
})
afterEach(() => jest.restoreAllMocks())

const publishAndWait = async (carCount = 1) => {
  await Promise.all(createArray(carCount, () => backend.createCar()))
  const pendingJobsQuery = `select from pgboss.job where name = 'sms' and state < 'completed' and start_after <= now()`
  await waitUntil(async () => (await backend.runQuery(pendingJobsQuery)).length === 0)
}

test('one car that matches two alerts sends one SMS, in the language of the account', async () => {
  await getBody(customer.patch('/me', { language: 'ar' }))
  await getBody(customer.post('/alerts', { model: 'Camry' }))
  await publishAndWait()
  expect(backend.outbox.messages).toMatchObject([
    { to: customer.user.authId, text: expect.stringContaining('تويوتا كامري') },
  ])
})

test.each(['smsEnabled', 'notifyCarAlerts'])('with %s off the inbox fills and no SMS is sent', async (toggle) => {
  await getBody(customer.patch('/me', { [toggle]: false }))
  await publishAndWait()
  expect(await listItems(customer, '/notifications')).toHaveLength(1)
  expect(backend.outbox.messages).toEqual([])
})

test('at most five are sent a day', async () => {
  await publishAndWait(7)
  expect(backend.outbox.messages).toHaveLength(5)
  backend.setTime('2027-03-11T08:00:00+04:00')
  await publishAndWait()
  expect(backend.outbox.messages).toHaveLength(6)
})

test.each([
  ['21:00', 11 * 3600],
  ['07:59', 60],
])('at %s in Muscat the SMS waits %i seconds', async (time, expectedDelay) => {
  backend.setTime(`2027-03-10T${time}:00+04:00`)
  await publishAndWait()
  const delayQuery = `select extract(epoch from start_after - created_on)::integer as delay from pgboss.job where name = 'sms' and state = 'created'`
  expect(await backend.runQuery(delayQuery)).toEqual([{ delay: expectedDelay }])
  expect(backend.outbox.messages).toEqual([])
})

test('a gateway failure is retried', async () => {
  const sendSms = jest.spyOn(backend.services.senders, 'sms').mockRejectedValueOnce(new Error('gateway down'))
  await publishAndWait()
  await backend.runQuery(`update pgboss.job set start_after = now() where state = 'retry'`)
  await waitUntil(() => backend.outbox.messages.length === 1)
  expect(sendSms).toHaveBeenCalledTimes(2)
})

test('a repeated job sends nothing more', async () => {
  await publishAndWait()
  const [{ id }] = await listItems(customer, '/notifications')
  await deliverSms(backend.services, { notificationId: id })
  expect(backend.outbox.messages).toHaveLength(1)
})

test('decisions and reminders are sent, and intermediate steps are not', async () => {
  await backend.runQuery('delete from alerts')
  await backend.createContract(customer, '2027-02-09')
  await publishAndWait(0)
  expect(backend.outbox.messages.map(({ subject }) => subject).sort()).toEqual([
    'Application approved',
    'Payment is late',
  ])
})
