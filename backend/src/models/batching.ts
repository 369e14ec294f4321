import DataLoader from 'dataloader'

import type { Database } from '@/models/database'

/**
 * Merges the lookups that concurrent requests make in one turn of the event loop into one query.
 * Nothing is cached, and the query starts after every request in its batch arrived, so no result is stale.
 */
export const createBatchedLookup = <Row>(
  fetchRows: (database: Database, keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): ((database: Database, key: string) => Promise<Row | undefined>) => {
  const loadersByDatabase = new WeakMap<Database, DataLoader<string, Row | undefined>>()

  const createLoader = (database: Database): DataLoader<string, Row | undefined> =>
    new DataLoader(
      async (keys) => {
        const rowsByKey = new Map((await fetchRows(database, keys)).map((row) => [getKey(row), row]))
        return keys.map((key) => rowsByKey.get(key))
      },
      { cache: false, batchScheduleFn: setImmediate },
    )

  return (database, key) => {
    const loader = loadersByDatabase.get(database) ?? createLoader(database)
    loadersByDatabase.set(database, loader)
    return loader.load(key)
  }
}
