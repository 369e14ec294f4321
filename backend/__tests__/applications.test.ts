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
let customer, car, body

beforeEach(async () => {
  await backend.savePricing()
  customer = await backend.signIn()
  car = await backend.createCar()
  body = await backend.buildApplication(car)
})

const postApplication = (changes?) => customer.post('/applications', { ...body, ...changes })

describe('submitting', () => {
  test('returns a numbered application', async () => {
    const response = await postApplication().expect(201)
    expect(response.body).toMatchObject({
      number: expect.stringMatching(/^APP-\d{6}$/),
      status: 'submitted',
      nationalId: '••••••321',
      timeline: [{ status: 'submitted' }],
    })
  })

  test('freezes the whole quote', async () => {
    const { id } = await getBody(postApplication())
    await backend.savePricing({ installmentProfitRatePct: '9' })
    await backend.updateCar(car, { priceOMR: '9999' })
    expect((await getBody(customer.get(`/applications/${id}`))).quote).toEqual({
      method: 'installments',
      priceOMR: '8000.000',
      registrationFeeOMR: '60.000',
      deliveryFeeOMR: '50.000',
      roadsideAssistanceOMR: '40.000',
      downPaymentOMR: '2000.000',
      months: 48,
      ratePct: '4.00',
      reducingRatePct: '7.47',
      financedOMR: '6150.000',
      profitOMR: '984.000',
      monthlyOMR: '148.625',
      lastOMR: '148.625',
      totalOMR: '9134.000',
    })
  })

  test('cash has a discount and no period', async () => {
    expect(await backend.submitApplication(customer, car, { method: 'cash' })).toMatchObject({
      totalOMR: '7750.000',
      months: null,
      monthlyOMR: null,
      quote: { cashDiscountPct: '5.00' },
    })
  })

  test('fills only the empty fields of the profile', async () => {
    await getBody(customer.patch('/me', { fullName: 'Account Owner' }))
    await getBody(postApplication())
    expect(await getBody(customer.get('/me'))).toMatchObject({ fullName: 'Account Owner', phone: APPLICANT.phone })
  })

  test.each([
    ['phone', '9212345'],
    ['nationalId', '1234567'],
    ['fullName', ' \u200f'],
    ['consent', false],
    ['downPaymentOMR', '1629.999'],
    ['months', 50],
  ])('%s of %j is refused and nothing is saved', async (fieldName, value) => {
    expect(await getInvalidFields(postApplication({ [fieldName]: value }))).toEqual([fieldName])
    expect(await listItems(customer, '/applications')).toEqual([])
  })

  test('errors follow Accept-Language', async () => {
    const response = await postApplication({ phone: '1' }).set('Accept-Language', 'ar-OM,en;q=0.5')
    expect(response.body.error.fields.phone).toBe('أدخل رقمًا من 8 خانات يبدأ بالرقم 7 أو 9')
  })

  test.each(['draft', 'reserved', 'sold'])('a %s car is unavailable', async (status) => {
    await backend.updateCar(car, { status })
    expect(await getOutcome(postApplication())).toBe('409 car_unavailable')
  })

  test('at most ten are open', async () => {
    const cars = await Promise.all(createArray(12, () => backend.createCar()))
    expect(await countOutcomes(cars.map(({ id }) => postApplication({ carId: id })))).toEqual({
      201: 10,
      '409 application_limit': 2,
    })
  })

  test('neither the database nor the logs hold the national ID', async () => {
    const { id } = await getBody(postApplication())
    await getBody(backend.staff.post(`/staff/applications/${id}/national-id`))
    const storedText = (await backend.dumpDatabase()) + backend.getLogs()
    expect(storedText).toContain(APPLICANT.fullName)
    expect(storedText).not.toContain(APPLICANT.nationalId)
  })
})

describe('changed figures', () => {
  test('a new rate saves nothing and returns the new quote', async () => {
    await backend.savePricing({ installmentProfitRatePct: '4.5' })
    const response = await postApplication().expect(409)
    expect(response.body.error).toMatchObject({
      code: 'quote_changed',
      quote: { monthlyOMR: '151.188', totalOMR: '9257.000' },
    })
    expect(await listItems(customer, '/applications')).toEqual([])
  })

  test('a fee change that leaves the total equal is detected', async () => {
    await backend.updateCar(car, { priceOMR: '7990', deliveryFeeOMR: '60' })
    expect(await getOutcome(postApplication({ priceOMR: car.priceOMR }))).toBe('409 quote_changed')
  })

  test('a price rise that lifts the minimum names the new minimum', async () => {
    await backend.updateCar(car, { priceOMR: '12000' })
    expect((await postApplication()).body.error.fields).toEqual({ downPaymentOMR: 'The minimum is OMR\u00a02,430.000' })
  })
})

describe('duplicates', () => {
  const postWithKey = (changes?) => postApplication(changes).set('Idempotency-Key', 'same-key')

  test('twenty simultaneous submissions save one', async () => {
    expect(await countOutcomes(createArray(20, () => postApplication()))).toEqual({
      201: 1,
      '409 duplicate_application': 19,
    })
  })

  test('the refusal names the open application', async () => {
    const { id } = await getBody(postApplication())
    expect((await postApplication()).body.error).toMatchObject({
      applicationId: id,
      message: 'You already have an application for this car',
    })
  })

  test('simultaneous retries with one key all get the first result', async () => {
    const [first, ...others] = await Promise.all(createArray(20, () => getBody(postWithKey())))
    expect(others).toEqual(createArray(19, () => first))
  })

  test('a key with another body is refused', async () => {
    await getBody(postWithKey())
    expect(await getOutcome(postWithKey({ fullName: 'Other Name' }))).toBe('409 idempotency_key_reused')
  })

  test('a refused call does not use up its key', async () => {
    await postWithKey({ totalOMR: '1' }).expect(409)
    expect(await getOutcome(postWithKey())).toBe('201')
  })

  test('the key is required', async () => {
    expect(await getOutcome(postApplication().unset('Idempotency-Key'))).toBe('400 idempotency_key_required')
  })

  test('a cancelled application allows a new one', async () => {
    const { id } = await getBody(postApplication())
    await getBody(customer.post(`/applications/${id}/cancel`))
    expect(await getOutcome(postApplication())).toBe('201')
  })
})
