import { markSeeded, prepareDevDatabase } from '../server/devDatabase'
import { findFreePort } from '../server/network'
import { createTemporaryDatabase, runQuery } from '../server/postgres'

let database

beforeEach(async () => {
  database = await createTemporaryDatabase()
})
afterEach(() => database.drop())

test('a database with other data is refused and left untouched', async () => {
  await runQuery(database.url, 'create table invoices as select 1 as id')
  await expect(prepareDevDatabase(database.url)).rejects.toThrow('did not seed')
  expect(await runQuery(database.url, 'select id from invoices')).toEqual([{ id: 1 }])
})

test('a seeded database is not seeded again', async () => {
  await prepareDevDatabase(database.url)
  await markSeeded(database.url)
  expect(await prepareDevDatabase(database.url)).toEqual({ isSeeded: true })
})

test('an interrupted seed starts again', async () => {
  await prepareDevDatabase(database.url)
  expect(await prepareDevDatabase(database.url)).toEqual({ isSeeded: false })
})

test('an unreachable server gives a sentence that names DATABASE_URL', async () => {
  await expect(prepareDevDatabase(`postgresql://qist@127.0.0.1:${await findFreePort()}/qist_dev`)).rejects.toThrow(
    'start it, or set DATABASE_URL',
  )
})
