import {
  APPLICANT,
  countOutcomes,
  createArray,
  getBody,
  getInvalidFields,
  getOutcome,
  listItems,
} from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend()
let customer, car, application

beforeEach(async () => {
  customer = await backend.signIn()
  car = await backend.createCar()
  application = await backend.submitApplication(customer, car)
})

const getCarStatus = async () => (await getBody(backend.guest.get(`/cars/${car.id}`))).status
const postContract = () =>
  backend.staff.post('/staff/contracts', { applicationId: application.id, startDate: '2099-01-01' })

test('each step adds a timeline row and a notification', async () => {
  await backend.advanceApplication(application)
  const { timeline } = await getBody(customer.get(`/applications/${application.id}`))
  expect(timeline.map(({ status }) => status)).toEqual(['submitted', 'contacted', 'under_review', 'approved'])
  expect((await listItems(customer, '/notifications')).map(({ title }) => title)).toEqual([
    'Application approved',
    'Application under review',
    'Our team has contacted you',
  ])
})

test.each(['submitted', 'under_review', 'approved', 'rejected', 'converted'])(
  'submitted cannot move to %s',
  async (status) => {
    expect(await getOutcome(backend.changeStatus(application, status))).toBe('409 invalid_transition')
  },
)

test.each([
  ['contacted', '200'],
  ['under_review', '409 invalid_transition'],
])('a customer cancelling at %s gets %s', async (status, expected) => {
  await backend.advanceApplication(application, status)
  expect(await getOutcome(customer.post(`/applications/${application.id}/cancel`))).toBe(expected)
})

test('staff need a reason to cancel', async () => {
  expect(await getInvalidFields(backend.changeStatus(application, 'cancelled'))).toEqual(['reason'])
})

test('the customer sees the reason and never the staff note', async () => {
  await getBody(backend.changeStatus(application, 'cancelled', { reason: 'No answer', staffNote: 'Private remark' }))
  const responses = await Promise.all(
    ['/applications', `/applications/${application.id}`, '/notifications'].map((path) => customer.get(path)),
  )
  for (const { text } of responses) {
    expect(text).toContain('No answer')
    expect(text).not.toMatch(/Private remark|staffNote/)
  }
})

test('simultaneous approvals reserve the car once', async () => {
  const rivals = await Promise.all(createArray(5, async () => backend.submitApplication(await backend.signIn(), car)))
  await Promise.all(rivals.map((rival) => backend.advanceApplication(rival, 'under_review')))
  expect(await countOutcomes(rivals.map((rival) => backend.changeStatus(rival, 'approved')))).toEqual({
    200: 1,
    '409 car_unavailable': 4,
  })
  expect(await getCarStatus()).toBe('reserved')
})

test('cancelling the approved application releases the car', async () => {
  await backend.advanceApplication(application)
  await getBody(backend.changeStatus(application, 'cancelled', { reason: 'Withdrew' }))
  expect(await getCarStatus()).toBe('available')
})

test('the car editor cannot undo a reservation', async () => {
  await backend.advanceApplication(application)
  await expect(backend.updateCar(car, { status: 'available' })).rejects.toThrow('car_held')
})

test('a contract sells the car and tells the other applicants', async () => {
  const rival = await backend.signIn()
  await backend.submitApplication(rival, car)
  await backend.advanceApplication(application)
  await postContract().expect(201)
  expect(await getCarStatus()).toBe('sold')
  expect(await listItems(rival, '/applications')).toMatchObject([
    { status: 'cancelled', reason: 'The car was sold to another buyer.' },
  ])
  expect(await listItems(rival, '/notifications')).toMatchObject([{ title: 'Application cancelled: the car was sold' }])
})

test('simultaneous requests make one contract', async () => {
  await backend.advanceApplication(application)
  expect(await countOutcomes(createArray(4, postContract))).toEqual({ 201: 1, '409 invalid_transition': 3 })
})

test('revealing the national ID is recorded', async () => {
  expect(await getBody(backend.staff.post(`/staff/applications/${application.id}/national-id`))).toEqual({
    nationalId: APPLICANT.nationalId,
  })
  expect(
    await backend.runQuery('select staff_id from national_id_reveals where application_id = $1', [application.id]),
  ).toEqual([{ staff_id: backend.staff.user.id }])
})

test('the queue is oldest first within a status', async () => {
  const queue = await listItems(backend.staff, '/staff/applications', { status: 'submitted', limit: 50 })
  expect(new Set(queue.map(({ status }) => status))).toEqual(new Set(['submitted']))
  expect(queue.at(-1).id).toBe(application.id)
})

describe('search', () => {
  let target

  beforeAll(async () => {
    const body = await backend.buildApplication(await backend.createCar())
    target = await getBody(
      (await backend.signIn()).post('/applications', { ...body, fullName: 'إسم Sample-Name', phone: '79998888' }),
    )
  })

  const searchIds = async (q) => (await listItems(backend.staff, '/staff/applications', { q })).map(({ id }) => id)

  test.each(['اسم', 'SAMP', 'name sample', '+968 ٧٩٩٩ ٨٨٨٨', '7999'])('%s finds the applicant', async (q) => {
    expect(await searchIds(q)).toEqual([target.id])
  })

  test('the number finds the application', async () => {
    expect(await searchIds(target.number.toLowerCase())).toEqual([target.id])
  })

  test('query syntax is treated as text', async () => {
    expect(await searchIds("' | !zz:* \\")).toEqual([])
  })
})
