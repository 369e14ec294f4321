import { randomUUID } from 'node:crypto'

import { decodeCarCosts, decodePricing, encodeQuote } from '@qist/contract'
import { createQuote } from '@qist/rules'
import sharp from 'sharp'
import supertest from 'supertest'

export const PRICING = { cashDiscountPct: '5', installmentProfitRatePct: '4', leaseProfitRatePct: '4.5' }

export const CAMRY = {
  make: 'Toyota',
  model: 'Camry',
  year: 2023,
  mileageKm: 38_000,
  fuel: 'petrol',
  transmission: 'automatic',
  color: 'White',
  priceOMR: '8000',
  registrationFeeOMR: '60',
  deliveryFeeOMR: '50',
  roadsideAssistanceOMR: '40',
}

export const APPLICANT = { fullName: 'Test Applicant', phone: '92123456', nationalId: '087654321', consent: true }

const INSTALLMENT_TERMS = { method: 'installments', downPayment: 2_000_000, months: 48 }

/** Each method returns a supertest request with a fresh idempotency key. */
export const createClient = (baseUrl, token?) => {
  const createMethod = (method) => (path, body?) => {
    const request = supertest(baseUrl)[method](`/api/v1${path}`).set('Idempotency-Key', randomUUID())
    if (token) {
      request.auth(token, { type: 'bearer' })
    }
    return method === 'get' ? request.query(body) : request.send(body)
  }
  return {
    token,
    ...Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, createMethod(method)])),
  }
}

export const getBody = async (request) => {
  const response = await request
  if (!response.ok) {
    throw new Error(`${request.method} ${request.url} responded with ${response.status}: ${response.text}`)
  }
  return response.body
}

export const listItems = async (client, path, query?) => (await getBody(client.get(path, query))).items

/** Returns a string such as `409 car_held`, or the status alone on success. */
export const getOutcome = async (request) => {
  const { status, body } = await request
  return body.error ? `${status} ${body.error.code}` : String(status)
}

export const countOutcomes = async (requests) => {
  const counts = {}
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1
  }
  return counts
}

export const getInvalidFields = async (request) => Object.keys((await request).body.error?.fields ?? {})

export const createArray = (length, createItem) => Array.from({ length }, (_, index) => createItem(index))

export const waitUntil = async (isSatisfied, timeoutMs = 30_000) => {
  const deadline = Date.now() + timeoutMs
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Condition not satisfied within ${timeoutMs} ms: ${isSatisfied}`)
    }
    await new Promise((resolve) => setTimeout(resolve, 25))
  }
}

export const createImage = (width = 80, height = 50) =>
  sharp({ create: { width, height, channels: 3, background: '#8899aa' } })

let nextPhoneNumber = 71_000_000

/** Builds test data through the API. */
export const createFactory = ({ url, outbox, grantStaff }) => {
  const guest = createClient(url)

  const signIn = async (to = String((nextPhoneNumber += 1))) => {
    await getBody(guest.post('/auth/codes', { to }))
    const { token, user } = await getBody(guest.post('/auth/sessions', { to, code: outbox.findLatestCode(to) }))
    return { ...createClient(url, token), user }
  }

  const factory = {
    guest,
    signIn,
    signInStaff: async () => {
      await grantStaff('99000000')
      factory.staff = await signIn('99000000')
      const photo = await createImage().jpeg().toBuffer()
      factory.photoUrl = (await getBody(factory.staff.post('/staff/photos').attach('photo', photo, 'car.jpg'))).url
    },
    savePricing: (changes?) => getBody(factory.staff.put('/staff/pricing', { ...PRICING, ...changes })),
    createCar: (changes?) =>
      getBody(
        factory.staff.post('/staff/cars', { ...CAMRY, photoUrls: [factory.photoUrl], status: 'available', ...changes }),
      ),
    updateCar: (car, changes) => getBody(factory.staff.patch(`/staff/cars/${car.id}`, changes)),
    buildApplication: async (car, terms = INSTALLMENT_TERMS) => {
      const pricing = decodePricing(await getBody(guest.get('/pricing')))
      const { method, downPaymentOMR, months, monthlyOMR, totalOMR } = encodeQuote(
        createQuote(decodeCarCosts(car), pricing, terms),
      )
      return { ...APPLICANT, carId: car.id, method, downPaymentOMR, months, monthlyOMR, totalOMR }
    },
    submitApplication: async (customer, car?, terms?) =>
      getBody(
        customer.post('/applications', await factory.buildApplication(car ?? (await factory.createCar()), terms)),
      ),
    changeStatus: (application, status, details?) =>
      factory.staff.post(`/staff/applications/${application.id}/status`, { status, ...details }),
    advanceApplication: async (application, finalStatus = 'approved') => {
      const chain = ['contacted', 'under_review', 'approved']
      for (const status of chain.slice(0, chain.indexOf(finalStatus) + 1)) {
        await getBody(factory.changeStatus(application, status))
      }
      return application
    },
    createContract: async (customer, startDate, terms?) => {
      const { id } = await factory.advanceApplication(await factory.submitApplication(customer, undefined, terms))
      return getBody(factory.staff.post('/staff/contracts', { applicationId: id, startDate }))
    },
    recordPayment: (contract, amountOMR, details?) =>
      factory.staff.post(`/staff/contracts/${contract.id}/payments`, { amountOMR, ...details }),
  }
  return factory
}
