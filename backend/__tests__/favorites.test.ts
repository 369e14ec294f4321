import { getBody, getOutcome, listItems } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend()
let customer, firstCar, secondCar

beforeEach(async () => {
  customer = await backend.signIn()
  firstCar = await backend.createCar()
  secondCar = await backend.createCar()
  await getBody(customer.post('/favorites', { carIds: [secondCar.id] }))
})

test('merging skips saved and unknown cars and lists the newest first', async () => {
  const { items } = await getBody(customer.post('/favorites', { carIds: [firstCar.id, secondCar.id, '999999'] }))
  expect(items).toEqual([firstCar, secondCar])
})

test('paging follows the order of saving and not the car ids', async () => {
  await getBody(customer.post('/favorites', { carIds: [firstCar.id] }))
  const { items, nextCursor } = await getBody(customer.get('/favorites', { limit: 1 }))
  expect([...items, ...(await listItems(customer, '/favorites', { cursor: nextCursor }))]).toEqual([
    firstCar,
    secondCar,
  ])
})

test('a removed favorite leaves the list', async () => {
  await getBody(customer.delete(`/favorites/${secondCar.id}`))
  expect(await listItems(customer, '/favorites')).toEqual([])
})

test('an unpublished car is not exposed', async () => {
  await backend.updateCar(secondCar, { status: 'draft' })
  expect(await listItems(customer, '/favorites')).toEqual([])
})

test('a merge past 500 is refused whole', async () => {
  const columns = `model_id, make_key, make, make_ar, model_key, model, model_ar, year, mileage_km, fuel, transmission,
    color, price, registration_fee, delivery_fee, roadside_assistance, photo_urls, status, was_published, created_at`
  const copies = await backend.runQuery(
    `insert into cars (${columns}) select ${columns} from cars, generate_series(1, 500) where id = $1 returning id`,
    [firstCar.id],
  )
  expect(await getOutcome(customer.post('/favorites', { carIds: copies.map(({ id }) => id) }))).toBe(
    '409 favorite_limit',
  )
  expect(await listItems(customer, '/favorites')).toHaveLength(1)
})
