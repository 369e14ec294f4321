import { deliverOffer } from '@/models/offerModel'

import { createArray, getBody, getOutcome, waitUntil } from './support/client'
import { setUpBackend } from './support/testBackend'

const OFFER = {
  title: { en: 'Free delivery', ar: 'توصيل مجاني' },
  body: { en: 'This week %{only}', ar: 'هذا الأسبوع' },
}

const backend = setUpBackend()
let customer, car, offer

const listRecipientIds = async () =>
  (await backend.runQuery(`select user_id from notifications where type = 'offer'`)).map((row) => row.user_id)

beforeAll(async () => {
  customer = await backend.signIn()
  car = await backend.createCar()
  await getBody((await backend.signIn()).post('/me/deletion'))
  const postOffer = () =>
    backend.staff
      .post('/staff/offers', { ...OFFER, carId: car.id })
      .set('Idempotency-Key', 'offer-1')
      .expect(202)
  offer = (await Promise.all(createArray(3, postOffer)))[0].body
  await waitUntil(async () => (await listRecipientIds()).length > 0)
})

test('the audience leaves out staff and accounts awaiting deletion', async () => {
  expect(await getBody(backend.staff.get('/staff/offers/audience'))).toEqual({ count: 1 })
})

test('a second sign-in, or a withdrawn deletion request, leaves the audience the same', async () => {
  await getBody(customer.post('/me/deletion'))
  customer = await backend.signIn(customer.user.authId)
  await getBody(customer.delete('/me/deletion'))
  expect(await getBody(backend.staff.get('/staff/offers/audience'))).toEqual({ count: 1 })
})

test('a repeated request or job reaches each customer once', async () => {
  await deliverOffer(backend.services.database, offer.id, new Date())
  expect(await listRecipientIds()).toEqual([customer.user.id])
})

test.each(['en', 'ar'])('the inbox shows the %s text as written', async (language) => {
  const { items } = await getBody(customer.get('/notifications').set('Accept-Language', language))
  expect(items).toMatchObject([
    { title: OFFER.title[language], body: OFFER.body[language], targetRoute: `/cars/${car.id}` },
  ])
})

test('an offer for an unpublished car is refused', async () => {
  const draft = await backend.createCar({ status: 'draft' })
  expect(await getOutcome(backend.staff.post('/staff/offers', { ...OFFER, carId: draft.id }))).toBe(
    '409 car_unavailable',
  )
})
