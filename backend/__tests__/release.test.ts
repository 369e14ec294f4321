import { readFileSync } from 'node:fs'

import pg from 'pg'

import { runQuery } from '../../dev/server/postgres'
import { createDeployment } from '../../dev/testing/deployment'
import { BLANK_SETTINGS } from '../../dev/testing/serverProcess'
import {
  countOutcomes,
  createArray,
  createClient,
  createFactory,
  getBody,
  getOutcome,
  listItems,
  waitUntil,
} from './support/client'

let deployment, servers, factory, customer

// Both processes start at once on an empty database.
beforeEach(async () => {
  deployment = await createDeployment()
  servers = await Promise.all([deployment.startBackend(), deployment.startBackend()])
  factory = createFactory({ ...deployment, url: servers[0].url })
  await factory.signInStaff()
  await factory.savePricing()
  customer = await factory.signIn()
})
afterEach(() => deployment.destroy())

const queryDatabase = (text) => runQuery(deployment.settings.DATABASE_URL, text)
const connectToServer = (index, client?) => createClient(servers[index % 2].url, client?.token)

/** Runs `interrupt` while the request's transaction waits to write `table`. Returns the request's outcome. */
const interruptRequest = async (request, table, interrupt) => {
  const lockHolder = new pg.Client(deployment.settings.DATABASE_URL)
  await lockHolder.connect()
  await lockHolder.query(`begin; lock table ${table} in share mode`)
  const outcome = getOutcome(request).catch(() => 'no response')
  const waitingQuery = `select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`
  await waitUntil(async () => (await queryDatabase(waitingQuery)).length > 0)
  await interrupt(lockHolder)
  await lockHolder.end()
  return outcome
}

describe('starting', () => {
  test('missing settings are all named', async () => {
    await expect(deployment.startBackend(BLANK_SETTINGS)).rejects.toThrow(
      /code 1: .*DATABASE_URL.*DATA_KEY.*SMS_GATEWAY_URL or SMTP_URL/,
    )
  })

  test('a different DATA_KEY is refused', async () => {
    await factory.submitApplication(customer)
    await expect(deployment.startBackend({ DATA_KEY: Buffer.alloc(32, 1).toString('base64') })).rejects.toThrow(
      'DATA_KEY has id',
    )
  })

  test('reminders missed during downtime are written', async () => {
    await factory.createContract(customer, '2099-01-01')
    await queryDatabase(`update installments set due_date = '2020-01-01' where seq = 1`)
    await deployment.startBackend()
    expect((await listItems(customer, '/notifications'))[0].type).toBe('payment_late')
  })

  test('the build holds no module from dev/', () => {
    const { sources } = JSON.parse(readFileSync('backend/dist/index.js.map', 'utf8'))
    expect(sources).toContain('../src/app.ts')
    expect(sources.filter((source) => source.includes('../dev/'))).toEqual([])
  })
})

describe('two backends', () => {
  test('publishing 30 times at once notifies once', async () => {
    await getBody(customer.post('/alerts', { make: 'Toyota' }))
    const { id } = await factory.createCar({ status: 'draft' })
    const requests = createArray(30, (index) =>
      connectToServer(index, factory.staff).patch(`/staff/cars/${id}`, { status: 'available' }),
    )
    expect(await countOutcomes(requests)).toEqual({ 200: 30 })
    expect(await listItems(customer, '/notifications')).toHaveLength(1)
  })

  test('share rate limits', async () => {
    const requests = createArray(8, (index) => connectToServer(index).post('/auth/codes', { to: '92000000' }))
    expect(await countOutcomes(requests)).toEqual({ 202: 5, '429 rate_limited': 3 })
  })

  test('deliver an offer once', async () => {
    const text = { ar: 'عرض', en: 'Offer' }
    await getBody(factory.staff.post('/staff/offers', { title: text, body: text }))
    await waitUntil(
      async () =>
        (await queryDatabase(`select from pgboss.job where name = 'offer' and state = 'completed'`)).length > 0,
    )
    expect(await listItems(customer, '/notifications')).toHaveLength(1)
  })

  test("see each other's new names, prices and rates at once", async () => {
    const countMatches = async () =>
      (await getBody(connectToServer(1).get('/cars', { q: 'haval', maxMonthlyOMR: '100' }))).total
    const totals = [await countMatches()]
    const car = await factory.createCar({ make: 'Haval', model: 'H6' })
    totals.push(await countMatches())
    await factory.savePricing({ installmentProfitRatePct: '5' })
    totals.push(await countMatches())
    await factory.updateCar(car, { priceOMR: '7000' })
    totals.push(await countMatches())
    expect(totals).toEqual([0, 1, 0, 1])
  })
})

const prepareApplication = async () => {
  const body = await factory.buildApplication(await factory.createCar())
  return {
    lastTable: 'users',
    sendRequest: (index) =>
      connectToServer(index, customer).post('/applications', body).set('Idempotency-Key', 'retry'),
    listResults: () => listItems(customer, '/applications'),
  }
}

const preparePublishing = async () => {
  await getBody(customer.post('/alerts', { make: 'Toyota' }))
  const { id } = await factory.createCar({ status: 'draft' })
  return {
    lastTable: 'notifications',
    sendRequest: (index) => connectToServer(index, factory.staff).patch(`/staff/cars/${id}`, { status: 'available' }),
    listResults: () => listItems(customer, '/notifications'),
  }
}

const preparePayment = async () => {
  const { id } = await factory.createContract(customer, '2099-01-01')
  return {
    lastTable: 'contracts',
    sendRequest: (index) =>
      connectToServer(index, factory.staff)
        .post(`/staff/contracts/${id}/payments`, { amountOMR: '134' })
        .set('Idempotency-Key', 'retry'),
    listResults: async () => (await getBody(customer.get(`/contracts/${id}`))).payments,
  }
}

describe.each([
  ['an application', prepareApplication],
  ['a publishing', preparePublishing],
  ['a payment', preparePayment],
])('%s', (_, prepareOperation) => {
  test('killed midway and retried happens once', async () => {
    const { lastTable, sendRequest, listResults } = await prepareOperation()
    expect(await interruptRequest(sendRequest(1), lastTable, () => servers[1].stop('SIGKILL'))).toBe('no response')
    expect(await listResults()).toEqual([])
    await Promise.all([getBody(sendRequest(0)), getBody(sendRequest(0))])
    expect(await listResults()).toHaveLength(1)
  })

  test('cut from the database midway and retried on the same process happens once', async () => {
    const { lastTable, sendRequest, listResults } = await prepareOperation()
    const terminateConnections = (connection) =>
      connection.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      )
    expect(await interruptRequest(sendRequest(0), lastTable, terminateConnections)).toBe('503 database_unavailable')
    await Promise.all([getBody(sendRequest(0)), getBody(sendRequest(0))])
    expect(await listResults()).toHaveLength(1)
  })
})

test('SIGTERM lets a request in progress finish', async () => {
  const { lastTable, sendRequest } = await prepareApplication()
  let exitCode
  const beginShutdown = async () => {
    exitCode = servers[1].stop()
    await waitUntil(() => servers[1].getOutput().includes('Shutting down'))
  }
  expect(await interruptRequest(sendRequest(1), lastTable, beginShutdown)).toBe('201')
  expect(await exitCode).toBe(0)
})
