import { countOutcomes, createArray, getBody, getInvalidFields, getOutcome } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend({ trustedProxies: ['127.0.0.1'] })
afterEach(() => jest.restoreAllMocks())

const postCodeRequest = (to, clientAddress = '127.0.0.1') =>
  backend.guest.post('/auth/codes', { to }).set('X-Forwarded-For', clientAddress)
const submitCode = (to, code) => backend.guest.post('/auth/sessions', { to, code })
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000')

const requestCode = async (to) => {
  await postCodeRequest(to).expect(202)
  return backend.outbox.findLatestCode(to)
}

describe('sign-in codes', () => {
  test('spellings of one phone number reach one account', async () => {
    const { user } = await backend.signIn('92000001')
    const session = await getBody(submitCode('\u202a+968 ٩٢٠٠ ٠٠٠١', await requestCode('92000001')))
    expect(session.user.id).toBe(user.id)
  })

  test('a code works once, even when submitted concurrently', async () => {
    const code = await requestCode('once@example.test')
    expect(await countOutcomes(createArray(4, () => submitCode('once@example.test', code)))).toEqual({
      200: 1,
      '400 invalid_input': 3,
    })
  })

  test('a code expires after five minutes', async () => {
    const code = await requestCode('late@example.test')
    backend.setTime(Date.now() + 5 * 60_000)
    expect(await getInvalidFields(submitCode('late@example.test', code))).toEqual(['code'])
  })

  test.each([
    [4, '200'],
    [5, '400 invalid_input'],
  ])('the right code after %i wrong ones gives %s', async (wrongCount, expected) => {
    const to = `wrong${wrongCount}@example.test`
    const code = await requestCode(to)
    await Promise.all(createArray(wrongCount, () => submitCode(to, getWrongCode(code))))
    expect(await getOutcome(submitCode(to, code))).toBe(expected)
  })

  test('a sender failure gives 503 and does not use up the allowance', async () => {
    jest.spyOn(backend.services.senders, 'sms').mockRejectedValue(new Error('gateway down'))
    const outcomes = []
    for (let attempt = 0; attempt < 6; attempt += 1) {
      outcomes.push(await getOutcome(postCodeRequest('92000002')))
    }
    expect(new Set(outcomes)).toEqual(new Set(['503 sender_unavailable']))
  })

  test('neither the database nor the logs hold a code or a token', async () => {
    const { token } = await backend.signIn()
    const code = await requestCode('stored@example.test')
    expect((await backend.dumpDatabase()) + backend.getLogs()).not.toMatch(
      new RegExp(`[(,"]${code}[),"]|${token}|stored@example`),
    )
  })
})

describe('rate limits', () => {
  test('5 codes an hour per recipient from one address', async () => {
    expect(await countOutcomes(createArray(7, () => postCodeRequest('92000003')))).toEqual({
      202: 5,
      '429 rate_limited': 2,
    })
  })

  test('15 codes an hour per recipient', async () => {
    const requests = createArray(17, (index) => postCodeRequest('92000004', `127.0.1.${index}`))
    expect(await countOutcomes(requests)).toEqual({ 202: 15, '429 rate_limited': 2 })
  })

  test('300 codes an hour per address', async () => {
    const requests = createArray(302, (index) => postCodeRequest(`bulk${index}@example.test`, '127.0.2.1'))
    expect(await countOutcomes(requests)).toEqual({ 202: 300, '429 rate_limited': 2 })
  })

  test('20 wrong codes a day per recipient', async () => {
    expect(await countOutcomes(createArray(22, () => submitCode('92000005', '000000')))).toEqual({
      '400 invalid_input': 20,
      '429 rate_limited': 2,
    })
  })

  test('120 writes a minute per customer', async () => {
    const customer = await backend.signIn()
    expect(await countOutcomes(createArray(122, () => customer.post('/notifications/read')))).toEqual({
      200: 120,
      '429 rate_limited': 2,
    })
  })
})

describe('sessions', () => {
  test('sign-out revokes the token', async () => {
    const customer = await backend.signIn()
    await customer.delete('/auth/sessions/current').expect(204)
    expect(await getOutcome(customer.get('/me'))).toBe('401 unauthenticated')
  })

  test('sign-out clears pushId', async () => {
    const customer = await backend.signIn('push@example.test')
    await getBody(customer.patch('/me', { pushId: 'device-1' }))
    await customer.delete('/auth/sessions/current')
    expect((await backend.signIn('push@example.test')).user.pushId).toBeNull()
  })

  test('a token expires after 30 days', async () => {
    const customer = await backend.signIn()
    backend.setTime(Date.now() + 30 * 24 * 3_600_000)
    expect(await getOutcome(customer.get('/me'))).toBe('401 unauthenticated')
  })
})

describe('profile', () => {
  test('typed values are normalized and the national ID is masked', async () => {
    const customer = await backend.signIn()
    await getBody(
      customer.patch('/me', { fullName: ' Test   Name ', phone: '00968 9212 3456', nationalId: '٠١٢٣٤٥٦٧' }),
    )
    expect(await getBody(customer.get('/me'))).toMatchObject({
      fullName: 'Test Name',
      phone: '92123456',
      nationalId: '•••••567',
    })
  })

  test('a customer cannot change the role', async () => {
    const customer = await backend.signIn()
    expect((await getBody(customer.patch('/me', { role: 'staff' }))).role).toBe('customer')
  })

  test('a push token belongs to the user who registered it last', async () => {
    const [first, second] = [await backend.signIn(), await backend.signIn()]
    await getBody(first.patch('/me', { pushId: 'shared-device' }))
    await getBody(second.patch('/me', { pushId: 'shared-device' }))
    expect((await getBody(first.get('/me'))).pushId).toBeNull()
  })

  test('an e-mail account cannot turn SMS on', async () => {
    const customer = await backend.signIn('mail@example.test')
    expect(await getInvalidFields(customer.patch('/me', { smsEnabled: true }))).toEqual(['smsEnabled'])
  })
})
