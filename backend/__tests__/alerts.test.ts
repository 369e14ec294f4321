import { decodeMoney, FUELS, matchesCriteria } from '@qist/rules'
import fc from 'fast-check'

import { countOutcomes, createArray, getBody, getInvalidFields, getOutcome, listItems } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend()
let customer, alert

const createAlert = (criteria) => getBody(customer.post('/alerts', criteria))
const updateAlert = (changes) => customer.patch(`/alerts/${alert.id}`, changes)
const listTitles = async () => (await listItems(customer, '/notifications')).map(({ title }) => title)

beforeEach(async () => {
  customer = await backend.signIn()
  alert = await createAlert({ make: 'تويوتا', maxPriceOMR: '7000' })
})

describe('matching', () => {
  test('the notification names the car, its price and the alert', async () => {
    const car = await backend.createCar({ priceOMR: '6500' })
    expect(await listItems(customer, '/notifications')).toMatchObject([
      {
        type: 'car_alert',
        title: 'New: Toyota Camry 2023',
        body: 'OMR\u00a06,500.000. Matches your alert: Any Toyota, up to OMR\u00a07,000.000',
        targetRoute: `/cars/${car.id}`,
      },
    ])
  })

  test('the notification is worded in the language of the reader', async () => {
    await backend.createCar({ priceOMR: '6500' })
    const { items } = await getBody(customer.get('/notifications').set('Accept-Language', 'ar'))
    expect(items[0].title).toBe('وصلت حديثًا: تويوتا كامري 2023')
  })

  test('a pair never notifies twice', async () => {
    const car = await backend.createCar({ priceOMR: '6500' })
    for (const changes of [{ active: false }, { active: true }, { maxPriceOMR: '7500' }]) {
      await getBody(updateAlert(changes))
    }
    for (const changes of [
      { color: 'Red' },
      { status: 'draft' },
      { status: 'available' },
      { priceOMR: '9000' },
      { priceOMR: '6000' },
    ]) {
      await backend.updateCar(car, changes)
    }
    expect(await listTitles()).toHaveLength(1)
  })

  test('a price cut to the exact maximum notifies', async () => {
    await backend.updateCar(await backend.createCar({ priceOMR: '7000.001' }), { priceOMR: '7000' })
    expect(await listTitles()).toEqual(['Now cheaper: Toyota Camry 2023'])
  })

  test('a released reservation notifies', async () => {
    const application = await backend.submitApplication(
      await backend.signIn(),
      await backend.createCar({ make: 'Kia', model: 'Rio' }),
    )
    await backend.advanceApplication(application)
    await createAlert({ make: 'Kia' })
    await getBody(backend.changeStatus(application, 'cancelled', { reason: 'Withdrew' }))
    expect(await listTitles()).toEqual(['Back on sale: Kia Rio 2023'])
  })

  test('a car that matched when the alert was saved is counted and not announced', async () => {
    const car = await backend.createCar({ make: 'Jeep', model: 'Wrangler' })
    expect((await createAlert({ make: 'Jeep' })).matchCount).toBe(1)
    await backend.updateCar(car, { color: 'Red', priceOMR: '7900' })
    expect(await listTitles()).toEqual([])
  })

  test('a paused alert does not notify', async () => {
    await getBody(updateAlert({ active: false }))
    await backend.createCar({ priceOMR: '6500' })
    expect(await listTitles()).toEqual([])
  })

  test('a failure while notifying rolls the publishing back, and the retry notifies', async () => {
    const car = await backend.createCar({ priceOMR: '6500', status: 'draft' })
    await backend.runQuery('alter table notifications add constraint injected_failure check (false) not valid')
    await expect(backend.updateCar(car, { status: 'available' })).rejects.toThrow('internal_error')
    await backend.runQuery('alter table notifications drop constraint injected_failure')
    expect(await getOutcome(backend.guest.get(`/cars/${car.id}`))).toBe('404 not_found')
    await backend.updateCar(car, { status: 'available' })
    expect(await listTitles()).toEqual(['New: Toyota Camry 2023'])
  })

  test('alerts, the car list and the reference rule agree', async () => {
    const names = fc.constantFrom(
      { make: 'Honda', model: 'Civic' },
      { make: 'Honda', model: 'City' },
      { make: 'Hyundai', model: 'Tucson' },
    )
    const years = fc.integer({ min: 2020, max: 2022 })
    const prices = fc.constantFrom('4999.999', '5000.000', '5000.001')
    const fuels = fc.constantFrom(...FUELS.slice(0, 2))
    const carInputs = fc.sample(fc.record({ name: names, year: years, priceOMR: prices, fuel: fuels }), {
      seed: 968,
      numRuns: 30,
    })
    const criteriaArbitrary = fc
      .record(
        {
          make: names.map(({ make }) => make),
          model: names.map(({ model }) => model),
          yearFrom: years,
          yearTo: years,
          maxPriceOMR: prices,
          fuel: fuels,
        },
        { requiredKeys: [] },
      )
      .filter(({ yearFrom, yearTo }) => !(yearFrom > yearTo))

    const subscribers = await Promise.all(
      fc.sample(criteriaArbitrary, { seed: 968, numRuns: 60 }).map(async (query) => {
        const client = await backend.signIn()
        return { client, query, saved: await getBody(client.post('/alerts', { ...query })) }
      }),
    )
    const cars = await Promise.all(carInputs.map(({ name, ...car }) => backend.createCar({ ...name, ...car })))

    let matchCount = 0
    for (const { client, query, saved } of subscribers) {
      const criteria = { ...saved, maxPrice: saved.maxPriceOMR && decodeMoney(saved.maxPriceOMR) }
      const expectedIds = cars
        .filter((car) => matchesCriteria({ ...car, price: decodeMoney(car.priceOMR) }, criteria))
        .map(({ id }) => id)
        .sort()
      const listedIds = (await listItems(client, '/cars', { ...query, limit: 50 })).map(({ id }) => id)
      const notifiedIds = (await listItems(client, '/notifications', { limit: 50 })).map(({ targetRoute }) =>
        targetRoute.replace('/cars/', ''),
      )
      expect(listedIds.filter((id) => cars.some((car) => car.id === id)).sort()).toEqual(expectedIds)
      expect(notifiedIds.sort()).toEqual(expectedIds)
      matchCount += expectedIds.length
    }
    expect(matchCount).toBeGreaterThan(50)
  })
})

describe('editing', () => {
  test('a duplicate in another spelling is refused', async () => {
    expect(await getOutcome(customer.post('/alerts', { make: 'TOYOTA ', maxPriceOMR: '7,000' }))).toBe(
      '409 duplicate_alert',
    )
  })

  test('an edit that reverses the stored years is refused', async () => {
    await getBody(updateAlert({ yearFrom: 2022 }))
    expect(await getInvalidFields(updateAlert({ yearTo: 2021 }))).toEqual(['yearTo'])
  })

  test('null clears one field and keeps the others', async () => {
    expect(await getBody(updateAlert({ maxPriceOMR: null }))).toMatchObject({
      make: 'Toyota',
      maxPriceOMR: null,
      active: true,
    })
  })

  test('a user has at most twenty alerts', async () => {
    const requests = createArray(21, (index) => customer.post('/alerts', { yearTo: 1990 + index }))
    expect(await countOutcomes(requests)).toEqual({ 201: 19, '409 alert_limit': 2 })
  })

  test('a deleted alert leaves the list', async () => {
    await customer.delete(`/alerts/${alert.id}`).expect(204)
    expect(await listItems(customer, '/alerts')).toEqual([])
  })
})

test('the inbox marks the given notifications read, or all of them', async () => {
  await Promise.all(createArray(3, () => backend.createCar({ priceOMR: '6500' })))
  const { items, unread } = await getBody(customer.get('/notifications'))
  const afterOne = await getBody(customer.post('/notifications/read', { ids: [items[0].id] }))
  const afterAll = await getBody(customer.post('/notifications/read'))
  expect([unread, afterOne.unread, afterAll.unread]).toEqual([3, 2, 0])
})
