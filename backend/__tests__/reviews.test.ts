import { getBody, getInvalidFields } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend()
let customer, review

const saveReview = (body) => customer.put('/reviews/mine', body)
const setHidden = (hidden) => getBody(backend.staff.patch(`/staff/reviews/${review.id}`, { hidden }))

const getSummary = async () => {
  const { average, count, items } = await getBody(backend.guest.get('/reviews'))
  return { average, count, ratings: items.map(({ rating }) => rating) }
}

beforeEach(async () => {
  await backend.runQuery('delete from reviews')
  await getBody((await backend.signIn()).put('/reviews/mine', { rating: 5, text: 'Clear figures' }))
  customer = await backend.signIn()
  await getBody(customer.patch('/me', { fullName: 'Test Reviewer' }))
  review = await getBody(saveReview({ rating: 2, text: 'Slow' }))
})

test('only the first name is shown', () => {
  expect(review.authorName).toBe('Test')
})

test('a second review replaces the first', async () => {
  await getBody(saveReview({ rating: 4 }))
  expect(await getSummary()).toEqual({ average: 4.5, count: 2, ratings: [4, 5] })
})

test('deleting recalculates the average', async () => {
  await customer.delete('/reviews/mine').expect(204)
  expect(await getSummary()).toEqual({ average: 5, count: 1, ratings: [5] })
})

test('the average is null without reviews', async () => {
  await backend.runQuery('delete from reviews')
  expect(await getSummary()).toEqual({ average: null, count: 0, ratings: [] })
})

test('hiding survives editing, deleting and posting again', async () => {
  await setHidden(true)
  await getBody(saveReview({ rating: 1 }))
  await getBody(customer.delete('/reviews/mine'))
  await getBody(saveReview({ rating: 1 }))
  expect(await getSummary()).toEqual({ average: 5, count: 1, ratings: [5] })
})

test('showing a hidden review counts it again', async () => {
  await setHidden(true)
  await setHidden(false)
  expect((await getSummary()).average).toBe(3.5)
})

test.each([
  ['rating', 0],
  ['rating', 6],
  ['rating', 4.5],
  ['text', 'x'.repeat(1001)],
])('an invalid %s is refused (case %#)', async (fieldName, value) => {
  expect(await getInvalidFields(saveReview({ rating: 3, [fieldName]: value }))).toEqual([fieldName])
})
