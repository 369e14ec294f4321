import { endpoints } from '@qist/contract'
import fc from 'fast-check'

import { CAMRY, getBody, getOutcome, PRICING } from './support/client'
import { setUpBackend } from './support/testBackend'

const backend = setUpBackend({ webOrigins: ['https://desk.example.test'] })
const calls = Object.entries(endpoints).map(([name, endpoint]) => ({ name, ...endpoint }))
let owner, validFields

// In a new database, each of the owner's records has id 1.
beforeAll(async () => {
  owner = await backend.signIn()
  await getBody(owner.post('/alerts', { make: 'Toyota' }))
  await getBody(backend.recordPayment(await backend.createContract(owner, '2020-01-01'), '10'))
  await getBody(owner.put('/reviews/mine', { rating: 5 }))
  const text = { ar: 'نص', en: 'Text' }
  validFields = {
    ...CAMRY,
    ...PRICING,
    ...(await backend.buildApplication(await backend.createCar())),
    title: text,
    body: text,
    to: 'fuzz@example.test',
    code: '123456',
    rating: 3,
    amountOMR: '1',
    reason: 'Reason',
    applicationId: '1',
    startDate: '2027-01-01',
    carIds: ['1'],
    hidden: true,
    defaulted: false,
  }
})

const sendCall = (client, { method, path }, body?, id = '1') =>
  client[method.toLowerCase()](path.replace(':id', id), body)

describe('roles', () => {
  test('every path under /staff requires the staff role', () => {
    expect(calls.filter(({ path, role }) => path.startsWith('/staff') !== (role === 'staff'))).toEqual([])
  })

  test('only these calls are open to guests', () => {
    expect(
      calls
        .filter(({ role }) => role === 'guest')
        .map(({ path }) => path)
        .sort(),
    ).toEqual([
      '/auth/channels',
      '/auth/codes',
      '/auth/sessions',
      '/cars',
      '/cars/:id',
      '/health',
      '/makes',
      '/pricing',
      '/reviews',
    ])
  })

  test.each(calls)('$name as a guest', async (call) => {
    expect((await sendCall(backend.guest, call)).status === 401).toBe(call.role !== 'guest')
  })

  test.each(calls)('$name as another customer', async (call) => {
    const response = await sendCall(await backend.signIn(), call)
    expect(response.status === 403).toBe(call.role === 'staff')
    expect(call.role !== 'guest' && response.text.includes(`"userId":"${owner.user.id}"`)).toBe(false)
  })

  test.each(
    calls.filter(({ name, role, path }) => role === 'customer' && path.includes(':id') && name !== 'removeFavorite'),
  )('$name hides the record of another customer', async (call) => {
    expect(await getOutcome(sendCall(await backend.signIn(), call))).toBe('404 not_found')
  })
})

describe('as staff', () => {
  let staff

  // Some calls end the session, so each test has its own.
  beforeEach(async () => {
    staff = await backend.signIn()
    await backend.runQuery(`update users set role = 'staff' where id = $1`, [staff.user.id])
  })

  test.each(calls)('$name is allowed', async (call) => {
    expect([200, 201, 202, 204, 400, 404, 409]).toContain((await sendCall(staff, call)).status)
  })

  const edgeValues = [
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    "'; --",
    '%',
    '\\',
    '-1',
    '0',
    '1e99',
    '9'.repeat(30),
    '2147483648',
    '1_9999999999',
    '0000-00-00',
    '2027-02-30',
    '__proto__',
    '\ufdfa'.repeat(40),
    '\ufdfa'.repeat(100),
    'x'.repeat(3000),
    null,
    true,
    -1,
    1.5,
    1e300,
    [],
    [null],
    ['1', '1'],
    {},
  ]
  const optionalFieldNames = [
    'q',
    'cursor',
    'limit',
    'sort',
    'status',
    'ids',
    'text',
    'yearFrom',
    'maxPriceOMR',
    'maxMonthlyOMR',
    'makeAr',
    'photoUrls',
    'pushId',
    'staffNote',
    'receivedOn',
    'reference',
  ]

  test.each(calls)('$name answers bad input without a server error', async (call) => {
    const valueArbitrary = fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...edgeValues, call.method === 'GET' ? '' : '\ud800') },
      fc.jsonValue({ maxDepth: 2 }),
    )
    const changesArbitrary = fc.dictionary(
      fc.constantFrom(...Object.keys(validFields), ...optionalFieldNames),
      valueArbitrary,
      { minKeys: 1, maxKeys: 5 },
    )
    const idArbitrary = fc.constantFrom('1', '1', '1', '2', '0', 'abc', '9'.repeat(25), '%00', '%E0%A4%A')
    const samples = fc.sample(fc.tuple(changesArbitrary, idArbitrary), { seed: calls.indexOf(call), numRuns: 80 })
    for (const [changes, id] of samples) {
      const { status } = await sendCall(staff, call, { ...validFields, ...changes }, id)
      expect({ isServerError: status >= 500, changes, id }).toEqual({ isServerError: false, changes, id })
    }
  })
})

describe('HTTP', () => {
  const postJson = (client, text) => client.post('/alerts').type('json').send(text)

  test('a body over 100 KB is refused', async () => {
    expect(await getOutcome(postJson(owner, JSON.stringify({ make: 'x'.repeat(103_000) })))).toBe('413 body_too_large')
  })

  test('malformed JSON is refused', async () => {
    expect(await getOutcome(postJson(owner, '{"make":'))).toBe('400 malformed_request')
  })

  test('a body that is not JSON is refused, not ignored', async () => {
    expect(await getOutcome(owner.post('/alerts').type('form').send('make=Kia'))).toBe('400 malformed_request')
  })

  test('a JSON array is refused, not read as an empty body', async () => {
    expect(await getOutcome(postJson(owner, '["Kia"]'))).toBe('400 malformed_request')
  })

  test('the session is checked before the body', async () => {
    expect(await getOutcome(postJson(backend.guest, '{"make":'))).toBe('401 unauthenticated')
  })

  test('names that expand under Unicode normalization are stored', async () => {
    const name = '\ufdfa'.repeat(40)
    expect(await getOutcome(owner.post('/alerts', { make: name, model: name }))).toBe('201')
  })

  test.each([
    ['https://desk.example.test', 'https://desk.example.test'],
    ['https://other.example.test', undefined],
  ])('CORS for %s allows %s', async (origin, expected) => {
    expect((await backend.guest.get('/health').set('Origin', origin)).headers['access-control-allow-origin']).toBe(
      expected,
    )
  })
})
