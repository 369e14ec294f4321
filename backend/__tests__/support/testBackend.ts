import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { PassThrough } from 'node:stream'

import winston from 'winston'

import { createOutbox } from '../../../dev/server/outbox'
import { createTemporaryDatabase, runQuery } from '../../../dev/server/postgres'
import { createDataKey } from '../../src/adapters/dataKey'
import { createPhotoStore } from '../../src/adapters/photoStore'
import { createLogger } from '../../src/config/logger'
import { grantStaffRole } from '../../src/models/userModel'
import { startServer } from '../../src/server'
import { createFactory } from './client'

/** Returns every row of every table as text. */
const dumpDatabase = async (databaseUrl) => {
  const tables = await runQuery(
    databaseUrl,
    `select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
  )
  const query = tables
    .map(({ schemaname, tablename }) => `select t::text as row from ${schemaname}.${tablename} t`)
    .join(' union all ')
  return (await runQuery(databaseUrl, query)).map(({ row }) => row).join('\n')
}

/** Starts the backend in this process on a new database, with a staff user and, by default, pricing. */
export const startTestBackend = async ({ hasPricing = true, ...serverOptions } = {}) => {
  const database = await createTemporaryDatabase()
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'qist-photos-'))
  const outbox = createOutbox()
  const logLines = []
  let fixedTime

  const server = await startServer(
    {
      clock: { now: () => new Date(fixedTime ?? Date.now()) },
      dataKey: createDataKey(randomBytes(32).toString('base64')),
      logger: createLogger(
        new winston.transports.Stream({ stream: new PassThrough().on('data', (line) => logLines.push(line)) }),
      ),
      photoStore: await createPhotoStore(photoDirectory),
      senders: { sms: outbox.sendMessage, email: outbox.sendMessage },
    },
    { databaseUrl: database.url, host: '127.0.0.1', port: 0, webOrigins: [], ...serverOptions },
  )
  const factory = createFactory({
    url: server.url,
    outbox,
    grantStaff: (authId) => grantStaffRole(server.services.database, authId),
  })
  await factory.signInStaff()
  if (hasPricing) {
    await factory.savePricing()
  }

  let serverStopped
  const stopServer = () => (serverStopped ??= server.stop())

  return {
    ...factory,
    url: server.url,
    services: server.services,
    outbox,
    getLogs: () => logLines.join(''),
    runQuery: (text, values?) => runQuery(database.url, text, values),
    dumpDatabase: () => dumpDatabase(database.url),
    /** Fixes the clock, or returns it to real time when `time` is undefined. */
    setTime: (time?) => {
      fixedTime = time
    },
    extendSessions: () => runQuery(database.url, `update sessions set expires_at = '2200-01-01'`),
    stopServer,
    stop: async () => {
      await stopServer()
      await database.drop()
      await rm(photoDirectory, { recursive: true })
    },
  }
}

/** One backend for the enclosing suite. The returned object is filled before its first test. */
export const setUpBackend = (options?) => {
  const backend = {}
  beforeAll(async () => {
    Object.assign(backend, await startTestBackend(options))
    await backend.extendSessions()
  })
  afterEach(() => backend.setTime())
  afterAll(() => backend.stop())
  return backend
}
